import { randomUUID } from 'node:crypto';

import { hasPhoto } from '@kantari/core';
import { Dependencies, Injectable } from '@nestjs/common';

import { JobsService, QUEUES } from '../jobs/jobs.service.js';
import { getPhotoUrl } from '../photos/photos.store.js';
import { getCanonicalProducer } from '../producers/producers.store.js';
import { findReceiptsAwaitingPhoto, insertReceipt, updateReceipt } from './receipts.store.js';

/** @import { Receipt, Weighing } from '@kantari/core' */
/** @import { WriteContext } from '../database/transactions.service.js' */
/** @import { IssueState } from './receipts.store.js' */

/**
 * @param {Weighing} weighing
 * @returns {boolean} Whether its photo is stored and has not been read.
 */
export const needsReading = ({ photoUrl, readConfidence }) =>
  photoUrl !== null && readConfidence === null;

const isEmailDue = ({ emailState, weighings }) =>
  emailState === 'waiting_for_photos' &&
  weighings.filter(hasPhoto).every(({ photoUrl }) => photoUrl !== null);

const attachPhotos = (receipt, checksums) => ({
  ...receipt,
  weighings: receipt.weighings.map((weighing) =>
    checksums.includes(weighing.photoChecksum)
      ? { ...weighing, photoUrl: getPhotoUrl(weighing.photoChecksum), isPhotoLost: false }
      : weighing,
  ),
});

/** Saves receipts, and enqueues in the same transaction the jobs that the change makes due. */
@Injectable()
@Dependencies(JobsService)
export class ReceiptWriterService {
  constructor(jobs) {
    this.jobs = jobs;
  }

  /**
   * @param {WriteContext} context
   * @param {Receipt & {inputHash: string}} newReceipt
   * @param {Pick<IssueState, 'producer' | 'storedChecksums'>} issueState
   * @returns {Promise<Receipt>}
   */
  async saveNewReceipt(context, newReceipt, { producer, storedChecksums }) {
    const receipt = attachPhotos(newReceipt, storedChecksums);
    await this.#enqueueReading(context, receipt);
    if (!isEmailDue(receipt)) return insertReceipt(context, receipt);
    const emailFields = await this.#enqueueEmail(context, receipt, producer);
    return insertReceipt(context, { ...receipt, ...emailFields });
  }

  /**
   * @param {WriteContext} context
   * @param {Receipt} stored
   * @param {Receipt} receipt Shares each unchanged weighing with `stored`.
   * @returns {Promise<Receipt>}
   */
  async saveChanges(context, stored, receipt) {
    if (!isEmailDue(receipt)) return updateReceipt(context, stored, receipt);
    const producer = await getCanonicalProducer(context, receipt.producerId);
    const emailFields = await this.#enqueueEmail(context, receipt, producer);
    return updateReceipt(context, stored, { ...receipt, ...emailFields });
  }

  /**
   * @param {WriteContext} context
   * @param {string} checksum Of a photo that has just been stored.
   * @returns {Promise<void>}
   */
  async attachPhoto(context, checksum) {
    for (const stored of await findReceiptsAwaitingPhoto(context, checksum)) {
      const receipt = await this.saveChanges(context, stored, attachPhotos(stored, [checksum]));
      await this.#enqueueReading(context, receipt);
    }
  }

  async #enqueueEmail(context, receipt, producer) {
    if (producer.email === null) return { emailState: 'no_address' };
    const emailId = randomUUID();
    const data = { companyId: context.companyId, receiptId: receipt.id, emailId };
    await this.jobs.enqueue(context, QUEUES.receiptEmail, data);
    return { emailState: 'queued', emailId };
  }

  async #enqueueReading(context, receipt) {
    if (!receipt.weighings.some(needsReading)) return;
    const data = { companyId: context.companyId, receiptId: receipt.id };
    await this.jobs.enqueue(context, QUEUES.lateReading, data);
  }
}
