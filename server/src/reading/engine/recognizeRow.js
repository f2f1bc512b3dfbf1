import { decodeText, getTextProbability } from './ctc.js';
import { toImagePoint } from './geometry.js';
import { CROP_SIZE, getCropRegion } from './modelFormat.js';
import { samplePyramid } from './pyramid.js';

/** @typedef {import('./detectRows.js').Row & { text: string, probability: number }} RecognizedRow */

// Slightly different views of a row, in digit heights. The wider ones expose a leading digit or a
// minus that the detector left out.
const CROP_VARIANTS = [
  { left: 0, right: 0, shift: 0, scale: 1 },
  { left: 0.7, right: 0.1, shift: 0.02, scale: 1.05 },
  { left: 0.1, right: 0.5, shift: -0.03, scale: 0.95 },
  { left: -0.15, right: -0.15, shift: 0.04, scale: 0.93 },
  { left: 0.3, right: 0.25, shift: 0.05, scale: 1 },
  { left: -0.05, right: -0.1, shift: -0.02, scale: 1.14 },
];
const SCREENING_CROP_COUNT = 2;
// Some indicators put the minus in their first cell, several blank cells from the digits.
const SIGN_VARIANT = { left: 2.1, right: -0.2, shift: 0, scale: 1 };

const getVariantRegion = (row, { left, right, shift, scale }) =>
  getCropRegion({
    ...toImagePoint(row, ((right - left) / 2) * row.height, shift * row.height),
    width: row.width + (left + right) * row.height,
    height: row.height * scale,
    angle: row.angle,
  });

/**
 * Reads a row from several crops. The text is empty if the row is not a segment display.
 * @param {import('./networks.js').Network} runRecognizer
 * @param {import('./pyramid.js').Pyramid} pyramid
 * @param {import('./detectRows.js').Row} row
 * @returns {Promise<RecognizedRow>}
 */
export const recognizeRow = async (runRecognizer, pyramid, row) => {
  const readCrops = async (variants) => {
    const crops = variants.map((variant) =>
      samplePyramid(pyramid, getVariantRegion(row, variant), CROP_SIZE),
    );
    const { data } = await runRecognizer(crops, CROP_SIZE);
    const length = data.length / crops.length;
    return crops.map((_, index) => data.subarray(index * length, (index + 1) * length));
  };

  const outputs = await readCrops(CROP_VARIANTS.slice(0, SCREENING_CROP_COUNT));
  if (outputs.some(decodeText)) {
    outputs.push(...(await readCrops(CROP_VARIANTS.slice(SCREENING_CROP_COUNT))));
  }

  const [best] = [...new Set(outputs.map(decodeText))]
    .map((text) => {
      const total = outputs.reduce((sum, output) => sum + getTextProbability(output, text), 0);
      return { text, probability: total / outputs.length };
    })
    .sort((first, second) => second.probability - first.probability);
  if (best.text === '') return { ...row, ...best };

  // A distant dash may also be a status mark, so it casts doubt without changing the text.
  const [signOutput] = await readCrops([SIGN_VARIANT]);
  const minusProbability = getTextProbability(signOutput, `-${best.text}`);
  return { ...row, text: best.text, probability: best.probability * (1 - minusProbability / 2) };
};
