import { toGrams, toKg } from '@kantari/core';
import moment from 'moment-timezone';

const MINUTE_MS = 60_000;

// The chart always spans these hours, so that the first receipt of a day does not fill it.
const FIRST_WORKING_HOUR = 7;
const LAST_WORKING_HOUR = 15;

/**
 * @param {import('../../../redux/receiptRows').ReceiptRow[]} rows Of one day.
 * @param {string} timeZone
 * @returns {{label: string, kg: number}[]}
 */
export const getHourlyBars = (rows, timeZone) => {
  const zone = moment.tz.zone(timeZone);
  const gramsByHour = new Map();
  for (const { issuedAt, netTotalKg } of rows) {
    const time = Date.parse(issuedAt);
    // A zone's offset is in minutes west of UTC. Looking it up avoids a moment object per row.
    const hour = new Date(time - zone.utcOffset(time) * MINUTE_MS).getUTCHours();
    gramsByHour.set(hour, (gramsByHour.get(hour) ?? 0) + toGrams(netTotalKg));
  }
  const firstHour = Math.min(FIRST_WORKING_HOUR, ...gramsByHour.keys());
  const lastHour = Math.max(LAST_WORKING_HOUR, ...gramsByHour.keys());

  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    return { label: String(hour).padStart(2, '0'), kg: toKg(gramsByHour.get(hour) ?? 0) };
  });
};
