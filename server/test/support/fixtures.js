import { createHash, hash, randomBytes, randomInt, randomUUID } from 'node:crypto';

import { getVatErrorCode } from '@kantari/core';
import sharp from 'sharp';

export {
  buildCompany,
  buildCorrectionInput,
  buildProducerFields,
  buildProduct,
  buildReceipt,
  buildReceiptInput,
  buildVoidInput,
  correctReceipt,
  voidReceipt,
} from '@kantari/core/test/builders';

/** @returns {string} */
export const createEmailAddress = () => `${randomUUID()}@example.com`;

/** @returns {string} */
export const createPassword = () => randomBytes(12).toString('hex');

/**
 * @param {number} [serial] The first eight digits, random by default.
 * @returns {string} A VAT number with a correct check digit.
 */
export const createVat = (serial = randomInt(10_000_000, 100_000_000)) =>
  [...'0123456789']
    .map((checkDigit) => `${String(serial).padStart(8, '0')}${checkDigit}`)
    .find((vat) => getVatErrorCode(vat) === null);

/**
 * @param {string} text The output of a command, or the text of an email.
 * @returns {string}
 */
export const extractOneTimeCode = (text) => /: ([A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4})$/m.exec(text)[1];

/** @typedef {{width?: number, height?: number, seed?: string}} NoiseOptions */

/**
 * @param {NoiseOptions} [options] Without a `seed`, each image has its own checksum.
 * @returns {import('sharp').Sharp}
 */
export const createNoiseImage = ({ width = 64, height = 48, seed = randomUUID() } = {}) => {
  const pixels = createHash('shake256', { outputLength: width * height * 3 })
    .update(seed)
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
};

/**
 * @param {NoiseOptions} [options]
 * @returns {Promise<{bytes: Buffer, checksum: string}>} A JPEG that shows no display.
 */
export const createPhoto = async (options) => {
  const bytes = await createNoiseImage(options).jpeg().toBuffer();
  return { bytes, checksum: hash('sha256', bytes) };
};

/**
 * @template Result
 * @param {number} count
 * @param {(index: number) => Promise<Result>} task
 * @returns {Promise<Result[]>}
 */
export const runConcurrently = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

/**
 * @param {number} rowCount
 * @returns {Buffer} An import file of distinct producers.
 */
export const createProducerCsv = (rowCount) => {
  const vats = new Set();
  while (vats.size < rowCount) vats.add(createVat());
  const rows = [...vats].map((vat) => `Producer ${vat},${vat},special`);
  return Buffer.from(['Name,VAT number,VAT status', ...rows].join('\n'));
};
