import { containsPoint, toImagePoint } from './geometry.js';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
// Edges, slots and frames resemble ones, dashes and single digits.
const WEAK_TEXT_PATTERN = /^[-1]*$|^.$/;
const MISSED_POINT_PATTERN = /^0\d+$/;
const NO_READING = { displayText: null, confidence: 0 };

const MIN_PLAUSIBILITY = 0.36;
// A row this much less plausible than the best one is clutter, however tall it is.
const MIN_PLAUSIBILITY_RATIO = 0.6;
const EQUAL_HEIGHT_RATIO = 0.88;
const RIVAL_HEIGHT_RATIO = 0.8;
const MIN_RIVAL_PLAUSIBILITY = 0.5;
// In digit heights. With less room than the gap between two digits, one may lie outside the photo.
const MIN_SIDE_MARGIN = 0.45;
// The recogniser's probability describes generated scenes. The exponents discount it for real ones.
const PROBABILITY_EXPONENT = 2;
const WEAK_TEXT_EXPONENT = 12;
const CERTAIN_ROW_SCORE = 0.8;
const DOUBTFUL_CONFIDENCE = 0.6;

const getPlausibility = ({ score, probability, text }) =>
  score * Math.sqrt(probability) * (WEAK_TEXT_PATTERN.test(text) ? 0.5 : 1);

const findDominantRow = (rows) => {
  const minPlausibility = MIN_PLAUSIBILITY_RATIO * Math.max(...rows.map(getPlausibility));
  const candidates = rows.filter((row) => getPlausibility(row) >= minPlausibility);
  const minHeight = EQUAL_HEIGHT_RATIO * Math.max(...candidates.map((row) => row.height));
  return candidates
    .filter((row) => row.height >= minHeight)
    .sort((first, second) => first.y - second.y)[0];
};

const isRival = (row, dominantRow) =>
  !containsPoint(dominantRow, row) &&
  row.height >= RIVAL_HEIGHT_RATIO * dominantRow.height &&
  getPlausibility(row) >= MIN_RIVAL_PLAUSIBILITY;

const reachesSide = (row, { width }) =>
  [-1, 1]
    .map((direction) =>
      toImagePoint(row, direction * (row.width / 2 + MIN_SIDE_MARGIN * row.height), 0),
    )
    .some(({ x }) => x < 0 || x > width);

/**
 * Chooses the dominant row of a photo (the tallest, and the top one of equals) and rates it.
 * @param {import('./recognizeRow.js').RecognizedRow[]} recognizedRows
 * @param {{ width: number, height: number }} photoSize
 * @returns {{ displayText: string | null, confidence: number }}
 */
export const chooseReading = (recognizedRows, photoSize) => {
  const rows = recognizedRows.filter(
    (row) => row.text !== '' && getPlausibility(row) >= MIN_PLAUSIBILITY,
  );
  const dominantRow = findDominantRow(rows);
  if (!dominantRow || !NUMBER_PATTERN.test(dominantRow.text)) return NO_READING;

  const { text, probability, score } = dominantRow;
  const exponent = WEAK_TEXT_PATTERN.test(text) ? WEAK_TEXT_EXPONENT : PROBABILITY_EXPONENT;
  const confidence = probability ** exponent * Math.min(1, score / CERTAIN_ROW_SCORE);
  const isDoubtful =
    MISSED_POINT_PATTERN.test(text) ||
    reachesSide(dominantRow, photoSize) ||
    rows.some((row) => isRival(row, dominantRow));
  return {
    displayText: text,
    confidence: isDoubtful ? Math.min(confidence, DOUBTFUL_CONFIDENCE) : confidence,
  };
};
