/**
 * @typedef {object} SyncRunner
 * @property {(options?: {isForced?: boolean}) => Promise<boolean>} run Concurrent callers share one
 *   promise. A call during a run adds one more run, since the first may have missed its change.
 * @property {(options?: {isForced?: boolean}) => void} requestRun Runs in the background.
 * @property {(delayMs: number) => void} scheduleRun Replaces the scheduled run.
 * @property {() => Promise<unknown>} waitUntilIdle
 * @property {() => void} start Enables background and scheduled runs.
 * @property {() => void} stop
 */

/**
 * @param {(options: {isForced: boolean}) => Promise<boolean>} runOnce Never rejects.
 * @returns {SyncRunner}
 */
export const createSyncRunner = (runOnce) => {
  let activeRun = null;
  let queuedOptions = null;
  let timerId = null;
  let isStarted = false;

  const drainQueue = async () => {
    let isSynced = false;
    while (queuedOptions) {
      const options = queuedOptions;
      queuedOptions = null;
      isSynced = await runOnce(options);
    }
    activeRun = null;
    return isSynced;
  };

  const run = ({ isForced = false } = {}) => {
    queuedOptions = { isForced: isForced || Boolean(queuedOptions?.isForced) };
    // Deferred, so that activeRun is set before a store subscriber can call run again.
    activeRun ??= Promise.resolve().then(drainQueue);
    return activeRun;
  };

  const requestRun = (options) => {
    if (isStarted) run(options);
  };

  return {
    run,
    requestRun,
    scheduleRun: (delayMs) => {
      clearTimeout(timerId);
      if (isStarted) timerId = setTimeout(() => requestRun(), delayMs);
    },
    waitUntilIdle: async () => activeRun,
    start: () => {
      isStarted = true;
    },
    stop: () => {
      isStarted = false;
      clearTimeout(timerId);
    },
  };
};
