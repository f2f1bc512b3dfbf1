import { getAttentionReasons, getReceiptDeviation } from '@kantari/core';

/**
 * What lists and totals need of a receipt. A season of these stays in memory; bins do not.
 * @typedef {object} ReceiptRow
 * @property {string} id
 * @property {number | null} number
 * @property {number} year
 * @property {string} provisionalNumber
 * @property {string} issuedAt
 * @property {string} issuedOn
 * @property {string} producerId
 * @property {string} producerName
 * @property {string} productId
 * @property {string} productName
 * @property {number} netTotalKg
 * @property {number} weighingCount
 * @property {'issued' | 'sent' | 'send_failed'} status
 * @property {number} revision
 * @property {boolean} isVoid
 * @property {import('@kantari/core').Deviation | null} deviation
 * @property {string[]} reasons Why it needs attention.
 */

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @returns {ReceiptRow}
 */
export const toReceiptRow = (receipt) => ({
  id: receipt.id,
  number: receipt.number,
  year: receipt.year,
  provisionalNumber: receipt.provisionalNumber,
  issuedAt: receipt.issuedAt,
  issuedOn: receipt.issuedOn,
  producerId: receipt.producerId,
  producerName: receipt.snapshot.producer.name,
  productId: receipt.productId,
  productName: receipt.snapshot.product.name,
  netTotalKg: receipt.netTotalKg,
  weighingCount: receipt.weighings.length,
  status: receipt.status,
  revision: receipt.revision,
  isVoid: receipt.isVoid,
  deviation: getReceiptDeviation(receipt),
  reasons: getAttentionReasons(receipt),
});

const getSortNumber = (row) => row.number ?? Number.MAX_SAFE_INTEGER;

const compareNewestFirst = (a, b) =>
  getSortNumber(b) - getSortNumber(a) || (a.provisionalNumber < b.provisionalNumber ? 1 : -1);

/**
 * Inserts or replaces rows. A day without a new row keeps its array, and so its memoised totals.
 * @param {Record<string, ReceiptRow[]>} rowsByDay
 * @param {ReceiptRow[]} newRows
 * @returns {Record<string, ReceiptRow[]>} Each day's rows, newest first.
 */
export const mergeRows = (rowsByDay, newRows) => {
  if (newRows.length === 0) return rowsByDay;
  const newIds = new Set(newRows.map(({ id }) => id));
  const mergedRowsByDay = { ...rowsByDay };
  new Set(newRows.map(({ issuedOn }) => issuedOn)).forEach((day) => {
    mergedRowsByDay[day] = [
      ...newRows.filter(({ issuedOn }) => issuedOn === day),
      ...(rowsByDay[day] ?? []).filter(({ id }) => !newIds.has(id)),
    ].sort(compareNewestFirst);
  });
  return mergedRowsByDay;
};
