import { splitWords } from './text.js';
import { normalizeVat } from './vat.js';

const createLetterMap = (letters, replacements) =>
  new Map([...letters].map((letter, index) => [letter, replacements[index]]));

const TRANSLITERATIONS = createLetterMap(
  'αβγδεζηθικλμνξοπρστυφχψω',
  'a v g d e z i th i k l m n x o p r s t y f ch ps o'.split(' '),
);

const PLATE_HOMOGLYPHS = createLetterMap('αβεζηικμνορτυχ', 'abezhikmnoptyx');

// Each rule maps the usual Latin spellings of one Greek sound to one spelling. Order matters.
const PHONETIC_RULES = [
  [/o[uy]/g, 'u'],
  [/([ae])[uyf]/g, '$1v'],
  [/th/g, '8'],
  [/ph/g, 'f'],
  [/[ck]h|ks|h/g, 'x'],
  [/m[pb]|b/g, 'v'],
  [/n[td]/g, 'd'],
  [/g[kg]|ng/g, 'g'],
  [/c/g, 'k'],
  [/w/g, 'o'],
  [/ yi?(?=[aeou])/g, ' gi'],
  [/[eo]i|y/g, 'i'],
  [/ai/g, 'e'],
  [/([a-z])\1/g, '$1'],
];

// The second letters of the Latin digraphs that begin with each letter.
const DIGRAPH_ENDINGS = { c: ['h'], m: ['p'], n: ['t', 'g'], o: ['u', 'i'], p: ['h'], t: ['h'] };

// Completing a shorter prefix would match unrelated names: "m" as "mp" sounds like Β.
const MIN_COMPLETED_WORD_LENGTH = 3;

const replaceLetters = (text, letterMap) =>
  text.replace(/[α-ω]/g, (letter) => letterMap.get(letter) ?? letter);

// A space precedes every word, so that `includes` on the result matches word prefixes.
const transliterateWords = (words) => replaceLetters(` ${words.join(' ')}`, TRANSLITERATIONS);

const toPhoneticText = (latinText) =>
  PHONETIC_RULES.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), latinText);

// A word that is still being typed may end in half a digraph, which sounds unlike the whole.
const createSearchTerm = (word) => {
  const latin = transliterateWords([word]);
  const isCompletable = word.length >= MIN_COMPLETED_WORD_LENGTH;
  const endings = (isCompletable && DIGRAPH_ENDINGS[word.slice(-1)]) || [];
  return { latin, phonetics: ['', ...endings].map((ending) => toPhoneticText(latin + ending)) };
};

const matchesTerm = ({ latinName, phoneticName }, { latin, phonetics }) =>
  latinName.includes(latin) || phonetics.some((phonetic) => phoneticName.includes(phonetic));

/**
 * @param {string} plate
 * @returns {string} A key that is equal for all spellings of one plate.
 */
export const getPlateKey = (plate) => replaceLetters(splitWords(plate).join(''), PLATE_HOMOGLYPHS);

/** @typedef {{latinName: string, phoneticName: string, vat: string, plateKey: string}} SearchKey */

/**
 * Precomputes what a search compares, so that a keystroke costs only substring tests.
 * @param {{name: string, vat: string, plate: string | null}} producer
 * @returns {SearchKey}
 */
export const createSearchKey = ({ name, vat, plate }) => {
  const latinName = transliterateWords(splitWords(name));
  return {
    latinName,
    phoneticName: toPhoneticText(latinName),
    vat,
    plateKey: getPlateKey(plate ?? ''),
  };
};

/**
 * Matches word prefixes of the name in any order, in Greek or Latin spelling, or a part of the VAT
 * number or the plate.
 * @param {string} query
 * @returns {(searchKey: SearchKey) => boolean}
 */
export const createSearchPredicate = (query) => {
  const terms = splitWords(query).map(createSearchTerm);
  const vat = normalizeVat(query);
  const isVatQuery = /^\d+$/.test(vat);
  const plateKey = getPlateKey(query);

  return (key) =>
    terms.every((term) => matchesTerm(key, term)) ||
    (isVatQuery && key.vat.includes(vat)) ||
    key.plateKey.includes(plateKey);
};
