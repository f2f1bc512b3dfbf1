/**
 * Removes spaces and a country prefix. It never pads: a short number stays invalid.
 * @param {string} text
 * @returns {string}
 */
export const normalizeVat = (text) => text.replace(/\s/g, '').replace(/^(EL|GR|ΕΛ)-?/i, '');

/**
 * @param {string} vat A normalized VAT number.
 * @returns {'vatLength' | 'vatCheckDigit' | null} The code of the rule that it breaks.
 */
export const getVatErrorCode = (vat) => {
  if (!/^\d{9}$/.test(vat)) return 'vatLength';
  const digits = [...vat].map(Number);
  const weightedSum = digits
    .slice(0, 8)
    .reduce((sum, digit, index) => sum + digit * 2 ** (8 - index), 0);
  // Nine zeros satisfy the check digit but are not a VAT number.
  return weightedSum > 0 && (weightedSum % 11) % 10 === digits[8] ? null : 'vatCheckDigit';
};
