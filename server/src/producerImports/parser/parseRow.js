import { LIMITS, parseField, producerFieldsSchema } from '@kantari/core';

import { parseVatCell, parseVatStatus, removeNumberFormat } from './vatCells.js';

/**
 * @typedef {object} ParsedRow
 * @property {number} rowNumber
 * @property {Partial<import('@kantari/core').ProducerFields>} fields Has `vat`, and omits the
 *   fields whose cells are empty.
 * @property {boolean} isVatPadded
 */

/** @typedef {import('@kantari/core').ImportReport['rejectedRows'][number]} RejectedRow */

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

/**
 * @param {string} [text]
 * @returns {string} Short enough for the report.
 */
export const truncateText = (text = '') => text.slice(0, LIMITS.maxNameLength).toWellFormed();

/**
 * @param {{rowNumber: number, fields: Record<string, string>}} row
 * @param {string} field
 * @param {{errorCode: string, limit?: number, otherRowNumber?: number, value?: string}} cause
 * @returns {RejectedRow}
 */
export const rejectRow = ({ rowNumber, fields }, field, cause) => ({
  rowNumber,
  name: truncateText(fields.name),
  vat: truncateText(fields.vat),
  field,
  ...cause,
  value: truncateText(cause.value ?? fields[field]),
});

const joinWords = (...words) => words.filter(Boolean).join(' ');

// "Name" is the first name beside a surname, the surname beside a first name, and otherwise both.
const composeName = ({ fullName, businessName, surname, firstName, name }) => {
  if (fullName) return fullName;
  if (surname) return joinWords(surname, firstName ?? name);
  if (!businessName) return joinWords(name, firstName);
  // Some lists keep a person's surname under "Επωνυμία".
  return businessName.includes(' ') ? businessName : joinWords(businessName, firstName ?? name);
};

/**
 * @param {string[]} cells
 * @param {import('./header.js').Header} header
 * @returns {Record<string, string | undefined>} The text of each producer field.
 */
export const getFieldTexts = (cells, { kinds }) => {
  const cellsByKind = Object.fromEntries(kinds.map((kind, index) => [kind, cells[index] ?? '']));
  const { vat, taxOffice, address, email, plate, vatStatus, accountingCode } = cellsByKind;
  const name = composeName(cellsByKind);
  const phone = removeNumberFormat(cellsByKind.phone || cellsByKind.mobile || '');
  return { vat, name, taxOffice, address, email, phone, plate, vatStatus, accountingCode };
};

const parseText = (field, text) => {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return { error: { errorCode: 'scientificNotation' } };
  if (field !== 'vatStatus') return parseField(producerFieldsSchema.shape[field], text);
  const value = parseVatStatus(text);
  return value ? { value } : { error: { errorCode: 'unknownVatStatus' } };
};

/**
 * Validates a row with the schemas of the producer form.
 * @param {{rowNumber: number, fields: Record<string, string | undefined>}} row
 * @returns {ParsedRow | RejectedRow}
 */
export const parseRow = (row) => {
  const { vat, isVatPadded } = parseVatCell(row.fields.vat);
  if (!vat) return rejectRow(row, 'vat', { errorCode: 'required' });
  const filledEntries = Object.entries({ ...row.fields, vat }).filter(([, text]) => text);
  const fields = {};
  for (const [field, text] of filledEntries) {
    const { value, error } = parseText(field, text);
    if (error) return rejectRow(row, field, error);
    fields[field] = value;
  }
  return { rowNumber: row.rowNumber, fields, isVatPadded };
};
