/** @typedef {import('./modelFormat.js').Region} Region */

/**
 * Converts an offset from a region's centre, in the region's axes, to image coordinates.
 * @param {Region} region
 * @param {number} along
 * @param {number} across
 * @returns {{ x: number, y: number }}
 */
export const toImagePoint = ({ x, y, angle }, along, across) => ({
  x: x + along * Math.cos(angle) - across * Math.sin(angle),
  y: y + along * Math.sin(angle) + across * Math.cos(angle),
});

/**
 * The inverse of toImagePoint.
 * @param {Region} region
 * @param {{ x: number, y: number }} point
 * @returns {{ along: number, across: number }}
 */
export const toRegionOffset = ({ x, y, angle }, point) => ({
  along: (point.x - x) * Math.cos(angle) + (point.y - y) * Math.sin(angle),
  across: (point.y - y) * Math.cos(angle) - (point.x - x) * Math.sin(angle),
});

/**
 * @param {Region} region
 * @param {{ x: number, y: number }} point
 * @returns {boolean}
 */
export const containsPoint = (region, point) => {
  const { along, across } = toRegionOffset(region, point);
  return Math.abs(along) <= region.width / 2 && Math.abs(across) <= region.height / 2;
};

/**
 * Converts a region to an image that is `scale` times as large.
 * @param {Region} region
 * @param {number} scale
 * @returns {Region}
 */
export const scaleRegion = (region, scale) => ({
  ...region,
  x: region.x * scale,
  y: region.y * scale,
  width: region.width * scale,
  height: region.height * scale,
});
