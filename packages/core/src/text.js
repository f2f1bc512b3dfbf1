/**
 * Lower-cases text and removes accents and the final form of sigma.
 * @param {string} text
 * @returns {string}
 */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ');

/**
 * @param {string} text
 * @returns {string[]} The folded Greek, Latin and Cyrillic words and the numbers in the text.
 */
export const splitWords = (text) => foldText(text).match(/[a-z0-9α-ωа-я]+/g) ?? [];

/**
 * @param {string} name
 * @returns {string} Up to two capitals, without accents.
 */
export const getInitials = (name) =>
  splitWords(name)
    .slice(0, 2)
    .map((word) => word[0].toUpperCase())
    .join('');
