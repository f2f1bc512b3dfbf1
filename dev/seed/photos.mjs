import { randomUUID } from 'node:crypto';

import { generateScalePhoto } from '../../tools/reader/generateScalePhoto.mjs';

/**
 * Uploads one photo per distinct gross weight, and one without a display. The server keys photos
 * by checksum, so every bin of that weight shares it.
 * @param {import('../api/client.mjs').ApiClient} api
 * @param {import('./deliveries.mjs').Delivery[]} deliveries
 * @returns {Promise<Map<number | null, string>>} Checksums by the weight on the display.
 */
export const seedPhotos = async (api, deliveries) => {
  const weightsKg = new Set(deliveries.flatMap(({ bins }) => bins.map(({ grossKg }) => grossKg)));
  const entries = await Promise.all(
    [...weightsKg, null].map(async (weightKg, seed) => {
      const photo = await generateScalePhoto({ displayText: weightKg?.toFixed(1) ?? null, seed });
      const { checksum } = await api.uploadPhoto(randomUUID(), photo);
      return [weightKg, checksum];
    }),
  );
  return new Map(entries);
};
