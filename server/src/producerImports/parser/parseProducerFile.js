import { createShiftDetector } from './alignment.js';
import { findTables } from './findTables.js';
import { listIgnoredColumns } from './header.js';
import { ImportError } from './importError.js';
import { mergeRepeatedRows } from './mergeRepeatedRows.js';
import { getFieldTexts, parseRow, rejectRow, truncateText } from './parseRow.js';
import { readDelimitedText } from './readDelimitedText.js';
import { readWorkbook } from './readWorkbook.js';

/**
 * @typedef {object} ParsedFile
 * @property {import('./parseRow.js').ParsedRow[]} rows One for each VAT number.
 * @property {import('./parseRow.js').RejectedRow[]} rejectedRows
 * @property {string[]} ignoredColumns
 */

const MAX_IGNORED_COLUMN_COUNT = 100;
const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

// Document providers on a phone report unreliable names and MIME types.
const readSheets = async (bytes) => {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ImportError(
      'import_unreadable',
      'file is an XLS or password-protected workbook; save it as XLSX without a password',
    );
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [readDelimitedText(bytes)];
};

const parseTable = (table) => {
  const isShifted = createShiftDetector(table);
  return table.rows.map((row) => {
    const textRow = { rowNumber: row.rowNumber, fields: getFieldTexts(row.cells, table.header) };
    if (!row.hasUnclosedQuote && !isShifted(row)) return parseRow(textRow);
    const errorCode = row.hasUnclosedQuote ? 'unclosedQuote' : 'shiftedRow';
    return rejectRow(textRow, 'name', { errorCode, value: row.cells.join(' | ') });
  });
};

const isRejected = (row) => 'errorCode' in row;
const isAccepted = (row) => !isRejected(row);

/**
 * @param {Buffer} bytes An XLSX workbook, or delimited text in UTF-8.
 * @returns {Promise<ParsedFile>}
 * @throws {ImportError}
 */
export const parseProducerFile = async (bytes) => {
  const tables = findTables(await readSheets(bytes));
  const parsedRows = tables.flatMap(parseTable);
  const mergedRows = mergeRepeatedRows(parsedRows.filter(isAccepted));
  const ignoredColumns = tables.flatMap(({ header, rows }) => listIgnoredColumns(header, rows));
  return {
    rows: mergedRows.filter(isAccepted),
    rejectedRows: [...parsedRows, ...mergedRows].filter(isRejected),
    ignoredColumns: [...new Set(ignoredColumns)]
      .slice(0, MAX_IGNORED_COLUMN_COUNT)
      .map(truncateText),
  };
};
