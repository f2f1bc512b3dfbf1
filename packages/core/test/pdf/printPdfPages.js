// Prints the pages of the PDF on stdin as JSON. It is a program because Jest cannot load unpdf.
import { buffer } from 'node:stream/consumers';

import { PDFDocument } from 'pdf-lib';
import { getDocumentProxy } from 'unpdf';

const bytes = new Uint8Array(await buffer(process.stdin));

// PDF.js cannot list a page's drawing operators on Node 20. Each drawn image is one resource.
const imageCounts = (await PDFDocument.load(bytes))
  .getPages()
  .map((page) => page.node.normalizedEntries().XObject.keys().length);

const pdfDocument = await getDocumentProxy(bytes, { verbosity: 0 });

const readPage = async (pageNumber) => {
  const page = await pdfDocument.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const textRuns = items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str, width, height, transform: [, , , , left, bottom] }) => ({
      text: str,
      left,
      right: left + width,
      bottom,
      top: bottom + height,
    }));
  return {
    size: page.view.slice(2),
    text: textRuns.map(({ text }) => text).join(' '),
    textRuns,
    imageCount: imageCounts[pageNumber - 1],
  };
};

const pageNumbers = Array.from({ length: pdfDocument.numPages }, (_, index) => index + 1);
process.stdout.write(JSON.stringify(await Promise.all(pageNumbers.map(readPage))));
