// The tensor layouts of the two networks. The dataset writer imports this file, so training and
// inference cannot disagree.

/**
 * @typedef {object} Region A rotated rectangle, in pixels.
 * @property {number} x Centre.
 * @property {number} y Centre.
 * @property {number} width Length along the row.
 * @property {number} height Length across the row.
 * @property {number} angle Clockwise rotation in radians.
 */

/** The recogniser's symbol for a letter or a colon on a segment display. */
export const NON_NUMERIC_SYMBOL = 'x';
/** The recogniser's classes by index. Index 0 is the CTC blank. */
export const ALPHABET = ['', ...'0123456789.-', NON_NUMERIC_SYMBOL];
export const CROP_SIZE = { width: 128, height: 40 };

/** Pixels per cell of the detector's output. */
export const DETECTOR_STRIDE = 8;
/** Pixels per unit of the detector's distances and heights. */
export const DETECTOR_UNIT = 16;
/** The digit heights, in pixels, that the detector is trained to find. */
export const DETECTOR_HEIGHT_RANGE = { min: 7, max: 34 };
/** The detector's channels: score, left end, right end, offset across, log height, angle. */
export const DETECTOR_CHANNEL_COUNT = 6;

/**
 * Adds the margins that the recogniser sees around a row. They hold a low decimal point and a
 * digit that the detector missed.
 * @param {Region} row
 * @returns {Region}
 */
export const getCropRegion = (row) => ({
  ...row,
  width: Math.max(row.width + 1.3 * row.height, 2.6 * row.height),
  height: 1.5 * row.height,
});
