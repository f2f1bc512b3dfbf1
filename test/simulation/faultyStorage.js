import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** @import { Adapters } from '../../src/adapters/types' */

const FAULTS = {
  failedWrite: async () => {
    throw new Error('database or disk is full');
  },
  crashBeforeWrite: (write, crashApp) => crashApp(),
  crashAfterWrite: (write, crashApp) => write().then(crashApp),
};

export const STORAGE_FAULT_NAMES = Object.keys(FAULTS);

/**
 * @typedef {object} FaultyStorage
 * @property {(openStorage: Adapters['openStorage'], crashApp: () => Promise<never>) => Adapters['openStorage']} wrapAdapter
 * @property {(faultNames: (string | null)[]) => void} setFaults One for each of the next writes,
 *   where null lets a write through.
 */

/**
 * @param {(name: string) => void} countEvent
 * @returns {FaultyStorage}
 */
export const createFaultyStorage = (countEvent) => {
  let upcomingFaultNames = [];

  const wrapAdapter = (openStorage, crashApp) => (databaseName) => {
    const storage = openStorage(databaseName);
    const runWrite = async (write) => {
      const faultName = upcomingFaultNames.shift();
      if (faultName) countEvent(`fault.${faultName}`);
      // As on a phone, a response or a tap can arrive during the write.
      await yieldToEventLoop();
      return faultName ? FAULTS[faultName](write, crashApp) : write();
    };
    return {
      ...storage,
      setMany: (entries) => runWrite(() => storage.setMany(entries)),
      removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
    };
  };

  return {
    wrapAdapter,
    setFaults: (faultNames) => {
      upcomingFaultNames = [...faultNames];
    },
  };
};
