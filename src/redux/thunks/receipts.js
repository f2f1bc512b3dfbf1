import { correctionInputSchema, getReviewableReasons } from '@kantari/core';
import { v4 as uuidv4 } from 'uuid';

import { applyReceiptItem, createOutboxItem } from '../../sync/outbox';
import { AppError } from '../../utils/AppError';
import { receiptChanged } from '../actions';
import { selectRecordItems } from '../selectors/outbox';
import { selectProducer } from '../selectors/producers';
import { loadReceipt } from './records';

/** @import { Receipt } from '@kantari/core' */
/** @import { Thunk } from '../store' */

// describeItem receives the current receipt and returns the fields of the outbox item.
const changeReceipt =
  (receiptId, describeItem) =>
  async (dispatch, getState, { commit, getTimestamp, syncRunner }) => {
    await commit(async (state) => {
      const receipt = await dispatch(loadReceipt(receiptId));
      const { displayName, uid } = state.session.user;
      const item = {
        ...createOutboxItem({
          recordId: receiptId,
          producerId: receipt.producerId,
          authorName: displayName,
        }),
        ...describeItem({ state, receipt, author: { byUid: uid, at: getTimestamp() } }),
      };
      return receiptChanged({ receipt: applyReceiptItem(receipt, item), item });
    });
    syncRunner.requestRun();
  };

const queueCorrection = (receiptId, fields) =>
  changeReceipt(receiptId, ({ receipt, author }) => {
    if (receipt.isVoid) throw new AppError('receipt_void', `Receipt id=${receiptId} is void`);
    const payload = correctionInputSchema.parse({ ...fields, ...author, id: uuidv4(), receiptId });
    return { kind: 'correction', payload };
  });

/**
 * @param {string} receiptId
 * @param {{weighingId: string, newKg: number, crates: number, crateWeightKg: number, containerTareKg: number, reason: string}} fields
 *   `newKg` is the net weight.
 * @returns {Thunk}
 */
export const correctWeighing = (receiptId, fields) =>
  queueCorrection(receiptId, { ...fields, kind: 'weighing' });

/**
 * @param {string} receiptId
 * @param {string} reason
 * @returns {Thunk}
 */
export const voidReceipt = (receiptId, reason) =>
  queueCorrection(receiptId, { kind: 'void', reason });

/**
 * Rejects with the code `producer_email_missing` when there is no address to send to.
 * @param {string} receiptId
 * @returns {Thunk}
 */
export const resendReceipt = (receiptId) =>
  changeReceipt(receiptId, ({ state, receipt: { producerId } }) => {
    if (!selectProducer(state, producerId)?.email) {
      throw new AppError('producer_email_missing', `Producer id=${producerId} has no email`);
    }
    return { kind: 'email', payload: { id: uuidv4() } };
  });

/**
 * @param {Receipt} receipt As the reviewer sees it, so that no unseen change counts as reviewed.
 * @returns {Thunk}
 */
export const markReviewed = (receipt) =>
  changeReceipt(receipt.id, ({ author }) => {
    const reasons = getReviewableReasons(receipt);
    return { kind: 'review', payload: { ...author, revision: receipt.revision, reasons } };
  });

/**
 * @param {Receipt} receipt
 * @returns {Thunk}
 */
export const markShared = ({ id, revision }) =>
  changeReceipt(id, () => ({ kind: 'share', payload: { revision } }));

/**
 * Replaces the receipt's blocked photo upload by a report that the photo is lost.
 * @param {string} receiptId
 * @returns {Thunk}
 */
export const sendWithoutPhoto = (receiptId) =>
  changeReceipt(receiptId, ({ state }) => {
    const photoItem = selectRecordItems(state, receiptId).find(
      ({ kind, isBlocked }) => kind === 'photo' && isBlocked,
    );
    if (!photoItem)
      throw new AppError('receipt_not_blocked', `Receipt id=${receiptId} has no blocked photo`);
    const { id, sequence, payload } = photoItem;
    return { id, sequence, kind: 'lostPhoto', payload: { checksum: payload.checksum } };
  });
