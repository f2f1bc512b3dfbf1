import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FONT_FILE_NAMES, renderReceiptPdf } from '../../src/pdf/index.js';
import { readPdfPages } from './readPdfPages.js';

const readFont = (fileName) => readFileSync(path.join(__dirname, '../../fonts', fileName));

export const FONTS = {
  regular: readFont(FONT_FILE_NAMES.regular),
  bold: readFont(FONT_FILE_NAMES.bold),
};

/**
 * @param {import('../../src/schemas/receipts.js').Receipt} receipt
 * @param {Record<string, Uint8Array>} [photos] By checksum.
 * @returns {Promise<import('./readPdfPages.js').PdfPage[]>}
 */
export const renderPages = async (receipt, photos = {}) => {
  const input = { receipt, photos: new Map(Object.entries(photos)), fonts: FONTS };
  const { bytes } = await renderReceiptPdf(input);
  return readPdfPages(bytes);
};
