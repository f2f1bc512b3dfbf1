import { LIMITS, splitWords } from '@kantari/core';

import { isHeaderRow, MAX_HEADER_POSITION, parseHeader } from './header.js';
import { ImportError } from './importError.js';
import { isVatLike } from './vatCells.js';

/** @typedef {{header: import('./header.js').Header, rows: import('./cells.js').Row[]}} Table */

const TOTAL_WORDS = splitWords('total totals subtotal sum count σύνολο σύνολα άθροισμα πλήθος');
const TOTAL_LABEL_WORDS = [
  ...TOTAL_WORDS,
  ...splitWords(
    'grand of producers rows records γενικό γενικά μερικό παραγωγοί παραγωγών εγγραφές εγγραφών',
  ),
];

// Any other word makes it a producer, so that "Total Olive Ltd" is never skipped.
const isTotalsRow = ({ cells }, { kinds }) => {
  if (isVatLike(cells[kinds.indexOf('vat')] ?? '')) return false;
  const words = splitWords(cells.join(' ').replace(/\d/g, ''));
  return (
    words.some((word) => TOTAL_WORDS.includes(word)) &&
    words.every((word) => TOTAL_LABEL_WORDS.includes(word))
  );
};

// A printed report repeats its header on each page, and pasted lists keep their own headers.
const splitSheet = (sheet) => {
  const tables = [];
  let titleRowCount = 0;
  let dataRowCount = 0;
  for (const row of sheet.rows) {
    const table = tables.at(-1);
    if (isHeaderRow(row)) {
      tables.push({ header: parseHeader(row), rows: [] });
    } else if (!table) {
      titleRowCount += 1;
      if (titleRowCount === MAX_HEADER_POSITION) break;
    } else if (!isTotalsRow(row, table.header)) {
      table.rows.push(row);
      dataRowCount += 1;
    }
    if (dataRowCount > LIMITS.maxImportRowCount) {
      throw new ImportError(
        'import_too_many_rows',
        `file has more than ${LIMITS.maxImportRowCount} rows`,
      );
    }
  }
  return { name: sheet.name, tables, titleRowCount, dataRowCount };
};

/**
 * @param {import('./cells.js').Sheet[]} sheets
 * @returns {Table[]} The tables of the one sheet that lists producers.
 */
export const findTables = (sheets) => {
  const results = sheets.map(splitSheet);
  const lists = results.filter(({ dataRowCount }) => dataRowCount > 0);
  if (lists.length === 1) return lists[0].tables;
  if (lists.length > 1) {
    const names = lists.map(({ name }) => `"${name}"`).join(', ');
    throw new ImportError(
      'import_multiple_sheets',
      `Sheets ${names} each list producers; expected one`,
    );
  }
  const hasHeader = results.some(({ tables }) => tables.length > 0);
  const isBlank = results.every(({ titleRowCount }) => titleRowCount === 0);
  if (hasHeader || isBlank) throw new ImportError('import_empty', 'file has no producer rows');
  throw new ImportError(
    'import_no_header',
    `None of the first ${MAX_HEADER_POSITION} rows has both a name header and a VAT number header`,
  );
};
