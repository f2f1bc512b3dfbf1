import { getPlateKey, normalizeVat, splitWords } from '@kantari/core';

// A number of up to five digits is a count or a postcode, not a VAT number without its zeros.
const VAT_DIGITS_PATTERN = /^\d{6,9}$/;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}(?:[.,'’-]\d{3})+$/;

const STATUS_WORDS = {
  special: ['special', 'flat rate', 'Ειδικό', 'Ειδικού', 'Ειδικός', 'Ειδ.', 'Ε', 'eidiko'],
  regular: [
    'regular',
    'normal',
    'standard',
    'Κανονικό',
    'Κανονικού',
    'Κανονικός',
    'Καν.',
    'Κ',
    'kanoniko',
  ],
};

const STATUS_BY_KEY = new Map(
  Object.entries(STATUS_WORDS).flatMap(([status, words]) =>
    words.map((word) => [getPlateKey(word), status]),
  ),
);

const FILLER_KEYS = new Set(
  'VAT status scheme regime farmer farmers ΦΠΑ καθ καθεστώς καθεστώτος αγρότης αγροτών'
    .split(' ')
    .map(getPlateKey),
);

/**
 * Undoes a number format: `123.456.783`, `123456783,00` and `1.23456783E+08` give `123456783`.
 * Scientific notation that dropped digits is left as it is.
 * @param {string} cell
 * @returns {string}
 */
export const removeNumberFormat = (cell) => {
  const [, firstDigit, decimals, exponent] = /^(\d)[.,](\d+)E\+?(\d+)$/i.exec(cell) ?? [];
  if (decimals?.length === Number(exponent)) return `${firstDigit}${decimals}`;
  const integerText = cell.replace(/^(\d{6,}|\d{1,3}(?:[., ]\d{3})+)[.,]00?$/, '$1');
  return GROUPED_DIGITS_PATTERN.test(integerText) ? integerText.replace(/\D/g, '') : integerText;
};

const getVatDigits = (cell) => removeNumberFormat(normalizeVat(cell));

/**
 * @param {string} cell
 * @returns {boolean} Whether it has the form of a VAT number, whatever its check digit.
 */
export const isVatLike = (cell) => VAT_DIGITS_PATTERN.test(getVatDigits(cell));

/**
 * @param {string} cell
 * @returns {{vat: string, isVatPadded: boolean}} With the leading zeros that Excel dropped.
 */
export const parseVatCell = (cell) => {
  const digits = getVatDigits(cell);
  const vat = VAT_DIGITS_PATTERN.test(digits) ? digits.padStart(9, '0') : digits;
  return { vat, isVatPadded: vat !== digits };
};

/**
 * @param {string} cell
 * @returns {'special' | 'regular' | undefined}
 */
export const parseVatStatus = (cell) => {
  // Removes the dots of "Φ.Π.Α." and a remark such as "(άρθρο 41)".
  const keys = splitWords(cell.replace(/\.|\(.*/g, '')).map(getPlateKey);
  return STATUS_BY_KEY.get(keys.filter((key) => !FILLER_KEYS.has(key)).join(''));
};
