import fc from 'fast-check';

import { syncNow } from '../../../src/redux/thunks/sync';
import { NETWORK_FAULT_NAMES } from '../faultyNetwork';
import { STORAGE_FAULT_NAMES } from '../faultyStorage';

const DAY_MS = 24 * 60 * 60 * 1000;

// A few operations pass, and then a few fail in a row.
const createScheduleArbitrary = (faultNames, maxPassCount) =>
  fc
    .tuple(
      fc.nat(maxPassCount),
      fc.array(fc.constantFrom(...faultNames), { minLength: 1, maxLength: 4 }),
    )
    .map(([passCount, names]) => [...Array(passCount).fill(null), ...names]);

/** @type {Record<string, import('.').CommandDefinition>} */
export const FAULT_COMMANDS = {
  setOnline: {
    weight: 4,
    parameters: { isOnline: fc.boolean() },
    execute: ({ phone }, { isOnline }) => phone.controls.setOnline(isOnline),
  },
  failRequests: {
    weight: 4,
    parameters: { schedule: createScheduleArbitrary(NETWORK_FAULT_NAMES, 3) },
    execute: ({ phone }, { schedule }) => phone.network.setFaults(schedule),
  },
  failUpload: {
    weight: 5,
    parameters: {
      url: fc.constantFrom('/receipts', '/corrections', '/producers'),
      schedule: createScheduleArbitrary(NETWORK_FAULT_NAMES, 0),
    },
    execute: ({ phone }, { schedule, url }) => phone.network.setFaults(schedule, url),
  },
  failWrites: {
    weight: 5,
    parameters: { schedule: createScheduleArbitrary(STORAGE_FAULT_NAMES, 15) },
    execute: ({ phone }, { schedule }) => phone.storage.setFaults(schedule),
  },
  restartApp: {
    weight: 1,
    execute: ({ phone, countEvent }) => {
      phone.terminateApp();
      countEvent('fault.restart');
      return phone.getState();
    },
  },
  setClock: {
    weight: 2,
    parameters: { offsetDays: fc.constantFrom(0, -0.5, 0.5, -400, 400, -6000) },
    execute: ({ phone }, { offsetDays }) => phone.clock.setTime(Date.now() + offsetDays * DAY_MS),
  },
  setOperatorActive: {
    weight: 2,
    parameters: { active: fc.boolean() },
    execute: ({ company, phone }, { active }) =>
      company.callAsAdmin((api) =>
        api.request('PATCH', `/admin/operators/${phone.operator.uid}`, { active }),
      ),
  },
  syncAllPhones: {
    weight: 3,
    execute: ({ phones }) => Promise.all(phones.map((phone) => phone.dispatch(syncNow()))),
  },
};
