import { utils, write } from 'xlsx';

import { getColumns } from '../columns';
import { createProducerTotals } from '../producerTotals';
import { buildCorrectionRows, buildReceiptRow, buildWeighingRows } from '../rows';
import { createSheetBuilder } from './xlsxSheet';

// Compression nearly doubles the write time, so it starts where a file is too large to email.
const MAX_UNCOMPRESSED_ROW_COUNT = 10_000;

const SHEET_NAMES = {
  weighings: { en: 'Weighings', el: 'Ζυγίσεις' },
  receipts: { en: 'Receipts', el: 'Παραλαβές' },
  producers: { en: 'Producer totals', el: 'Σύνολα παραγωγών' },
  corrections: { en: 'Corrections', el: 'Διορθώσεις' },
};

/**
 * @param {'en' | 'el'} language
 * @returns {import('../buildExport').ExportWriter}
 */
export const createXlsxWriter = (language) => {
  const producerTotals = createProducerTotals();
  const sheets = Object.fromEntries(
    Object.keys(SHEET_NAMES).map((tableName) => [
      tableName,
      createSheetBuilder(getColumns(tableName, language)),
    ]),
  );

  const addReceipts = (receipts) => {
    for (const receipt of receipts) {
      const receiptRow = buildReceiptRow(receipt);
      sheets.receipts.addRow(receiptRow);
      producerTotals.addRow(receiptRow, receipt.productId);
      buildWeighingRows(receipt).forEach(sheets.weighings.addRow);
      buildCorrectionRows(receipt).forEach(sheets.corrections.addRow);
    }
  };

  const createContent = ({ rowCount }) => {
    producerTotals.getRows().forEach(sheets.producers.addRow);
    const workbook = utils.book_new();
    for (const [tableName, { buildSheet }] of Object.entries(sheets)) {
      utils.book_append_sheet(workbook, buildSheet(), SHEET_NAMES[tableName][language]);
    }
    const compression = rowCount > MAX_UNCOMPRESSED_ROW_COUNT;
    // Without Node's Buffer, "buffer" gives a Uint8Array; "array" would detour through a string.
    return write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true, compression });
  };

  return { addReceipts, createContent };
};
