import { getAttentionReasons } from '@kantari/core';

/** The attention reasons that a single bin causes. */
export const WEIGHING_REASONS = [
  'reading_disagrees',
  'reading_replaced',
  'reading_refused',
  'no_photo',
];

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @param {import('@kantari/core').Weighing} weighing
 * @returns {string[]} The receipt's unreviewed reasons that apply to this bin.
 */
export const getWeighingReasons = (receipt, weighing) =>
  getAttentionReasons({ ...receipt, weighings: [weighing] }).filter((reason) =>
    WEIGHING_REASONS.includes(reason),
  );
