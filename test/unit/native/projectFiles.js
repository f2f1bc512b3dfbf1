import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/**
 * Reads a text file.
 * @param {string} filePath Absolute, or relative to the repository root.
 * @returns {string}
 */
export const readProjectFile = (filePath) =>
  readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
