import { getPlateKey, getReceiptNumber } from '@kantari/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { mergeRows, toReceiptRow } from '../receiptRows';
import { selectItemsByRecordId, selectPendingCount } from './outbox';

/** @import { ReceiptRow } from '../receiptRows' */
/** @import { RootState } from '../rootReducer' */

/** @typedef {{day: string, rows: ReceiptRow[]}} Day */

// An unsent review or share is pending work, but it does not make its receipt unsent.
const getUploadReason = (items) => {
  if (items.some(({ isBlocked }) => isBlocked)) return 'upload_blocked';
  return items.some(({ kind }) => kind !== 'review' && kind !== 'share') ? 'not_uploaded' : null;
};

const toUnsyncedRow = weakMapMemoize((receipt, uploadReason) => {
  const row = toReceiptRow(receipt);
  if (!uploadReason) return row;
  const otherReasons = row.reasons.filter((reason) => reason !== 'email_pending');
  return { ...row, reasons: [...otherReasons, uploadReason] };
});

/**
 * Every receipt, unsent ones included, by day and newest first.
 * @type {(state: RootState) => Day[]}
 */
export const selectDays = createSelector(
  [(state) => state.history, (state) => state.unsyncedReceipts, selectItemsByRecordId],
  (history, unsyncedReceipts, itemsByRecordId) => {
    const unsyncedRows = Object.values(unsyncedReceipts).map((receipt) =>
      toUnsyncedRow(receipt, getUploadReason(itemsByRecordId.get(receipt.id))),
    );
    const rowsByDay = mergeRows(history, unsyncedRows);
    return Object.keys(rowsByDay)
      .sort()
      .reverse()
      .map((day) => ({ day, rows: rowsByDay[day] }));
  },
);

const filterAttentionRows = weakMapMemoize((rows) => rows.filter((row) => row.reasons.length > 0));

/** @type {(state: RootState) => ReceiptRow[]} */
export const selectAttentionRows = createSelector([selectDays], (days) =>
  days.flatMap(({ rows }) => filterAttentionRows(rows)),
);

/** @type {(state: RootState) => boolean} */
export const selectHasNothingToCheck = (state) =>
  selectAttentionRows(state).length === 0 && selectPendingCount(state) === 0;

/**
 * @typedef {object} ReceiptFilter
 * @property {string | null} [from] First day, inclusive.
 * @property {string | null} [to] Last day, inclusive.
 * @property {string | null} [producerId]
 * @property {string | null} [productId]
 * @property {'issued' | 'sent' | 'send_failed' | 'corrected' | 'void' | null} [status]
 * @property {string} [query] A final or provisional number, or a part of one.
 */

const hasStatus = (row, status) => {
  if (status === 'void') return row.isVoid;
  if (status === 'corrected') return row.revision > 1 && !row.isVoid;
  return row.status === status;
};

const createNumberPattern = (query) => {
  // Hyphens are optional, and a Greek keyboard gives look-alike letters, as it does in plates.
  const key = getPlateKey(query);
  // A few digits match only the last part, since the year would match every receipt.
  return new RegExp(/^\d{1,4}$/.test(key) ? `${key}\\d*$` : [...key].join('-?'), 'i');
};

/**
 * @param {Day[]} days
 * @param {ReceiptFilter} filter
 * @returns {Day[]} The days that have a matching row, with only those rows.
 */
export const filterDays = (days, { from, to, producerId, productId, status, query }) => {
  const daysInRange = days.filter(({ day }) => (!from || day >= from) && (!to || day <= to));
  if (!producerId && !productId && !status && !query) return daysInRange;

  const pattern = query && createNumberPattern(query);
  const matchesFilter = (row) =>
    (!producerId || row.producerId === producerId) &&
    (!productId || row.productId === productId) &&
    (!status || hasStatus(row, status)) &&
    (!pattern || pattern.test(row.provisionalNumber) || pattern.test(getReceiptNumber(row)));
  return daysInRange
    .map(({ day, rows }) => ({ day, rows: rows.filter(matchesFilter) }))
    .filter(({ rows }) => rows.length > 0);
};

/**
 * @param {Day[]} days
 * @param {(row: ReceiptRow) => boolean} predicate
 * @returns {ReceiptRow | undefined} The newest row that matches.
 */
export const findLatestRow = (days, predicate) =>
  days.find(({ rows }) => rows.some(predicate))?.rows.find(predicate);

/** @type {(state: RootState, producerId: string) => boolean} */
export const selectHasReceipts = createSelector(
  [selectDays, (state, producerId) => producerId],
  (days, producerId) => findLatestRow(days, (row) => row.producerId === producerId) !== undefined,
);

/** @type {(state: RootState, receiptId: string) => ReceiptRow | undefined} */
export const selectReceiptRow = createSelector(
  [selectDays, (state, receiptId) => receiptId],
  (days, receiptId) => findLatestRow(days, (row) => row.id === receiptId),
);
