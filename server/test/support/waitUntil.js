import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

/**
 * @template Value
 * @param {() => Value | Promise<Value>} getValue
 * @returns {Promise<Value>} The first truthy result.
 */
export const waitUntil = async (getValue) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${TIMEOUT_MS} ms from: ${getValue}`);
};
