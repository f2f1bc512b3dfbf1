/**
 * @typedef {object} Row
 * @property {number} rowNumber As Excel shows it.
 * @property {string[]} cells
 * @property {boolean} [hasUnclosedQuote]
 */

/** @typedef {{name: string, rows: Iterable<Row>}} Sheet It omits blank rows. */

// Format characters, except the joiners that some scripts and emoji need.
const INVISIBLE_PATTERN = /(?!\p{Join_Control})\p{Cf}/gu;
const PLACEHOLDER_PATTERN = /^(?:[-–—_.=?]+|#?n\/a|null|#(?:ref|value|div\/0)!|#name\?|#δ\/υ)$/i;

// Exporters write ="0123" or '0123 to stop Excel from converting text to a number or a formula.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const TEXT_PREFIX_PATTERN = /^'(?=[\d=+@-])/;

/**
 * @param {string} text
 * @returns {string} One trimmed line in NFC. Empty for a placeholder such as a dash.
 */
export const normalizeCell = (text) =>
  text &&
  text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(TEXT_PREFIX_PATTERN, '')
    .replace(PLACEHOLDER_PATTERN, '');
