import { setTimeout as delay } from 'node:timers/promises';

/**
 * Polls until `getValue` returns a truthy value.
 * @template Value
 * @param {() => Value | Promise<Value>} getValue
 * @param {{description: string, timeoutMs?: number, intervalMs?: number}} options
 * @returns {Promise<Value>}
 */
export const waitUntil = async (
  getValue,
  { description, timeoutMs = 30_000, intervalMs = 100 },
) => {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
};
