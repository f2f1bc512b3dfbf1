import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/**
 * @typedef {object} Random
 * @property {(min?: number, max?: number) => number} uniform
 * @property {(min: number, max: number) => number} integer Includes both bounds.
 * @property {(min: number, max: number) => number} logUniform
 * @property {(deviation: number) => number} normal Has a mean of 0.
 * @property {(probability: number) => boolean} chance
 * @property {<T>(items: ArrayLike<T>) => T} pick
 */

/**
 * Creates a Park-Miller generator. The seed is hashed so that neighbouring seeds are unrelated.
 * @param {number | string} seed
 * @returns {Random}
 */
export const createRandom = (seed) => {
  let state =
    (createHash('sha256').update(String(seed)).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  const uniform = (min = 0, max = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  const integer = (min, max) => Math.floor(uniform(min, max + 1));
  return {
    uniform,
    integer,
    logUniform: (min, max) => Math.exp(uniform(Math.log(min), Math.log(max))),
    normal: (deviation) =>
      deviation * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(uniform(0, 2 * Math.PI)),
    chance: (probability) => uniform() < probability,
    pick: (items) => items[integer(0, items.length - 1)],
  };
};
