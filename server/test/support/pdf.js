import { extractText } from 'unpdf';

/**
 * @param {Buffer} pdf
 * @returns {Promise<string>}
 */
export const extractPdfText = async (pdf) =>
  (await extractText(new Uint8Array(pdf), { mergePages: true })).text;

/**
 * @param {Buffer} pdf
 * @returns {number} The number of embedded JPEG images.
 */
export const countPdfPhotos = (pdf) => pdf.toString('latin1').split('/DCTDecode').length - 1;
