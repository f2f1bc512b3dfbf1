import { sumKg, toGrams } from './weights.js';

export const DEFAULT_TOLERANCE_PCT = 3;

// A tolerance has at most three decimals, so scaling it by this factor gives an integer.
const TOLERANCE_SCALE = 1000;

/**
 * Compares by integer cross-multiplication, so a deviation equal to the tolerance is green.
 * @param {{expectedKg: number | null, actualKg: number, tolerancePct: number}} weights
 * @returns {'green' | 'amber' | 'red' | null} Null without an expected weight.
 */
export const getToleranceBand = ({ expectedKg, actualKg, tolerancePct }) => {
  if (expectedKg === null) return null;
  const deviation = Math.abs(toGrams(actualKg) - toGrams(expectedKg)) * 100 * TOLERANCE_SCALE;
  const limit = Math.round(tolerancePct * TOLERANCE_SCALE) * toGrams(expectedKg);
  if (deviation <= limit) return 'green';
  return deviation <= 2 * limit ? 'amber' : 'red';
};

/**
 * @typedef {object} Deviation
 * @property {'green' | 'amber' | 'red'} band
 * @property {number} kg Negative for a shortfall.
 * @property {number} pct Never negative. Rounded to one decimal, and upwards where the nearest
 *   value would lie within a limit that was exceeded.
 */

/**
 * @param {{expectedKg: number | null, actualKg: number, tolerancePct: number}} weights
 * @returns {Deviation | null} Null without an expected weight.
 */
export const getDeviation = (weights) => {
  if (weights.expectedKg === null) return null;
  const kg = sumKg([weights.actualKg, -weights.expectedKg]);
  const band = getToleranceBand(weights);
  const permille = (Math.abs(kg) / weights.expectedKg) * 1000;
  const nearestPct = Math.round(permille) / 10;
  const exceededPct = weights.tolerancePct * (band === 'red' ? 2 : 1);
  const contradictsBand = band !== 'green' && nearestPct <= exceededPct;
  return { band, kg, pct: contradictsBand ? Math.ceil(permille) / 10 : nearestPct };
};

/**
 * @param {import('./schemas/receipts.js').Receipt} receipt
 * @returns {Deviation | null} Null for a void receipt or one without an expected weight.
 */
export const getReceiptDeviation = ({ isVoid, expectedKg, netTotalKg, snapshot }) =>
  isVoid
    ? null
    : getDeviation({ expectedKg, actualKg: netTotalKg, tolerancePct: snapshot.tolerancePct });
