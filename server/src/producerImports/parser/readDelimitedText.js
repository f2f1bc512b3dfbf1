import Papa from 'papaparse';

import { normalizeCell } from './cells.js';
import { isHeaderRow, MAX_HEADER_POSITION } from './header.js';
import { ImportError } from './importError.js';
import { isVatLike } from './vatCells.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_PER_ROW = 30;

// Excel consumes this line, so it has no row number.
const SEPARATOR_HINT_PATTERN = /^"?sep=/i;

// Excel writes a line of delimiters for each formatted row, up to a million of them.
const BLANK_LINE_PATTERN = /^[\s,;|]*$/;
const BLANK_RECORD = { cells: [], lineCount: 1 };

const decodeText = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      'import_not_utf8',
      'file is not valid UTF-8; save it as CSV UTF-8 or XLSX',
    );
  }
};

// Two stray quotes in different rows are valid CSV, but put the rows between them in one cell.
const containsOtherRow = (cell, delimiter) =>
  cell.includes('\n') &&
  cell.includes(delimiter) &&
  cell.replaceAll('\n', delimiter).split(delimiter).some(isVatLike);

// papaparse would keep the quotes of `a, "b"` as text.
const removeSpacesBeforeQuotes = (text, delimiter) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*"?)`, 'g'), '$1$2');

// Parsing one record at a time confines an unclosed quote to its own line.
const readRecord = (lines, startIndex, delimiter) => {
  if (BLANK_LINE_PATTERN.test(lines[startIndex])) return BLANK_RECORD;
  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount += 1) {
    const text = lines.slice(startIndex, startIndex + lineCount).join('\n');
    const { data, errors } = Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
    });
    const [cells = []] = data;
    if (errors.length === 0) {
      if (cells.some((cell) => containsOtherRow(cell, delimiter))) break;
      return { cells, lineCount };
    }
    if (errors[0].code !== 'MissingQuotes') break;
  }
  return { cells: lines[startIndex].split(delimiter), lineCount: 1, hasUnclosedQuote: true };
};

function* readRows(lines, delimiter) {
  let lineIndex = 0;
  for (let rowNumber = 1; lineIndex < lines.length; rowNumber += 1) {
    const record = readRecord(lines, lineIndex, delimiter);
    const cells = record.cells.map(normalizeCell);
    if (cells.some(Boolean)) yield { rowNumber, cells, hasUnclosedQuote: record.hasUnclosedQuote };
    lineIndex += record.lineCount;
  }
}

// Counting delimiters would be misled by a title, or by commas in addresses.
const findDelimiter = (lines) => {
  const topLines = lines.filter((line) => /\p{L}/u.test(line)).slice(0, MAX_HEADER_POSITION);
  return DELIMITERS.find((delimiter) => [...readRows(topLines, delimiter)].some(isHeaderRow));
};

/**
 * @param {Uint8Array} bytes
 * @returns {import('./cells.js').Sheet} Split by the delimiter that yields a header.
 */
export const readDelimitedText = (bytes) => {
  const lines = decodeText(bytes).split(/\r\n|\r|\n/);
  if (SEPARATOR_HINT_PATTERN.test(lines[0])) lines.shift();
  return { name: 'CSV', rows: readRows(lines, findDelimiter(lines) ?? DELIMITERS[0]) };
};
