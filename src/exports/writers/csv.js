import { getDecimalSeparator } from '@kantari/core';
import Papa from 'papaparse';

import { getColumns } from '../columns';
import { buildWeighingRows } from '../rows';
import { createTextBuffer } from './textBuffer';

const NEWLINE = '\r\n';
const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})/;

// Papa Parse's own pattern misses a formula that spans lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CONVENTIONS = {
  en: { delimiter: ',', dateReplacement: '$1-$2-$3' },
  el: { delimiter: ';', dateReplacement: '$3/$2/$1' },
};

/**
 * @param {'en' | 'el'} language
 * @returns {import('../buildExport').ExportWriter}
 */
export const createCsvWriter = (language) => {
  const { delimiter, dateReplacement } = CONVENTIONS[language];
  const decimalSeparator = getDecimalSeparator(language);
  const columns = getColumns('weighings', language);
  const { appendText, buildFile } = createTextBuffer();

  const formatDate = (text) => text.replace(ISO_DATE_PATTERN, dateReplacement);

  const formatValue = (value, { type, labels }) => {
    if (value === null) return null;
    if (type === 'enum') return labels[value];
    if (type === 'number') return String(value).replace('.', decimalSeparator);
    if (type === 'date') return formatDate(value);
    if (type === 'dateTime') return `${formatDate(value.slice(0, 10))} ${value.slice(11, 19)}`;
    return value;
  };

  const formatRow = (row) => columns.map((column) => formatValue(row[column.key], column));

  const serializeRecords = (records) => {
    const options = { delimiter, newline: NEWLINE, escapeFormulae: FORMULA_PATTERN };
    return Papa.unparse(records, options) + NEWLINE;
  };

  const addReceipts = (receipts) => {
    appendText(serializeRecords(receipts.flatMap(buildWeighingRows).map(formatRow)));
  };

  const createContent = () =>
    buildFile(Papa.BYTE_ORDER_MARK + serializeRecords([columns.map(({ header }) => header)]), '');

  return { addReceipts, createContent };
};
