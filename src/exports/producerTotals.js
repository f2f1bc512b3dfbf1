import { foldText, sumWeighings } from '@kantari/core';

/** @import { Row } from './rows' */

const EMPTY_TOTAL = { receiptCount: 0, voidCount: 0, binCount: 0, ...sumWeighings([]) };

/**
 * Accumulates one total for each VAT number and product, since each product has its own price.
 * @returns {{addRow: (receiptRow: Row, productId: string) => void, getRows: () => Row[]}} `getRows`
 *   sorts by producer and product name. A total has the details of its last receipt.
 */
export const createProducerTotals = () => {
  const totals = new Map();

  const addRow = (receiptRow, productId) => {
    const key = `${receiptRow.producerVat} ${productId}`;
    const total = totals.get(key) ?? EMPTY_TOTAL;
    const isVoid = receiptRow.status === 'void';
    totals.set(key, {
      ...receiptRow,
      ...sumWeighings([total, receiptRow]),
      receiptCount: total.receiptCount + (isVoid ? 0 : 1),
      voidCount: total.voidCount + (isVoid ? 1 : 0),
      binCount: total.binCount + receiptRow.binCount,
    });
  };

  const getRows = () =>
    Array.from(totals.values())
      .map((row) => ({ row, sortKey: foldText(`${row.producerName}\n${row.productName}`) }))
      .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
      .map(({ row }) => row);

  return { addRow, getRows };
};
