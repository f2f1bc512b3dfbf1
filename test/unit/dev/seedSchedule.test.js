import { getLocalDay } from '@kantari/core';
import moment from 'moment-timezone';

import { createIssueTimes } from '../../../dev/seed/schedule.mjs';

const TIME_ZONE = 'Europe/Athens';

const createTimes = (now) =>
  createIssueTimes({ receiptCount: 150, nowMs: Date.parse(now), timeZone: TIME_ZONE });

const getHoursToday = (now) => {
  const timesToday = createTimes(now).filter(
    (time) => getLocalDay(time, TIME_ZONE) === getLocalDay(now, TIME_ZONE),
  );
  return [...new Set(timesToday.map((time) => moment.tz(time, TIME_ZONE).hour()))];
};

describe('createIssueTimes', () => {
  it.each([
    '2027-11-16T00:00:00+02:00',
    '2027-11-16T00:05:00+02:00',
    '2027-11-16T07:01:00+02:00',
    '2027-11-16T23:59:59+02:00',
    '2027-03-28T04:10:00+03:00',
  ])('returns no time after %s', (now) => {
    expect(Math.max(...createTimes(now))).toBeLessThanOrEqual(Date.parse(now));
  });

  it('returns no time before the season start when that day is a Saturday', () => {
    const [firstTime] = createTimes('2027-11-18T12:00:00+02:00');

    expect(getLocalDay(firstTime, TIME_ZONE)).toBe('2027-10-02');
  });

  it('spreads the receipts of an afternoon over the hours since opening', () => {
    expect(getHoursToday('2027-11-16T13:00:00+02:00')).toEqual([7, 8, 9, 10, 11, 12]);
  });

  it('spreads the receipts of an early morning over the last four hours', () => {
    expect(getHoursToday('2027-11-16T06:00:00+02:00')).toEqual([2, 3, 4, 5]);
  });

  it('has a receipt today five minutes after midnight', () => {
    expect(getHoursToday('2027-11-16T00:05:00+02:00')).toEqual([0]);
  });
});
