import { hash, randomBytes, randomInt, randomUUID } from 'node:crypto';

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

/** @returns {string} A random VAT number with a correct check digit. */
export const createVat = () => {
  const body = randomInt(10_000_000, 100_000_000);
  return [...'0123456789'].map((digit) => `${body}${digit}`).find((vat) => !getVatErrorCode(vat));
};

/**
 * @param {string} text The output of a command, or the text of an email.
 * @returns {string}
 */
export const extractOneTimeCode = (text) => /: ([A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4})$/m.exec(text)[1];

/**
 * @param {{width?: number, height?: number}} [size]
 * @returns {import('sharp').Sharp} Random pixels, so each image has its own checksum.
 */
export const createNoiseImage = ({ width = 64, height = 48 } = {}) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

/**
 * @param {{width?: number, height?: number}} [size]
 * @returns {Promise<{bytes: Buffer, checksum: string}>} A JPEG that shows no display.
 */
export const createPhoto = async (size) => {
  const bytes = await createNoiseImage(size).jpeg().toBuffer();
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
