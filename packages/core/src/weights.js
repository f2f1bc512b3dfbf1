import { LIMITS } from './limits.js';

const OUTLIER_FACTOR = 5;

/**
 * @typedef {object} Tare
 * @property {number} crates
 * @property {number} crateWeightKg
 * @property {number} containerTareKg Weight of the pallet or bin.
 */

/**
 * @param {number} kg
 * @returns {number} Integer grams.
 */
export const toGrams = (kg) => Math.round(kg * 1000);

/**
 * @param {number} grams
 * @returns {number}
 */
export const toKg = (grams) => grams / 1000;

/**
 * Adds weights in integer grams, so that no floating-point error accumulates.
 * @param {number[]} weightsKg
 * @returns {number}
 */
export const sumKg = (weightsKg) => toKg(weightsKg.reduce((sum, kg) => sum + toGrams(kg), 0));

/**
 * @param {Tare} tare
 * @returns {number}
 */
const computeTareKg = ({ crates, crateWeightKg, containerTareKg }) =>
  toKg(crates * toGrams(crateWeightKg) + toGrams(containerTareKg));

/**
 * @param {Tare & {grossKg: number}} weighing
 * @returns {{tareKg: number, netKg: number}}
 */
export const computeWeights = (weighing) => {
  const tareKg = computeTareKg(weighing);
  return { tareKg, netKg: sumKg([weighing.grossKg, -tareKg]) };
};

/**
 * @param {number} netKg
 * @param {Tare} tare
 * @returns {number}
 */
export const computeGrossKg = (netKg, tare) => sumKg([netKg, computeTareKg(tare)]);

/**
 * @param {Tare & {grossKg: number}} weighing
 * @returns {'grossOutOfRange' | 'netNotPositive' | null} The code of the rule that it breaks.
 */
export const getWeighingErrorCode = (weighing) => {
  const isInRange = weighing.grossKg >= LIMITS.minGrossKg && weighing.grossKg <= LIMITS.maxGrossKg;
  if (!isInRange) return 'grossOutOfRange';
  return computeWeights(weighing).netKg > 0 ? null : 'netNotPositive';
};

/**
 * @param {{grossKg: number, tareKg: number, netKg: number, crates: number}[]} weighings
 * @returns {{grossKg: number, tareKg: number, netKg: number, crates: number}}
 */
export const sumWeighings = (weighings) => ({
  grossKg: sumKg(weighings.map(({ grossKg }) => grossKg)),
  tareKg: sumKg(weighings.map(({ tareKg }) => tareKg)),
  netKg: sumKg(weighings.map(({ netKg }) => netKg)),
  crates: weighings.reduce((sum, { crates }) => sum + crates, 0),
});

/**
 * Detects a probable dropped decimal point: a gross weight of at least five times the heaviest
 * other bin of the receipt.
 * @param {number} grossKg
 * @param {{grossKg: number}[]} otherWeighings
 * @returns {boolean}
 */
export const isGrossOutlier = (grossKg, otherWeighings) =>
  otherWeighings.length > 0 &&
  otherWeighings.every((other) => toGrams(grossKg) >= OUTLIER_FACTOR * toGrams(other.grossKg));
