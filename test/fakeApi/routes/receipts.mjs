import {
  applyCorrection,
  applyLostPhoto,
  applyReview,
  applyShare,
  correctionInputSchema,
  createReceipt,
  getReceiptNumber,
  photoReferenceSchema,
  receiptInputSchema,
  receiptSchema,
  resendInputSchema,
  reviewInputSchema,
  shareInputSchema,
} from '@kantari/core';

import { ApiError } from '../errors.mjs';
import { scheduleEmail } from '../receiptEmails.mjs';
import { checkIdAvailable, getRow, getTimestamp, incrementCounter, saveRow } from '../state.mjs';
import { getCanonicalProducer, restoreProducer } from './producers.mjs';

const isReplay = (state, input) => {
  if (!state.inputsById.has(input.id)) return false;
  if (state.inputsById.get(input.id) === JSON.stringify(input)) return true;
  throw new ApiError(409, 'id_conflict', `id=${input.id} was sent before with other content`);
};

const recordInput = (state, input) => state.inputsById.set(input.id, JSON.stringify(input));

const getSenderName = (sender, author) => (sender.uid === author.uid ? null : sender.displayName);

const issueReceipt = (state, { input, user, companyId }) => {
  checkIdAvailable(state, 'receipts', companyId, input.id);
  if (isReplay(state, input)) return state.receipts.get(input.id);
  const producer = getCanonicalProducer(state, companyId, input.producerId);
  const product = getRow(state, 'products', companyId, input.productId);
  const author = getRow(state, 'users', companyId, input.operatorUid);
  const receipt = createReceipt(input, author.displayName);
  recordInput(state, input);
  return scheduleEmail(state, {
    ...receipt,
    companyId,
    producerId: restoreProducer(state, producer).id,
    productId: product.id,
    number: incrementCounter(state, `${companyId}/${receipt.year}`),
    receivedAt: getTimestamp(state),
    senderName: getSenderName(user, author),
    isAuthorDisabled: !author.active,
    pdfUrl: `/receipts/${input.id}/pdf`,
  });
};

const correctReceipt = (state, { input, user, companyId }) => {
  const receipt = getRow(state, 'receipts', companyId, input.receiptId);
  if (isReplay(state, input)) return receipt;
  const author = getRow(state, 'users', companyId, input.byUid);
  if (input.kind === 'weighing' && !receipt.weighings.some(({ id }) => id === input.weighingId)) {
    throw new ApiError(404, 'not_found', `No weighingId=${input.weighingId} in the receipt`);
  }
  recordInput(state, input);
  const names = { byName: author.displayName, senderName: getSenderName(user, author) };
  return scheduleEmail(state, applyCorrection(receipt, input, names));
};

const resendReceipt = (state, receipt, input) => {
  if (isReplay(state, input)) return receipt;
  recordInput(state, input);
  return scheduleEmail(state, receipt);
};

const reviewReceipt = (state, receipt, input) => {
  const reviewer = getRow(state, 'users', receipt.companyId, input.byUid);
  return saveRow(state, 'receipts', applyReview(receipt, input, reviewer.displayName));
};

const shareReceipt = (state, receipt, input) =>
  saveRow(state, 'receipts', applyShare(receipt, input));

const markPhotoLost = (state, receipt, input) => {
  if (receipt.emailState !== 'waiting_for_photos') return receipt;
  state.receiptIdsWithLostPhoto.add(receipt.id);
  return scheduleEmail(state, applyLostPhoto(receipt, input));
};

const defineWrite = (inputSchema, handle) => ({
  permission: 'weigh',
  inputSchema,
  outputSchema: receiptSchema,
  handle,
});

const defineUpdate = (inputSchema, updateReceipt) =>
  defineWrite(inputSchema, (state, { input, params, companyId }) =>
    updateReceipt(state, getRow(state, 'receipts', companyId, params.id), input),
  );

/** @type {Record<string, import('../router.mjs').Route>} */
export const receiptRoutes = {
  'POST /receipts': defineWrite(receiptInputSchema, issueReceipt),
  'POST /corrections': defineWrite(correctionInputSchema, correctReceipt),
  'POST /receipts/:id/resend': defineUpdate(resendInputSchema, resendReceipt),
  'POST /receipts/:id/review': defineUpdate(reviewInputSchema, reviewReceipt),
  'POST /receipts/:id/share': defineUpdate(shareInputSchema, shareReceipt),
  'POST /receipts/:id/lost-photo': defineUpdate(photoReferenceSchema, markPhotoLost),

  // The app renders its own PDF, so this body has only the file signature and the number.
  'GET /receipts/:id/pdf': {
    permission: 'view',
    contentType: 'application/pdf',
    handle: (state, { params, companyId }) => {
      const receipt = getRow(state, 'receipts', companyId, params.id);
      return Buffer.from(`%PDF-1.7\n% ${getReceiptNumber(receipt)}\n%%EOF\n`);
    },
  },
};
