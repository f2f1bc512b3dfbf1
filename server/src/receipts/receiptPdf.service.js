import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { getReceiptNumber } from '@kantari/core';
import { Dependencies, Injectable } from '@nestjs/common';
import PQueue from 'p-queue';

import { TransactionsService } from '../database/transactions.service.js';
import { shrinkJpeg } from '../media/images.js';
import { MediaService } from '../media/media.service.js';
import { getReceipt } from './receipts.store.js';

// Leaves room for the text and the fonts in an attachment of 15 MB.
const MAX_TOTAL_PHOTO_BYTES = 13_000_000;
const MAX_PHOTO_BYTES = 500_000;

const THREAD_URL = new URL('./pdfThread.js', import.meta.url);

/** Renders a receipt's PDF on demand, so it always shows the latest revision. */
@Injectable()
@Dependencies(TransactionsService, MediaService)
export class ReceiptPdfService {
  threadQueue = new PQueue({ concurrency: 1 });

  thread = null;

  constructor(transactions, media) {
    this.transactions = transactions;
    this.media = media;
  }

  async onApplicationShutdown() {
    await this.thread?.terminate();
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string} receiptId
   * @returns {Promise<{fileName: string, content: Buffer}>}
   */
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
    const bytes = await this.threadQueue.add(() => this.renderOnThread({ receipt, photos }));
    return { fileName: `${getReceiptNumber(receipt)}.pdf`, content: Buffer.from(bytes) };
  }

  /**
   * @param {{receipt: import('@kantari/core').Receipt, photos: Map<string, Buffer>}} input
   * @returns {Promise<Uint8Array>}
   */
  async renderOnThread(input) {
    this.thread ??= new Worker(THREAD_URL);
    this.thread.postMessage(input);
    try {
      const [bytes] = await once(this.thread, 'message');
      return bytes;
    } catch (error) {
      // An error ends the thread, so the next PDF starts a new one.
      this.thread = null;
      throw error;
    }
  }
}
