// Renders PDFs on a worker thread. On the main thread, a backlog of email would delay each request.
import { readFile } from 'node:fs/promises';
import { parentPort } from 'node:worker_threads';

import { FONT_FILE_NAMES, renderReceiptPdf } from '@kantari/core/pdf';

const readFont = (fileName) =>
  readFile(new URL(import.meta.resolve(`@kantari/core/fonts/${fileName}`)));

const fonts = {
  regular: await readFont(FONT_FILE_NAMES.regular),
  bold: await readFont(FONT_FILE_NAMES.bold),
};

parentPort.on('message', async ({ receipt, photos }) => {
  const { bytes } = await renderReceiptPdf({ receipt, photos, fonts });
  parentPort.postMessage(bytes, [bytes.buffer]);
});
