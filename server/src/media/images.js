import { LIMITS } from '@kantari/core';
import sharp from 'sharp';

import { ApiError } from '../http/apiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const STORED_QUALITY = 90;
const SHRUNK_QUALITY = 70;
const MAX_SHRUNK_EDGE_PX = 1280;
const SHRINK_FACTOR = 0.75;

const createInvalidPhotoError = () =>
  new ApiError(422, 'invalid_photo', 'photo is not a complete JPEG, PNG or WebP image');

/**
 * Decodes an upload completely and encodes it again, upright and without metadata such as location.
 * @param {Buffer} bytes
 * @returns {Promise<Buffer>} A JPEG.
 */
export const normalizePhoto = async (bytes) => {
  try {
    // Reads only the header, so the size is known before any pixel is decoded.
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw createInvalidPhotoError();
    if (width * height > LIMITS.maxPhotoPixels) {
      const limit = `${LIMITS.maxPhotoPixels / 1_000_000} megapixels`;
      throw new ApiError(413, 'photo_too_large', `photo of ${width}x${height} exceeds ${limit}`);
    }
    // Some phone cameras write JPEGs that decode with warnings.
    return await sharp(bytes, { failOn: 'error', autoOrient: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: STORED_QUALITY })
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidPhotoError();
  }
};

/**
 * @param {Buffer} jpeg
 * @param {number} maxBytes
 * @returns {Promise<Buffer>} The JPEG itself if it fits, or else a downscaled copy that does.
 */
export const shrinkJpeg = async (jpeg, maxBytes) => {
  let result = jpeg;
  let edgePx = MAX_SHRUNK_EDGE_PX;
  while (result.length > maxBytes) {
    result = await sharp(jpeg)
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: SHRUNK_QUALITY })
      .toBuffer();
    edgePx = Math.floor(edgePx * SHRINK_FACTOR);
  }
  return result;
};
