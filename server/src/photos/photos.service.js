import { hash } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { normalizePhoto } from '../media/images.js';
import { MediaService } from '../media/media.service.js';
import { ReceiptWriterService } from '../receipts/receiptWriter.service.js';
import { Photo } from './photo.model.js';
import { getPhoto, getPhotoUrl } from './photos.store.js';

/** Stores scale photos by company and checksum, before or after their receipt arrives. */
@Injectable()
@Dependencies(TransactionsService, MediaService, ReceiptWriterService)
export class PhotosService {
  constructor(transactions, media, receiptWriter) {
    this.transactions = transactions;
    this.media = media;
    this.receiptWriter = receiptWriter;
  }

  /**
   * @param {{companyId: string}} caller
   * @param {Buffer} bytes
   * @returns {Promise<{checksum: string, photoUrl: string}>}
   */
  async uploadPhoto({ companyId }, bytes) {
    const checksum = hash('sha256', bytes);
    await this.media.savePhoto(companyId, checksum, await normalizePhoto(bytes));
    await this.transactions.write(companyId, async (context) => {
      const { transaction } = context;
      await Photo.bulkCreate([{ companyId, checksum }], { ignoreDuplicates: true, transaction });
      await this.receiptWriter.attachPhoto(context, checksum);
    });
    return { checksum, photoUrl: getPhotoUrl(checksum) };
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string} checksum
   * @returns {Promise<Buffer>}
   */
  async downloadPhoto({ companyId }, checksum) {
    const photo = await getPhoto({ companyId }, checksum);
    return this.media.loadPhoto(photo.companyId, photo.checksum);
  }
}
