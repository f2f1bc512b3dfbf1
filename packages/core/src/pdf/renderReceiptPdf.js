import { PDFDocument } from 'pdf-lib';

import { hasPhoto } from '../attention.js';
import { getReceiptNumber } from '../receiptNumber.js';
import { createContext } from './context.js';
import { drawPages } from './pagination.js';
import { createBinSection } from './sections/bins.js';
import { createCorrectionSection, createVoidSection } from './sections/corrections.js';
import { createDeliverySection, createPartySection } from './sections/details.js';
import { createPageFooter, createPageHeader } from './sections/pageFrame.js';
import { createPhotoSection } from './sections/photos.js';
import { createTotalSection } from './sections/total.js';
import { createTextFactory } from './typography.js';

const embedPhotos = async (pdfDocument, weighings, photos) => {
  const checksums = new Set(weighings.filter(hasPhoto).map(({ photoChecksum }) => photoChecksum));
  const images = new Map();
  for (const checksum of checksums) {
    if (photos.has(checksum)) {
      // pdf-lib reads the underlying buffer from offset 0, so a view must be copied.
      const jpegBytes = new Uint8Array(photos.get(checksum));
      // A damaged file must not block the receipt; its bin is marked as for an absent file.
      images.set(checksum, await pdfDocument.embedJpg(jpegBytes).catch(() => undefined));
    }
  }
  return images;
};

const setMetadata = (pdfDocument, { receipt, wording }) => {
  const { company } = receipt.snapshot;
  pdfDocument.setTitle(`${wording.title} ${getReceiptNumber(receipt)}`);
  pdfDocument.setAuthor(company.name);
  pdfDocument.setCreator('Kantari');
  pdfDocument.setLanguage(company.language);
  pdfDocument.setCreationDate(new Date(receipt.issuedAt));
};

/**
 * Renders a receipt on A4, in the language and time zone of its snapshot.
 * @param {object} input
 * @param {import('../schemas/receipts.js').Receipt} input.receipt
 * @param {Map<string, Uint8Array>} input.photos Upright JPEG files by checksum; EXIF orientation
 *   is ignored. A bin whose photo is absent from the map is marked.
 * @param {{regular: Uint8Array, bold: Uint8Array}} input.fonts The files in `FONT_FILE_NAMES`.
 * @returns {Promise<{bytes: Uint8Array, pageCount: number}>}
 */
export const renderReceiptPdf = async ({ receipt, photos, fonts }) => {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const context = createContext(receipt, await createTextFactory(pdfDocument, fonts));
  const images = await embedPhotos(pdfDocument, receipt.weighings, photos);

  setMetadata(pdfDocument, context);
  drawPages(pdfDocument, {
    createHeader: (pageNumber) => createPageHeader(context, pageNumber),
    createFooter: (pageNumber, pageCount) => createPageFooter(context, pageNumber, pageCount),
    sections: [
      createVoidSection(context),
      createPartySection(context),
      createDeliverySection(context),
      createTotalSection(context),
      createBinSection(context),
      createCorrectionSection(context),
      createPhotoSection(context, images),
    ],
  });

  return { bytes: await pdfDocument.save(), pageCount: pdfDocument.getPageCount() };
};
