import { getPlateKey } from '@kantari/core';

import { FALLBACK_HEADER_NAMES, HEADER_NAMES } from './headerNames.js';
import { ImportError } from './importError.js';
import { isVatLike } from './vatCells.js';

/** @import { Row } from './cells.js' */

/**
 * @typedef {object} Header
 * @property {string[]} titles
 * @property {(keyof typeof HEADER_NAMES | null)[]} kinds By column index. Null for an ignored column.
 */

/** The header must be among this many non-blank rows at the top of a sheet. */
export const MAX_HEADER_POSITION = 100;

const NAME_KINDS = ['fullName', 'businessName', 'surname', 'name'];
const QUALIFIED_RANK_OFFSET = 100;

// A plate key ignores case, accents, punctuation and the alphabet of look-alike letters.
const listMatches = (namesByKind, getRank) =>
  Object.entries(namesByKind).flatMap(([kind, names]) =>
    names.split(',').map((name, index) => [getPlateKey(name), { kind, rank: getRank(index) }]),
  );

// The lowest rank wins among the columns of one kind.
const MATCHES_BY_KEY = new Map([
  ...listMatches(HEADER_NAMES, () => 0),
  ...listMatches(FALLBACK_HEADER_NAMES, (index) => index + 1),
]);

// As in "Email (optional)", "ΑΦΜ / VAT" and "Τηλέφωνο 1".
const removeQualifier = (title) => title.replace(/[(/[].*|1$/, '');

const matchTitle = (title) => {
  const exactMatch = MATCHES_BY_KEY.get(getPlateKey(title));
  if (exactMatch) return exactMatch;
  const match = MATCHES_BY_KEY.get(getPlateKey(removeQualifier(title)));
  return match ? { ...match, rank: match.rank + QUALIFIED_RANK_OFFSET } : { kind: null };
};

/**
 * A header names a VAT column and a name column. A letterhead may have the same labels, but also
 * has the company's own VAT number.
 * @param {Row} row
 * @returns {boolean}
 */
export const isHeaderRow = ({ cells }) => {
  if (cells.some(isVatLike)) return false;
  const kinds = cells.map((title) => matchTitle(title).kind);
  return kinds.includes('vat') && NAME_KINDS.some((kind) => kinds.includes(kind));
};

/**
 * @param {Row} row
 * @returns {Header}
 */
export const parseHeader = ({ cells: titles, rowNumber }) => {
  const matches = titles
    .map((title, index) => ({ ...matchTitle(title), title, index }))
    .filter(({ kind }) => kind !== null)
    .sort((first, second) => first.rank - second.rank);
  const kinds = titles.map(() => null);
  for (const match of matches) {
    const bestMatch = matches.find(({ kind }) => kind === match.kind);
    if (match === bestMatch) {
      kinds[match.index] = match.kind;
    } else if (match.rank === bestMatch.rank) {
      throw new ImportError(
        'import_duplicate_column',
        `Columns "${bestMatch.title}" and "${match.title}" in row ${rowNumber} both map to ${match.kind}`,
      );
    }
  }
  return { titles, kinds };
};

const getColumnLetters = (index) =>
  index < 0
    ? ''
    : getColumnLetters(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

/**
 * @param {Header} header
 * @param {Row[]} rows
 * @returns {string[]} The title, or else the letter, of each column whose values are not imported.
 */
export const listIgnoredColumns = ({ titles, kinds }, rows) => {
  const indexes = new Set();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell && !kinds[index]) indexes.add(index);
    });
  }
  return [...indexes]
    .sort((first, second) => first - second)
    .map((index) => titles[index] || getColumnLetters(index));
};
