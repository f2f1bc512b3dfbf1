export const BACKSPACE_KEY = 'backspace';
export const DECIMAL_KEY = '.';

// One digit more than the limits allow, so that an excess digit gets an error and is not dropped.
const TEXT_PATTERNS = { grossText: /^\d{0,5}(\.\d{0,3})?$/, cratesText: /^\d{0,4}$/ };

/**
 * @param {'grossText' | 'cratesText'} fieldName
 * @param {string} text
 * @param {string} key A digit, `DECIMAL_KEY` or `BACKSPACE_KEY`.
 * @returns {string} The text after the key press, unchanged if the field cannot take that key.
 */
export const applyKey = (fieldName, text, key) => {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return TEXT_PATTERNS[fieldName].test(nextText) ? nextText : text;
};
