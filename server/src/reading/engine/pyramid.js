import sharp from 'sharp';

import { scaleRegion } from './geometry.js';
import { sampleRegion } from './sampleRegion.js';

/** @typedef {import('./sampleRegion.js').RgbImage[]} Pyramid One photo at decreasing sizes. */

const MAX_PHOTO_SIDE = 2048;
// The longer side of each level that the detector scans. It covers two octaves of digit heights,
// so most rows appear on two levels.
export const SCAN_SIDES = [768, 384, 192, 96, 48];

// No photo is decoded twice, so the operation cache would only retain large buffers.
sharp.cache(false);

const resizeImage = async (pipeline, side) => {
  const { data, info } = await pipeline
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

/**
 * Decodes a photo. Every region in the engine is in the pixels of the first level.
 * @param {Uint8Array} photo
 * @param {number} maxPixelCount
 * @returns {Promise<Pyramid>}
 */
export const decodePyramid = async (photo, maxPixelCount) => {
  const decoder = sharp(photo, { autoOrient: true, limitInputPixels: maxPixelCount });
  const base = await resizeImage(decoder.removeAlpha().toColourspace('srgb'), MAX_PHOTO_SIDE);
  const { data, width, height } = base;
  const levels = await Promise.all(
    SCAN_SIDES.filter((side) => side < Math.max(width, height)).map((side) =>
      resizeImage(sharp(data, { raw: { width, height, channels: 3 } }), side),
    ),
  );
  return [base, ...levels];
};

/**
 * Resamples a region from the smallest level that has enough detail for `size`.
 * @param {Pyramid} pyramid
 * @param {import('./modelFormat.js').Region} region
 * @param {{ width: number, height: number }} size
 * @returns {Uint8Array}
 */
export const samplePyramid = (pyramid, region, size) => {
  const minScale = 1.4 * Math.max(size.width / region.width, size.height / region.height);
  const level = pyramid.findLast(({ width }) => width / pyramid[0].width >= minScale) ?? pyramid[0];
  return sampleRegion(level, scaleRegion(region, level.width / pyramid[0].width), size);
};
