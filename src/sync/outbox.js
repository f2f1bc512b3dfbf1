import { applyCorrection, applyLostPhoto, applyReview, applyShare } from '@kantari/core';
import { v4 as uuidv4 } from 'uuid';

/** @import { Producer, Receipt } from '@kantari/core' */

/**
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {number} [sequence] Position in the outbox, assigned when the item is queued.
 * @property {'producer' | 'receipt' | 'photo' | 'lostPhoto' | 'correction' | 'email' | 'review' | 'share'} kind
 * @property {string} recordId The receipt or producer that the item changes.
 * @property {string} producerId
 * @property {string} [vat] On a producer item, that producer's VAT number before the change.
 * @property {object} payload The request body, which never changes once queued.
 * @property {string} [authorName]
 * @property {number} attempts
 * @property {number} nextTryAt
 * @property {{code: string, message: string} | null} lastError
 * @property {boolean} isBlocked Whether the item waits for the user.
 */

/**
 * @param {Pick<OutboxItem, 'kind' | 'recordId' | 'producerId' | 'payload' | 'authorName'>} fields
 * @returns {OutboxItem}
 */
export const createOutboxItem = (fields) => ({
  ...fields,
  id: uuidv4(),
  attempts: 0,
  nextTryAt: 0,
  lastError: null,
  isBlocked: false,
});

// On a weak signal, weights go before photos, and an item that keeps timing out goes last.
const compareByPriority = (a, b) =>
  a.attempts - b.attempts ||
  Number(a.kind === 'photo') - Number(b.kind === 'photo') ||
  a.sequence - b.sequence;

/**
 * Lists the items that no earlier item of the same record, or of its producer, precedes. The server
 * merges producers by VAT number, so the changes of the producers that hold one keep their order too.
 * @param {OutboxItem[]} items In sequence order.
 * @returns {OutboxItem[]} In the order in which to send them.
 */
export const listSendableItems = (items) => {
  const earlierKeys = new Set();
  const sendableItems = [];
  for (const item of items) {
    const keys = [item.recordId, item.producerId, item.vat, item.payload.fields?.vat];
    const isWaiting = keys.some((key) => earlierKeys.has(key));
    if (!isWaiting && !item.isBlocked) sendableItems.push(item);
    earlierKeys.add(item.recordId);
    if (item.vat) earlierKeys.add(item.vat);
  }
  return sendableItems.sort(compareByPriority);
};

const markEmailPending = (receipt) => ({
  ...receipt,
  status: 'issued',
  emailState: 'queued',
  sentAt: null,
  sentTo: null,
});

/**
 * Shows on the phone what the server will do with an unsent item.
 * @param {Receipt} receipt
 * @param {OutboxItem} item
 * @returns {Receipt}
 */
export const applyReceiptItem = (receipt, { kind, payload, authorName }) => {
  switch (kind) {
    case 'correction':
      return markEmailPending(applyCorrection(receipt, payload, { byName: authorName }));
    case 'email':
      return markEmailPending(receipt);
    case 'review':
      return applyReview(receipt, payload, authorName);
    case 'share':
      return applyShare(receipt, payload);
    case 'lostPhoto':
      return applyLostPhoto(receipt, payload);
    default:
      return receipt;
  }
};

/**
 * @param {Producer | undefined} producer
 * @param {OutboxItem} item
 * @returns {Producer} The producer as it will be once the server has the item.
 */
export const applyProducerItem = (producer, { payload: { operation, id, fields } }) => {
  if (operation === 'delete') return { ...producer, deleted: true };
  if (operation === 'update') return { ...producer, ...fields };
  return producer ?? { id, ...fields, archived: false, deleted: false, aliasOfId: null };
};
