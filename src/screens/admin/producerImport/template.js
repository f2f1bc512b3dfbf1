import { VAT_STATUSES } from '@kantari/core';
import { utils, write } from 'xlsx';

import { XLSX_MIME_TYPE } from '../../../exports';

const COLUMN_WIDTHS = {
  name: 34,
  vat: 14,
  vatStatus: 34,
  taxOffice: 18,
  address: 34,
  email: 30,
  phone: 16,
  plate: 18,
  accountingCode: 22,
};

// The library cannot format a whole column, so this many rows get empty cells in the text format,
// in which Excel keeps leading zeros and long numbers as typed.
const FORMATTED_ROW_COUNT = 2000;
const EMPTY_TEXT_CELL = { t: 's', v: '', z: '@' };
const DIGIT_FIELDS = ['vat', 'phone', 'accountingCode'];

/**
 * @param {import('../../../translations/translate').Translate} t
 * @returns {{fileName: string, mimeType: string, content: Uint8Array}} A workbook without producers.
 */
export const buildImportTemplate = (t) => {
  const fields = Object.keys(COLUMN_WIDTHS);
  const vatStatuses = VAT_STATUSES.map((status) => t(`common.vatStatuses.${status}`)).join(' / ');
  const headerRow = fields.map((field) => {
    const label = t(`producers.fields.${field}`);
    return field === 'vatStatus' ? `${label} (${vatStatuses})` : label;
  });
  const emptyRow = fields.map((field) => (DIGIT_FIELDS.includes(field) ? EMPTY_TEXT_CELL : null));

  const sheet = utils.aoa_to_sheet([headerRow, ...Array(FORMATTED_ROW_COUNT).fill(emptyRow)]);
  sheet['!cols'] = Object.values(COLUMN_WIDTHS).map((width) => ({ wch: width }));
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, t('producers.title'));

  return {
    fileName: 'kantari_producers.xlsx',
    mimeType: XLSX_MIME_TYPE,
    content: write(workbook, {
      bookType: 'xlsx',
      type: 'buffer',
      bookSST: true,
      compression: true,
    }),
  };
};
