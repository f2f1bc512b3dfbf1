import { sumKg } from '@kantari/core';

import { getDayNetKg } from '../../../redux/selectors/summary';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const EPOCH_MONDAY_MS = Date.parse('1970-01-05');
const MIN_WEEK_COUNT = 8;
const MAX_WEEK_COUNT = 53;

const getWeekIndex = (day) => Math.floor((Date.parse(day) - EPOCH_MONDAY_MS) / WEEK_MS);
const getMonday = (weekIndex) =>
  new Date(EPOCH_MONDAY_MS + weekIndex * WEEK_MS).toISOString().slice(0, 10);

/**
 * Totals at most a year of weeks, up to the latest one that has a receipt and has begun. A receipt
 * from a phone with a wrong clock therefore cannot stretch the chart.
 * @param {import('../../../redux/selectors/receipts').Day[]} days
 * @param {string} today
 * @returns {{weeks: {monday: string, kg: number}[], excludedKg: number}}
 */
export const getWeeklyTotals = (days, today) => {
  const kgByWeekIndex = new Map();
  for (const day of days) {
    const weekIndex = getWeekIndex(day.day);
    kgByWeekIndex.set(weekIndex, sumKg([kgByWeekIndex.get(weekIndex) ?? 0, getDayNetKg(day)]));
  }
  const currentIndex = getWeekIndex(today);
  const pastIndexes = [...kgByWeekIndex.keys()].filter((index) => index <= currentIndex);
  const lastIndex = pastIndexes.length > 0 ? Math.max(...pastIndexes) : currentIndex;
  const recentIndexes = pastIndexes.filter((index) => index > lastIndex - MAX_WEEK_COUNT);
  const firstIndex = Math.min(lastIndex, ...recentIndexes);
  const weekCount = Math.max(lastIndex - firstIndex + 1, MIN_WEEK_COUNT);

  const weeks = Array.from({ length: weekCount }, (_, offset) => ({
    monday: getMonday(firstIndex + offset),
    kg: kgByWeekIndex.get(firstIndex + offset) ?? 0,
  }));
  return { weeks, excludedKg: sumKg([...kgByWeekIndex.values(), ...weeks.map(({ kg }) => -kg)]) };
};
