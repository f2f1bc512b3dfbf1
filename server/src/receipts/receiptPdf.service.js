import { readFile } from 'node:fs/promises';

import { getReceiptNumber } from '@kantari/core';
import { FONT_FILE_NAMES, renderReceiptPdf } from '@kantari/core/pdf';
import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { shrinkJpeg } from '../media/images.js';
import { MediaService } from '../media/media.service.js';
import { getReceipt } from './receipts.store.js';

// Leaves room for the text and the fonts in an attachment of 15 MB.
const MAX_TOTAL_PHOTO_BYTES = 13_000_000;
const MAX_PHOTO_BYTES = 500_000;

const readFont = (fileName) =>
  readFile(new URL(import.meta.resolve(`@kantari/core/fonts/${fileName}`)));

/** Renders a receipt's PDF on demand, so it always shows the latest revision. */
@Injectable()
@Dependencies(TransactionsService, MediaService)
export class ReceiptPdfService {
  constructor(transactions, media) {
    this.transactions = transactions;
    this.media = media;
  }

  async onModuleInit() {
    this.fonts = {
      regular: await readFont(FONT_FILE_NAMES.regular),
      bold: await readFont(FONT_FILE_NAMES.bold),
    };
  }

  async getPdf({ companyId }, receiptId) {
    const receipt = await this.transactions.read(companyId, (context) =>
      getReceipt(context, receiptId),
    );
    return this.renderPdf(companyId, receipt);
  }

  /**
   * @param {string} companyId
   * @param {import('@kantari/core').Receipt} receipt
   * @returns {Promise<{fileName: string, content: Buffer}>}
   */
  async renderPdf(companyId, receipt) {
    const checksums = new Set(
      receipt.weighings
        .filter(({ photoUrl }) => photoUrl)
        .map(({ photoChecksum }) => photoChecksum),
    );
    const maxBytes = Math.min(MAX_PHOTO_BYTES, MAX_TOTAL_PHOTO_BYTES / checksums.size);
    const photos = new Map();
    for (const checksum of checksums) {
      const jpeg = await this.media.loadPhoto(companyId, checksum);
      photos.set(checksum, await shrinkJpeg(jpeg, maxBytes));
    }
    const { bytes } = await renderReceiptPdf({ receipt, photos, fonts: this.fonts });
    return { fileName: `${getReceiptNumber(receipt)}.pdf`, content: Buffer.from(bytes) };
  }
}
