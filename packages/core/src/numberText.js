const SEPARATORS = {
  en: { decimal: '.', group: ',' },
  el: { decimal: ',', group: '.' },
};

// "1.250" is 1250 in Greek and 1.25 in English.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each pattern captures the integer part and the fraction.
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d*))?$/,
  /^()[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

/**
 * Parses a non-negative number that was typed or pasted with a decimal point or comma.
 * @param {string} text
 * @returns {{value: number | null} | {errorCode: 'ambiguousNumber' | 'notANumber'}} `value` is null
 *   for blank text.
 */
export const parseDecimal = (text) => {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { errorCode: 'ambiguousNumber' };
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(trimmedText)).find(Boolean);
  if (!match) return { errorCode: 'notANumber' };
  const [, integerPart, fraction = ''] = match;
  return { value: Number(`0${integerPart.replace(/\D/g, '')}.${fraction}`) };
};

/**
 * @param {'en' | 'el'} language
 * @returns {string}
 */
export const getDecimalSeparator = (language) => SEPARATORS[language].decimal;

/**
 * Formats a number with grouped thousands and every stored decimal, up to three.
 * @param {number} value
 * @param {'en' | 'el'} language
 * @param {number} [minimumDecimals]
 * @returns {string}
 */
export const formatNumber = (value, language, minimumDecimals = 0) => {
  const { decimal, group } = SEPARATORS[language];
  const [integerPart, decimals] = value.toFixed(3).split('.');
  const fraction = decimals.replace(/0+$/, '').padEnd(minimumDecimals, '0');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? `${groupedPart}${decimal}${fraction}` : groupedPart;
};

/**
 * Formats a number for a text field, such that `parseDecimal` returns the same number.
 * @param {number | null} value
 * @param {'en' | 'el'} language
 * @returns {string}
 */
export const formatDecimalInput = (value, language) => {
  if (value === null) return '';
  const text = String(value).replace('.', getDecimalSeparator(language));
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
};
