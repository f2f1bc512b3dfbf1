/**
 * @typedef {object} AppProcess
 * @property {() => boolean} isRunning
 * @property {() => void} terminate
 * @property {<Adapter>(adapter: Adapter) => Adapter} bindAdapter Wraps each asynchronous function.
 */

/**
 * One run of the app. After `terminate`, a bound function has no effect and no call settles, not
 * even one in progress, so the code that awaits it never continues.
 * @returns {AppProcess}
 */
export const createAppProcess = () => {
  let isRunning = true;

  const blockIfTerminated = () => (isRunning ? undefined : new Promise(() => {}));

  const bindFunction =
    (operation) =>
    (...parameters) =>
      blockIfTerminated() ?? operation(...parameters).finally(blockIfTerminated);

  return {
    isRunning: () => isRunning,
    terminate: () => {
      isRunning = false;
    },
    bindAdapter: (adapter) =>
      Object.fromEntries(
        Object.entries(adapter).map(([name, operation]) => [name, bindFunction(operation)]),
      ),
  };
};
