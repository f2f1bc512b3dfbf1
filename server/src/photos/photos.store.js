import { createNotFoundError } from '../http/apiError.js';
import { Photo } from './photo.model.js';

/**
 * @param {string} checksum
 * @returns {string} The path from which a stored photo is downloaded.
 */
export const getPhotoUrl = (checksum) => `/photos/${checksum}`;

/**
 * @param {import('../database/transactions.service.js').ReadContext} context
 * @param {string} checksum
 * @returns {Promise<Photo>} Rejects with a 404 unless the company has uploaded the photo.
 */
export const getPhoto = async ({ companyId, transaction }, checksum) => {
  const photo = await Photo.findOne({ where: { companyId, checksum }, transaction });
  if (!photo) throw createNotFoundError('Photo', checksum);
  return photo;
};
