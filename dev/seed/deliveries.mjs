import { createRandom } from '../../tools/reader/scene/random.mjs';

// `catalogueIndex` is the product's index in a new company's catalogue. Every gross weight
// needs one generated photo, so the receipts draw from short lists.
const OLIVES = {
  catalogueIndex: 0,
  grossWeightsKg: [352.5, 388, 407.5, 431, 446.5, 463, 478.5, 498, 512.5, 520, 537.5, 561],
  fullCrateKg: 24,
  containerTareKg: 22,
};
const OLIVE_OIL = {
  catalogueIndex: 1,
  grossWeightsKg: [102.5, 136, 170.5, 204],
  fullCrateKg: 17,
  containerTareKg: 0,
};
const KIWIS = {
  catalogueIndex: 4,
  grossWeightsKg: [287.5, 304, 318.5, 336, 352.5, 371, 388, 407.5],
  fullCrateKg: 20,
  containerTareKg: 22,
};
const APPLES = {
  catalogueIndex: 5,
  grossWeightsKg: [204, 287.5, 304, 318.5, 336],
  fullCrateKg: 21,
  containerTareKg: 0,
};

// A load appears as often as it is delivered.
const LOADS = [...Array(6).fill(OLIVES), ...Array(3).fill(KIWIS), OLIVE_OIL, APPLES];

/**
 * What is unusual about a delivery, by its index counted from the latest one.
 * @type {Record<number, Partial<Delivery>>}
 */
const IRREGULARITIES = {
  1: { deviationPct: 5 },
  3: { deviationPct: -11.8, noteKey: 'restTomorrow' },
  5: { followUp: 'correct' },
  8: { reading: 'replaced' },
  10: { producerKind: 'withoutEmail' },
  13: { followUp: 'void' },
  16: { reading: 'noPhoto' },
  24: { reading: 'refused' },
  27: { author: 'disabledOperator' },
  34: { deviationPct: -4.4, followUp: 'review' },
  41: { noteKey: 'wetCrates' },
  62: { deviationPct: 8.1, followUp: 'review' },
  131: { producerKind: 'archived' },
  144: { producerKind: 'archived' },
};

/**
 * @typedef {object} Delivery
 * @property {number} index
 * @property {number} issuedAtMs
 * @property {number} catalogueIndex
 * @property {{grossKg: number, crates: number, containerTareKg: number}[]} bins
 * @property {number | null} deviationPct Of the actual from the expected weight, if there is one.
 * @property {'operator' | 'admin' | 'disabledOperator'} author
 * @property {'withoutEmail' | 'archived'} [producerKind]
 * @property {'replaced' | 'refused' | 'noPhoto'} [reading] What happened at the first bin.
 * @property {'correct' | 'void' | 'review'} [followUp]
 * @property {string} [noteKey]
 */

/**
 * @param {number[]} issueTimes Ascending.
 * @returns {Delivery[]}
 */
export const planDeliveries = (issueTimes) =>
  issueTimes.map((issuedAtMs, index) => {
    const random = createRandom(`delivery ${index}`);
    const { catalogueIndex, grossWeightsKg, fullCrateKg, containerTareKg } = random.pick(LOADS);
    const binWeightsKg = new Set(
      Array.from({ length: random.integer(2, 6) }, () => random.pick(grossWeightsKg)),
    );
    return {
      index,
      issuedAtMs,
      catalogueIndex,
      bins: [...binWeightsKg].map((grossKg) => ({
        grossKg,
        crates: Math.round((grossKg - containerTareKg) / fullCrateKg),
        containerTareKg,
      })),
      deviationPct: random.chance(0.6) ? random.uniform(-1, 1) : null,
      author: random.chance(0.8) ? 'operator' : 'admin',
      ...IRREGULARITIES[issueTimes.length - 1 - index],
    };
  });
