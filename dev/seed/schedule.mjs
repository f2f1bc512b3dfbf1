import moment from 'moment-timezone';

import { createRandom } from '../../tools/reader/scene/random.mjs';

export const SEASON_DAY_COUNT = 47;

const OPENING_HOUR = 7;
const CLOSING_HOUR = 18;
const MIN_HOURS_TODAY = 4;
const RECEIPTS_PER_HOUR_TODAY = 1.6;
const SUNDAY = 0;

// Before the yard has been open for some hours, today's receipts start earlier, back to midnight.
const createTimesToday = (now, random) => {
  const dayStart = now.clone().startOf('day');
  const end = moment.min(now, dayStart.clone().hour(CLOSING_HOUR));
  const start = moment.max(
    dayStart,
    moment.min(dayStart.clone().hour(OPENING_HOUR), end.clone().subtract(MIN_HOURS_TODAY, 'hours')),
  );
  const receiptCount = Math.ceil(end.diff(start, 'hours', true) * RECEIPTS_PER_HOUR_TODAY);
  const intervalMs = end.diff(start) / receiptCount;
  return Array.from(
    { length: receiptCount },
    (_, index) => start.valueOf() + Math.floor((index + random.uniform()) * intervalMs),
  );
};

// Deliveries become more frequent as the harvest advances, and the yard is closed on Sundays.
const createEarlierTime = (now, seasonFraction, random) => {
  const dayCount = Math.ceil((1 - Math.sqrt(seasonFraction)) * (SEASON_DAY_COUNT - 1));
  const day = now.clone().subtract(dayCount, 'days').startOf('day');
  if (day.day() === SUNDAY) day.subtract(1, 'day');
  return day
    .hour(random.integer(OPENING_HOUR, CLOSING_HOUR - 1))
    .minute(random.integer(0, 59))
    .valueOf();
};

/**
 * @param {{receiptCount: number, nowMs: number, timeZone: string}} options
 * @returns {number[]} Ascending issue times within the season, none of them after `nowMs`.
 */
export const createIssueTimes = ({ receiptCount, nowMs, timeZone }) => {
  const now = moment.tz(nowMs, timeZone);
  const random = createRandom('schedule');
  const timesToday = createTimesToday(now, random);
  const earlierCount = receiptCount - timesToday.length;
  const earlierTimes = Array.from({ length: earlierCount }, (_, index) =>
    createEarlierTime(now, index / earlierCount, random),
  );
  return [...earlierTimes, ...timesToday].sort((left, right) => left - right);
};
