import { createFakeApi } from '../fakeApi/createFakeApi.mjs';
import { createTestClock } from './adapters/clock.mjs';
import { createTestAdapters } from './createTestAdapters.mjs';

/**
 * A company on the fake API and one phone, at 10:00 on Monday 16 November 2026 in Athens.
 * @returns {object} `api`, `clock`, `adapters` and `controls`, with the company's `company`,
 *   `products`, `admin`, `operator` and `accountant`.
 */
export const createScenario = () => {
  const clock = createTestClock('2026-11-16T08:00:00Z');
  const api = createFakeApi({ clock });
  return {
    api,
    clock,
    ...api.createCompany(),
    ...createTestAdapters({ httpAdapter: api.httpAdapter, clock }),
  };
};
