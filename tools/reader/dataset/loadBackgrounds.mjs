import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { loadImage } from '@napi-rs/canvas';

/**
 * Loads every file of a directory as an image, in name order.
 * @param {string} directory
 * @returns {Promise<import('@napi-rs/canvas').Image[]>}
 */
export const loadBackgrounds = async (directory) => {
  const names = (await readdir(directory)).sort();
  if (names.length === 0) throw new Error(`No background images in directory=${directory}`);
  return Promise.all(names.map((name) => loadImage(path.join(directory, name))));
};
