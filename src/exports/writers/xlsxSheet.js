import { utils } from 'xlsx';

const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;

// Built-in formats, which Excel shows in the user's regional order. The library gives a custom
// format a reserved id, and other programs then read the date as a number.
const DATE_FORMATS = { date: 'm/d/yy', time: 'h:mm', dateTime: 'm/d/yy h:mm' };

// Widths are in characters.
const MIN_COLUMN_WIDTHS = { text: 0, enum: 0, number: 9, date: 10, time: 5, dateTime: 16 };
const MAX_COLUMN_WIDTH = 48;
const FILTER_BUTTON_WIDTH = 3;

// The library would convert a Date in the phone's time zone, which may not be the company's.
const toSerialDate = (localDateTime) =>
  Date.parse(`${localDateTime}Z`) / MS_PER_DAY + UNIX_EPOCH_SERIAL;

// Excel reads `_x0041_` as "A" unless its first underscore is escaped.
const escapeText = (text) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

const createCell = (value, { type, labels }) => {
  switch (type) {
    case 'number':
      return { t: 'n', v: value };
    case 'date':
      return { t: 'n', v: toSerialDate(`${value}T00:00:00`), z: DATE_FORMATS.date };
    case 'time':
      return { t: 'n', v: Date.parse(`1970-01-01T${value}Z`) / MS_PER_DAY, z: DATE_FORMATS.time };
    case 'dateTime':
      return { t: 'n', v: toSerialDate(value.slice(0, 19)), z: DATE_FORMATS.dateTime };
    case 'enum':
      return { t: 's', v: labels[value] };
    default:
      return { t: 's', v: escapeText(value) };
  }
};

// Equal values in a column share one cell object, which saves most of a sheet's memory.
const createCellCache = (column) => {
  const cells = new Map();
  let width = Math.max(column.header.length, MIN_COLUMN_WIDTHS[column.type]);

  const getCell = (row) => {
    const value = row[column.key];
    if (value !== null && !cells.has(value)) {
      const cell = createCell(value, column);
      cells.set(value, cell);
      if (cell.t === 's') width = Math.max(width, cell.v.length);
    }
    return cells.get(value);
  };

  const getWidth = () => Math.min(width, MAX_COLUMN_WIDTH) + FILTER_BUTTON_WIDTH;

  return { getCell, getWidth };
};

/**
 * @param {import('../columns').Column[]} columns
 * @returns {{addRow: (row: import('../rows').Row) => void, buildSheet: () => import('xlsx').WorkSheet}}
 */
export const createSheetBuilder = (columns) => {
  const cellCaches = columns.map(createCellCache);
  const cellRows = [columns.map(({ header }) => header)];

  const addRow = (row) => {
    cellRows.push(cellCaches.map(({ getCell }) => getCell(row)));
  };

  const buildSheet = () => {
    const sheet = utils.aoa_to_sheet(cellRows, { dense: true });
    sheet['!cols'] = cellCaches.map(({ getWidth }) => ({ wch: getWidth() }));
    sheet['!autofilter'] = { ref: sheet['!ref'] };
    return sheet;
  };

  return { addRow, buildSheet };
};
