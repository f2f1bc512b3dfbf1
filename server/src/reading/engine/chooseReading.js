import { containsPoint } from './geometry.js';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
const NO_READING = { displayText: null, confidence: 0 };
const MIN_PLAUSIBILITY = 0.36;
const RIVAL_HEIGHT_RATIO = 0.8;
const DOUBTFUL_CONFIDENCE = 0.6;

// Edges and slots resemble ones, so a row needs other symbols, or more of them, to be convincing.
const getPlausibility = ({ score, probability, text }) =>
  score * Math.sqrt(probability) * (/^[-1.]*$|^.$/.test(text) ? 0.5 : 1);

const getDominance = (row) => getPlausibility(row) ** 2 * row.height;

const isRival = (row, dominantRow) =>
  !containsPoint(dominantRow, row) &&
  row.height >= RIVAL_HEIGHT_RATIO * dominantRow.height &&
  row.score * row.probability >= 0.5;

/**
 * Chooses the dominant row of a photo and rates its reading.
 * @param {import('./recognizeRow.js').RecognizedRow[]} rows
 * @returns {{ displayText: string | null, confidence: number }}
 */
export const chooseReading = (rows) => {
  const [dominantRow, ...otherRows] = rows
    .filter((row) => row.text !== '' && getPlausibility(row) >= MIN_PLAUSIBILITY)
    .sort((first, second) => getDominance(second) - getDominance(first));
  if (!dominantRow || !NUMBER_PATTERN.test(dominantRow.text)) return NO_READING;

  const ceiling = otherRows.some((row) => isRival(row, dominantRow)) ? DOUBTFUL_CONFIDENCE : 1;
  const confidence = dominantRow.probability ** 2 * Math.min(1, dominantRow.score / 0.75);
  return { displayText: dominantRow.text, confidence: Math.min(ceiling, confidence) };
};
