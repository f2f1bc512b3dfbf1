// The model holds what the operators entered and which outcome they saw. It reads no state of the
// app and uses none of its rules. Weights are integer grams.

/** @import { Outcome, SimulatedPhone } from './phone' */

/** @typedef {{netGrams: number, crates: number, crateGrams: number, containerGrams: number}} Weights */
/** @typedef {Weights & {photoChecksum: string | null}} ModelBin */
/** @typedef {{id: string, vat: string, crateGrams: number, containerGrams: number, bins: ModelBin[]}} ModelDraft */

/**
 * @typedef {object} ModelCorrection
 * @property {SimulatedPhone} phone
 * @property {Outcome} outcome
 * @property {string} reason Unique, so that it identifies the entry in the log.
 * @property {number} [binIndex] Absent from a void.
 * @property {Weights} [weights]
 */

/** @typedef {ModelDraft & {issuedAt: string, corrections: ModelCorrection[]}} ModelReceipt */

/**
 * @typedef {object} ProducerChange
 * @property {SimulatedPhone} phone
 * @property {Outcome} outcome
 * @property {string} vat
 * @property {'isListed' | 'address' | 'email'} field Adding and deleting change `isListed`.
 * @property {boolean | string} value
 */

/**
 * @typedef {object} Model
 * @property {Map<SimulatedPhone, ModelDraft>} drafts
 * @property {ModelReceipt[]} receipts Those shown as issued.
 * @property {ProducerChange[]} producerChanges
 */

/** @returns {Model} */
export const createModel = () => ({ drafts: new Map(), receipts: [], producerChanges: [] });

/**
 * @param {Weights} weights
 * @returns {{grossKg: number, netKg: number, crates: number, crateWeightKg: number, containerTareKg: number}}
 */
export const convertToKg = ({ netGrams, crates, crateGrams, containerGrams }) => ({
  grossKg: (netGrams + crates * crateGrams + containerGrams) / 1000,
  netKg: netGrams / 1000,
  crates,
  crateWeightKg: crateGrams / 1000,
  containerTareKg: containerGrams / 1000,
});

const sumNetGrams = (bins) => bins.reduce((sum, { netGrams }) => sum + netGrams, 0);

/**
 * @param {ModelBin[]} issuedBins
 * @param {ModelCorrection[]} corrections In the order in which the server applied them.
 * @returns {{bins: ModelBin[], isVoid: boolean, netGrams: number, log: {oldKg: number, newKg: number}[]}}
 */
export const applyCorrections = (issuedBins, corrections) => {
  const bins = [...issuedBins];
  const log = [];
  let isVoid = false;
  for (const { binIndex, weights } of corrections) {
    if (weights) {
      log.push({ oldKg: bins[binIndex].netGrams / 1000, newKg: weights.netGrams / 1000 });
      bins[binIndex] = { ...bins[binIndex], ...weights };
    } else {
      log.push({ oldKg: isVoid ? 0 : sumNetGrams(bins) / 1000, newKg: 0 });
      isVoid = true;
    }
  }
  return { bins, isVoid, netGrams: isVoid ? 0 : sumNetGrams(bins), log };
};

/**
 * The phones' changes of one field can arrive in any interleaving, so each phone's last one can win.
 * @param {ProducerChange[]} changes
 * @returns {(boolean | string)[]} Empty unless one of the changes is certain to be stored.
 */
export const listPossibleValues = (changes) => {
  if (!changes.some(({ outcome }) => outcome === 'succeeded')) return [];
  const isSuperseded = ({ phone }, index) =>
    changes.slice(index + 1).some((next) => next.phone === phone && next.outcome === 'succeeded');
  return changes
    .filter((change, index) => change.outcome !== 'failed' && !isSuperseded(change, index))
    .map(({ value }) => value);
};
