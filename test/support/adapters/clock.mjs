/**
 * @typedef {object} TestClock
 * @property {() => number} now
 * @property {(time: string | number) => void} setTime ISO 8601, or milliseconds since the epoch.
 * @property {(durationMs: number) => void} advanceTime
 */

/**
 * A clock that stands still at the time last set. Until one is set it follows `Date.now`, and so
 * Jest's fake timers too.
 * @param {string | number} [initialTime]
 * @returns {TestClock}
 */
export const createTestClock = (initialTime) => {
  let fixedTime = initialTime;
  const now = () => (fixedTime === undefined ? Date.now() : new Date(fixedTime).getTime());
  return {
    now,
    setTime: (time) => {
      fixedTime = time;
    },
    advanceTime: (durationMs) => {
      fixedTime = now() + durationMs;
    },
  };
};
