/** @typedef {number[]} Color Red, green and blue from 0 to 255. */

export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];

/**
 * @param {Color} color
 * @param {number} [alpha]
 * @returns {string}
 */
export const formatColor = (color, alpha = 1) =>
  `rgba(${color.map((value) => Math.max(0, Math.min(255, Math.round(value)))).join()},${alpha.toFixed(3)})`;

/**
 * @param {Color} from
 * @param {Color} to
 * @param {number} ratio 0 gives `from` and 1 gives `to`.
 * @returns {Color}
 */
export const mixColors = (from, to, ratio) =>
  from.map((value, channel) => value + (to[channel] - value) * ratio);

/**
 * Picks a surface colour: usually near grey, sometimes saturated.
 * @param {import('./random.mjs').Random} random
 * @returns {Color}
 */
export const pickColor = (random) => {
  const level = random.uniform(5, 245);
  const hue = BLACK.map(() => random.uniform(0, 255));
  return mixColors([level, level, level], hue, random.uniform(0, random.chance(0.35) ? 1 : 0.15));
};
