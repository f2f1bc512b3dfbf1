import { isVatLike, parseVatStatus } from './vatCells.js';

/** @import { Row } from './cells.js' */

const isEmailLike = (cell) => /^[^\s@]+@[^\s@.]+\.[^\s@]+$/.test(cell);

// One letter may be a VAT status in its own column, but is no evidence in another.
const isStatusWord = (cell) => cell.length > 1 && parseVatStatus(cell) !== undefined;

// An anchor is a value that is recognizably in its own column, so nothing before it has shifted.
const ANCHOR_TESTS = {
  vat: isVatLike,
  email: isEmailLike,
  vatStatus: (cell) => parseVatStatus(cell) !== undefined,
  phone: (cell) => /^\+?[\d ]{10,}$/.test(cell),
  plate: (cell) => /^\p{L}{2,3}[ -]?\d{4,6}$/u.test(cell),
};

// The value belongs to a column that lacks it and sits in another imported column.
const hasMisplacedValue = (cells, kinds, kind, isOfKind) =>
  kinds.includes(kind) &&
  !ANCHOR_TESTS[kind](cells[kinds.indexOf(kind)] ?? '') &&
  cells.some((cell, index) => kinds[index] && isOfKind(cell));

// Some exporters omit the trailing empty cells of every row, and some end each with a delimiter.
const createLengthTest = (columnCount, rows) => {
  const endsWithBlank = ({ cells }) => cells.at(-1) === '';
  const shortRows = rows.filter(({ cells }) => cells.length < columnCount);
  const isTrimmed = shortRows.length > 1 && !rows.some(endsWithBlank);
  const paddedLength = rows.length > 1 && rows.every(endsWithBlank) ? rows[0].cells.length : null;
  const isPadded = rows.every(({ cells }) => cells.length === paddedLength);
  return ({ length }) => length === columnCount || (length < columnCount ? isTrimmed : isPadded);
};

/**
 * Detects rows whose values are under the wrong headers, as after an unquoted delimiter, a lost
 * line break or an inserted or deleted cell.
 * @param {import('./findTables.js').Table} table
 * @returns {(row: Row) => boolean}
 */
export const createShiftDetector = ({ header: { titles, kinds }, rows }) => {
  const hasExpectedLength = createLengthTest(titles.length, rows);
  const titledColumnCount = titles.findLastIndex(Boolean) + 1;

  const isTailSuspect = (cells) => {
    const hasOverflow = Boolean(cells[titledColumnCount]);
    if (hasExpectedLength(cells) && !hasOverflow) return false;
    if (cells.slice(titles.length).some(isVatLike)) return true;
    const tailIndex = cells.findLastIndex((cell, index) => ANCHOR_TESTS[kinds[index]]?.(cell)) + 1;
    const tail = cells.slice(tailIndex, titledColumnCount);
    const isTailImported = tail.some((cell, offset) => cell && kinds[tailIndex + offset]);
    return isTailImported && (!hasExpectedLength(cells) || tail.includes(''));
  };

  // Without any VAT number, the missing number is the more useful cause to report.
  return ({ cells }) =>
    cells.some(isVatLike) &&
    (isTailSuspect(cells) ||
      hasMisplacedValue(cells, kinds, 'email', isEmailLike) ||
      hasMisplacedValue(cells, kinds, 'vatStatus', isStatusWord));
};
