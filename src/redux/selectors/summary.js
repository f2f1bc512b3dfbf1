import { toGrams, toKg } from '@kantari/core';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { filterDays, selectDays } from './receipts';
import { selectCompany } from './session';

/** @import { RootState } from '../rootReducer' */
/** @import { Day } from './receipts' */

/**
 * Void receipts count in none of the figures.
 * @typedef {object} Summary
 * @property {Day[]} days
 * @property {number} netKg
 * @property {number} receiptCount
 * @property {number} weighingCount
 * @property {number} producerCount
 * @property {{productId: string, netKg: number, receiptCount: number}[]} products Heaviest first.
 */

const addProductTotal = (totalsByProductId, productId, netGrams, receiptCount) => {
  const total = totalsByProductId.get(productId) ?? { netGrams: 0, receiptCount: 0 };
  total.netGrams += netGrams;
  total.receiptCount += receiptCount;
  totalsByProductId.set(productId, total);
};

// Memoised per day, so a new receipt recounts one day and not the season.
const summarizeRows = weakMapMemoize((rows) => {
  const validRows = rows.filter(({ isVoid }) => !isVoid);
  const totalsByProductId = new Map();
  validRows.forEach((row) =>
    addProductTotal(totalsByProductId, row.productId, toGrams(row.netTotalKg), 1),
  );
  return {
    totalsByProductId,
    netGrams: [...totalsByProductId.values()].reduce((sum, total) => sum + total.netGrams, 0),
    receiptCount: validRows.length,
    weighingCount: validRows.reduce((sum, row) => sum + row.weighingCount, 0),
    producerIds: validRows.map(({ producerId }) => producerId),
  };
});

const collectProducerIds = lruMemoize(
  (...daySummaries) => new Set(daySummaries.flatMap(({ producerIds }) => producerIds)),
  // Today, the season, a producer and an export range can be mounted at once.
  { maxSize: 4 },
);

// A new receipt changes only the latest day, so the producers of the earlier days are memoised.
const countProducers = ([latestSummary, ...earlierSummaries]) => {
  const earlierIds = collectProducerIds(...earlierSummaries);
  const newIds = new Set(latestSummary?.producerIds.filter((id) => !earlierIds.has(id)));
  return earlierIds.size + newIds.size;
};

/**
 * @param {Day} day
 * @returns {number}
 */
export const getDayNetKg = ({ rows }) => toKg(summarizeRows(rows).netGrams);

/**
 * @param {Day[]} days
 * @returns {Summary}
 */
export const summarizeDays = (days) => {
  const daySummaries = days.map(({ rows }) => summarizeRows(rows));
  const sumField = (name) => daySummaries.reduce((sum, summary) => sum + summary[name], 0);
  const totalsByProductId = new Map();
  for (const summary of daySummaries) {
    summary.totalsByProductId.forEach(({ netGrams, receiptCount }, productId) =>
      addProductTotal(totalsByProductId, productId, netGrams, receiptCount),
    );
  }
  return {
    days,
    netKg: toKg(sumField('netGrams')),
    receiptCount: sumField('receiptCount'),
    weighingCount: sumField('weighingCount'),
    producerCount: countProducers(daySummaries),
    products: [...totalsByProductId]
      .map(([productId, { netGrams, receiptCount }]) => ({
        productId,
        netKg: toKg(netGrams),
        receiptCount,
      }))
      .sort((a, b) => b.netKg - a.netKg),
  };
};

/** @type {(state: RootState, day: string) => Summary} */
export const selectDaySummary = createSelector([selectDays, (state, day) => day], (days, day) =>
  summarizeDays(filterDays(days, { from: day, to: day })),
);

/** @type {(state: RootState) => Summary} */
export const selectSeasonSummary = createSelector([selectDays, selectCompany], (days, company) =>
  summarizeDays(filterDays(days, { from: company.seasonStart })),
);

/** @type {(state: RootState, producerId: string) => Summary} */
export const selectProducerSeasonSummary = createSelector(
  [selectDays, selectCompany, (state, producerId) => producerId],
  (days, company, producerId) =>
    summarizeDays(filterDays(days, { from: company.seasonStart, producerId })),
);
