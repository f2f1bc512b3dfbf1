import { getLocalDay } from '../src/index.js';

describe('getLocalDay', () => {
  it.each([
    ['2026-10-31T22:30:00Z', 'Europe/Athens', '2026-11-01'],
    ['2026-10-31T21:59:59Z', 'Europe/Athens', '2026-10-31'],
    ['2026-07-31T21:00:00Z', 'Europe/Athens', '2026-08-01'],
    ['2026-10-31T22:30:00Z', 'UTC', '2026-10-31'],
    [1_798_761_600_000, 'Europe/Athens', '2027-01-01'],
  ])('puts %s in %s on %s', (timestamp, timeZone, expectedDay) => {
    expect(getLocalDay(timestamp, timeZone)).toBe(expectedDay);
  });
});
