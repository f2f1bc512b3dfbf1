import moment from 'moment-timezone';

import { createOneTimeCode } from '../src/auth/credentials.js';

const { jest } = import.meta;

afterEach(() => {
  jest.restoreAllMocks();
  moment.tz.setDefault();
});

it('expires a one-time code after 168 hours when daylight saving time ends meanwhile', async () => {
  moment.tz.setDefault('Europe/Athens');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-10-28T09:00:00Z'));

  const { codeExpiresAt } = await createOneTimeCode();

  expect(codeExpiresAt.toISOString()).toBe('2027-11-04T09:00:00.000Z');
});
