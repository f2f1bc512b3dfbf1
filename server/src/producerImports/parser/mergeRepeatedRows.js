import { rejectRow } from './parseRow.js';

/** @import { ParsedRow, RejectedRow } from './parseRow.js' */

const mergeGroup = (rows) => {
  if (rows.length === 1) return rows;
  const fields = Object.fromEntries(rows.flatMap((row) => Object.entries(row.fields)));
  const isConsistent = rows.every((row) =>
    Object.entries(row.fields).every(([field, value]) => value === fields[field]),
  );
  if (isConsistent) return [{ ...rows[0], fields }];
  return rows.map((row, index) => {
    const otherRowNumber = rows[index === 0 ? 1 : 0].rowNumber;
    return rejectRow(row, 'vat', { errorCode: 'duplicateVat', otherRowNumber });
  });
};

/**
 * Rows with one VAT number count once if they agree. Otherwise all of them are rejected, because
 * nothing shows which is right.
 * @param {ParsedRow[]} rows
 * @returns {(ParsedRow | RejectedRow)[]}
 */
export const mergeRepeatedRows = (rows) => {
  const rowsByVat = new Map();
  for (const row of rows) {
    if (!rowsByVat.has(row.fields.vat)) rowsByVat.set(row.fields.vat, []);
    rowsByVat.get(row.fields.vat).push(row);
  }
  return [...rowsByVat.values()].flatMap(mergeGroup);
};
