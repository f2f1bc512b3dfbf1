import { readFile } from 'node:fs/promises';

import { FONT_FILE_NAMES, renderReceiptPdf } from '@kantari/core/pdf';
import { buildReceipt, correctReceipt, voidReceipt } from '@kantari/core/test/builders';

import { TEXTS } from '../../../dev/seed/texts.mjs';
import { generateScalePhoto } from '../../reader/generateScalePhoto.mjs';
import { LONG_NAME, LONG_NOTE, LONG_PRODUCT_NAME } from '../syncPages.mjs';

// Each text is also the key of its photo.
const DISPLAY_TEXTS = ['520.0', '498.5', '431.0', '356.5'];
const RENDER_SCALE = 1.4;

const readPackageFile = (specifier, encoding) =>
  readFile(new URL(import.meta.resolve(specifier)), encoding);

const buildReceipts = ({ snapshot }) => {
  const { correctionReason, voidReason } = TEXTS[snapshot.company.language];
  const buildWithBins = (binCount, overrides) => {
    const weighings = Array.from({ length: binCount }, (_, index) => {
      const displayText = DISPLAY_TEXTS[index % DISPLAY_TEXTS.length];
      return { grossKg: Number(displayText), photoChecksum: index === 5 ? null : displayText };
    });
    return buildReceipt({ snapshot, weighings, ...overrides });
  };

  return {
    '1-bin': buildWithBins(1),
    '12-bins': buildWithBins(12, { expectedKg: 5000 }),
    '60-bins': buildWithBins(60),
    revised: correctReceipt(buildWithBins(3, { expectedKg: 1400 }), { reason: correctionReason }),
    void: voidReceipt(buildWithBins(3), { reason: voidReason }),
    'provisional-long-names': buildWithBins(3, {
      number: null,
      note: LONG_NOTE,
      snapshot: {
        company: { ...snapshot.company, name: LONG_NAME },
        producer: { name: LONG_NAME },
        product: { name: LONG_PRODUCT_NAME },
        size: snapshot.size,
      },
    }),
  };
};

// Runs in the page.
const loadPdfJs = (source) =>
  import(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));

// Runs in the page, and returns each page as a PNG file in base64.
const drawPages = async (pdfJs, { bytes, scale }) => {
  const pdf = await pdfJs.getDocument({ data: bytes }).promise;
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    await page.render({ canvas, viewport }).promise;
    images.push(canvas.toDataURL().split(',')[1]);
  }
  return images;
};

/**
 * Captures every page of the sample receipts, drawn by PDF.js in Chromium.
 * @param {import('../captureArea.mjs').Session} session
 * @returns {Promise<void>}
 */
export const capturePdfs = async ({ browser, receipts, savePicture }) => {
  const fonts = {
    regular: await readPackageFile(`@kantari/core/fonts/${FONT_FILE_NAMES.regular}`),
    bold: await readPackageFile(`@kantari/core/fonts/${FONT_FILE_NAMES.bold}`),
  };
  const photos = new Map();
  for (const [seed, displayText] of DISPLAY_TEXTS.entries()) {
    photos.set(displayText, await generateScalePhoto({ displayText, seed }));
  }
  const page = await browser.newPage();
  const pdfJs = await page.evaluateHandle(loadPdfJs, await readPackageFile('unpdf/pdfjs', 'utf8'));

  for (const [stateName, receipt] of Object.entries(buildReceipts(receipts[0]))) {
    const { bytes } = await renderReceiptPdf({ receipt, photos, fonts });
    const images = await pdfJs.evaluate(drawPages, { bytes, scale: RENDER_SCALE });
    for (const [index, image] of images.entries()) {
      const content = Buffer.from(image, 'base64');
      await savePicture({ stateName, variant: `page-${index + 1}`, content });
    }
  }
  await page.close();
};
