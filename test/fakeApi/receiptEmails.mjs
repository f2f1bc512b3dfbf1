import { getReceiptNumber, getReceiptStatus, hasPhoto } from '@kantari/core';

import { getTimestamp, saveRow } from './state.mjs';

/** @import { State } from './state.mjs' */

const saveEmailState = (state, receipt, { emailState, sentAt = null, sentTo = null }) => {
  if (['waiting_for_photos', 'queued'].includes(emailState)) state.unsentReceiptIds.add(receipt.id);
  else state.unsentReceiptIds.delete(receipt.id);
  const status = getReceiptStatus(emailState);
  return saveRow(state, 'receipts', { ...receipt, emailState, status, sentAt, sentTo });
};

/**
 * @param {State} state
 * @param {object} receipt
 * @returns {object} The receipt with the URL of each photo that has arrived.
 */
export const attachPhotos = (state, receipt) => ({
  ...receipt,
  weighings: receipt.weighings.map((weighing) =>
    state.photos.has(`${receipt.companyId}/${weighing.photoChecksum}`)
      ? { ...weighing, photoUrl: `/photos/${weighing.photoChecksum}`, isPhotoLost: false }
      : weighing,
  ),
});

/**
 * Saves a receipt with the photos that have arrived, and starts its email from the beginning.
 * @param {State} state
 * @param {object} receipt
 * @returns {object} The stored receipt.
 */
export const scheduleEmail = (state, receipt) => {
  const { weighings } = attachPhotos(state, receipt);
  const isWaiting = weighings.some((weighing) => hasPhoto(weighing) && weighing.photoUrl === null);
  const readyState = state.producers.get(receipt.producerId).email ? 'queued' : 'no_address';
  const emailState = isWaiting ? 'waiting_for_photos' : readyState;
  return saveEmailState(state, { ...receipt, weighings }, { emailState });
};

const sendEmail = (state, receipt) => {
  const to = state.producers.get(receipt.producerId).email;
  if (to === null) return { emailState: 'no_address' };
  if (state.isSmtpFailing) return { emailState: 'failed' };
  const { id: receiptId, revision, isVoid, netTotalKg } = receipt;
  const receiptNumber = getReceiptNumber(receipt);
  state.sentEmails.push({
    kind: 'receipt',
    to,
    receiptId,
    receiptNumber,
    revision,
    isVoid,
    netTotalKg,
  });
  return { emailState: 'sent', sentAt: getTimestamp(state), sentTo: to };
};

/**
 * Does the work of the server's email job.
 * @param {State} state
 */
export const sendQueuedEmails = (state) => {
  for (const id of [...state.unsentReceiptIds]) {
    const receipt = state.receipts.get(id);
    if (receipt.emailState === 'queued') saveEmailState(state, receipt, sendEmail(state, receipt));
  }
};
