import { hash } from 'node:crypto';

import {
  applyCorrection,
  applyLostPhoto,
  applyReview,
  applyShare,
  createReceipt,
} from '@kantari/core';
import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { createIdConflictError, createNotFoundError } from '../http/apiError.js';
import { restoreProducer } from '../producers/producers.store.js';
import { getUser } from '../users/users.store.js';
import { Correction } from './correction.model.js';
import { getIssueState, getReceipt } from './receipts.store.js';
import { ReceiptWriterService } from './receiptWriter.service.js';
import { Resend } from './resend.model.js';

/** @import { CorrectionInput, Receipt, ReceiptInput, ReviewInput, User } from '@kantari/core' */

// Validation puts the keys in schema order, so equal content has equal JSON. With the company id
// in the hash, another company's request is never taken for a replay.
const hashInput = (companyId, input) => hash('sha256', JSON.stringify([companyId, input]));

const getSenderName = (sender, author) => (sender.uid === author.uid ? null : sender.displayName);

const restartEmail = (receipt) => ({
  ...receipt,
  emailState: 'waiting_for_photos',
  sentAt: null,
  sentTo: null,
});

/** Accepts the receipts and receipt changes that phones queue. Each request can be replayed. */
@Injectable()
@Dependencies(TransactionsService, ReceiptWriterService)
export class ReceiptsService {
  constructor(transactions, writer) {
    this.transactions = transactions;
    this.writer = writer;
  }

  /**
   * @param {User} user
   * @param {ReceiptInput} input
   * @returns {Promise<Receipt>}
   */
  issueReceipt(user, input) {
    const inputHash = hashInput(user.companyId, input);
    // Derived before the lock is taken; the author's name follows under it.
    const derived = createReceipt(input, user.displayName);

    return this.transactions.write(user.companyId, async (context) => {
      const state = await getIssueState(context, derived);
      const { author, storedChecksums } = state;
      if (state.storedInputHash === inputHash) return getReceipt(context, input.id);
      if (state.storedInputHash) throw createIdConflictError('Receipt', input.id);
      if (!state.producer) throw createNotFoundError('Producer', input.producerId);
      if (!state.hasProduct) throw createNotFoundError('Product', input.productId);
      if (!author) throw createNotFoundError('User', input.operatorUid);

      const producer = state.producer.deleted
        ? await restoreProducer(context, state.producer.id)
        : state.producer;
      const receipt = {
        ...derived,
        number: state.nextNumber,
        producerId: producer.id,
        operatorName: author.displayName,
        senderName: getSenderName(user, author),
        isAuthorDisabled: !author.active,
        receivedAt: new Date().toISOString(),
        inputHash,
      };
      return this.writer.saveNewReceipt(context, receipt, { producer, storedChecksums });
    });
  }

  /**
   * @param {User} user
   * @param {CorrectionInput} input
   * @returns {Promise<Receipt>}
   */
  correctReceipt(user, input) {
    const inputHash = hashInput(user.companyId, input);

    return this.#changeReceipt(user, input.receiptId, async (stored, context) => {
      const { transaction } = context;
      const storedCorrection = await Correction.findByPk(input.id, { transaction });
      if (storedCorrection?.inputHash === inputHash) return stored;
      if (storedCorrection) throw createIdConflictError('Correction', input.id);
      if (input.weighingId && !stored.weighings.some(({ id }) => id === input.weighingId)) {
        throw createNotFoundError('Weighing', input.weighingId);
      }

      const author = await getUser(context, input.byUid);
      const receipt = applyCorrection(stored, input, {
        byName: author.displayName,
        senderName: getSenderName(user, author),
      });
      await Correction.create({ ...receipt.corrections.at(-1), inputHash }, { transaction });
      return restartEmail(receipt);
    });
  }

  /**
   * @param {User} user
   * @param {string} receiptId
   * @param {{id: string}} input
   * @returns {Promise<Receipt>}
   */
  resendReceipt(user, receiptId, { id }) {
    return this.#changeReceipt(user, receiptId, async (stored, { transaction }) => {
      const [resend, isNew] = await Resend.findOrBuild({ where: { receiptId, id }, transaction });
      if (!isNew) return stored;
      await resend.save({ transaction });
      return restartEmail(stored);
    });
  }

  /**
   * @param {User} user
   * @param {string} receiptId
   * @param {ReviewInput} input
   * @returns {Promise<Receipt>}
   */
  reviewReceipt(user, receiptId, input) {
    return this.#changeReceipt(user, receiptId, async (stored, context) => {
      const reviewer = await getUser(context, input.byUid);
      return applyReview(stored, input, reviewer.displayName);
    });
  }

  /**
   * @param {User} user
   * @param {string} receiptId
   * @param {{revision: number}} input
   * @returns {Promise<Receipt>}
   */
  markShared(user, receiptId, input) {
    return this.#changeReceipt(user, receiptId, (stored) => applyShare(stored, input));
  }

  /**
   * @param {User} user
   * @param {string} receiptId
   * @param {{checksum: string}} input
   * @returns {Promise<Receipt>}
   */
  markPhotoLost(user, receiptId, input) {
    return this.#changeReceipt(user, receiptId, (stored) => applyLostPhoto(stored, input));
  }

  #changeReceipt({ companyId }, receiptId, applyChange) {
    return this.transactions.write(companyId, async (context) => {
      const stored = await getReceipt(context, receiptId);
      const receipt = await applyChange(stored, context);
      return receipt === stored ? stored : this.writer.saveChanges(context, stored, receipt);
    });
  }
}
