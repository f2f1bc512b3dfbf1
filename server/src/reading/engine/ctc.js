// Decoding of the recogniser's output: log probabilities per step and ALPHABET class.
import { ALPHABET } from './modelFormat.js';

const BLANK = 0;

const splitSteps = (logProbabilities) =>
  Array.from({ length: logProbabilities.length / ALPHABET.length }, (_, step) =>
    logProbabilities.slice(step * ALPHABET.length, (step + 1) * ALPHABET.length),
  );

/**
 * Returns the text of the most likely class at each step.
 * @param {Float32Array} logProbabilities
 * @returns {string}
 */
export const decodeText = (logProbabilities) =>
  splitSteps(logProbabilities)
    .map((step) => step.indexOf(Math.max(...step)))
    .filter((classIndex, step, classIndices) => classIndex !== classIndices[step - 1])
    .map((classIndex) => ALPHABET[classIndex])
    .join('');

/**
 * Sums the probabilities of every alignment of `text` (the CTC forward algorithm).
 * @param {Float32Array} logProbabilities
 * @param {string} text
 * @returns {number}
 */
export const getTextProbability = (logProbabilities, text) => {
  const states = [BLANK, ...[...text].flatMap((symbol) => [ALPHABET.indexOf(symbol), BLANK])];
  const advanceStep = (previous, step) =>
    states.map((classIndex, index) => {
      const canSkipBlank = index >= 2 && classIndex !== states[index - 2];
      const incoming =
        previous[index] + (previous[index - 1] ?? 0) + (canSkipBlank ? previous[index - 2] : 0);
      return incoming * Math.exp(step[classIndex]);
    });
  const initial = states.map((_, index) => (index === 0 ? 1 : 0));
  const final = splitSteps(logProbabilities).reduce(advanceStep, initial);
  return final.at(-1) + (final.at(-2) ?? 0);
};
