import { getDocumentType } from './documentType.js';
import { getLocalDay } from './time.js';
import { computeGrossKg, computeWeights, sumWeighings } from './weights.js';

/** @import { CorrectionInput, Receipt, ReceiptInput, ReviewInput } from './schemas/receipts.js' */

const STATUS_BY_EMAIL_STATE = { sent: 'sent', failed: 'send_failed' };

/**
 * @param {Receipt['emailState']} emailState
 * @returns {Receipt['status']}
 */
export const getReceiptStatus = (emailState) => STATUS_BY_EMAIL_STATE[emailState] ?? 'issued';

/**
 * Derives revision 1 from what the operator entered: tare, net, total, day and document type.
 * The fields that only the server can know are null.
 * @param {ReceiptInput} input
 * @param {string} operatorName
 * @returns {Receipt}
 */
export const createReceipt = (input, operatorName) => {
  const { company, producer } = input.snapshot;
  const issuedOn = getLocalDay(input.issuedAt, company.timeZone);
  const weighings = input.weighings.map((weighing, index) => ({
    ...weighing,
    ...computeWeights(weighing),
    seq: index + 1,
    photoUrl: null,
    isPhotoLost: false,
  }));
  return {
    ...input,
    number: null,
    year: Number(issuedOn.slice(0, 4)),
    issuedOn,
    receivedAt: null,
    operatorName,
    senderName: null,
    isAuthorDisabled: false,
    docType: getDocumentType({ vatStatus: producer.vatStatus, transporter: input.transporter }),
    weighings,
    netTotalKg: sumWeighings(weighings).netKg,
    revision: 1,
    isVoid: false,
    corrections: [],
    review: null,
    sharedRevision: null,
    status: 'issued',
    emailState: 'waiting_for_photos',
    sentAt: null,
    sentTo: null,
    pdfUrl: null,
  };
};

const getCorrectableValues = ({ grossKg, crates, crateWeightKg, containerTareKg }) => ({
  grossKg,
  crates,
  crateWeightKg,
  containerTareKg,
});

const describeVoid = (receipt) => ({
  weighingId: null,
  oldKg: receipt.netTotalKg,
  newKg: 0,
  oldValues: null,
  newValues: null,
});

const describeWeighingChange = (receipt, input) => {
  const weighing = receipt.weighings.find(({ id }) => id === input.weighingId);
  if (!weighing) {
    throw new RangeError(`Receipt id=${receipt.id} has no weighingId=${input.weighingId}`);
  }
  return {
    weighingId: weighing.id,
    oldKg: weighing.netKg,
    newKg: input.newKg,
    oldValues: getCorrectableValues(weighing),
    newValues: getCorrectableValues({ ...input, grossKg: computeGrossKg(input.newKg, input) }),
  };
};

/**
 * Returns the next revision. A correction that reaches a void receipt from another phone is
 * logged, and the receipt stays void.
 * @param {Receipt} receipt
 * @param {CorrectionInput} input
 * @param {{byName: string, senderName?: string | null}} names
 * @returns {Receipt}
 */
export const applyCorrection = (receipt, input, { byName, senderName = null }) => {
  const { id, kind, reason, byUid, at } = input;
  const change = kind === 'void' ? describeVoid(receipt) : describeWeighingChange(receipt, input);
  const weighings = receipt.weighings.map((weighing) =>
    weighing.id === change.weighingId
      ? { ...weighing, ...change.newValues, ...computeWeights(change.newValues) }
      : weighing,
  );
  const isVoid = receipt.isVoid || kind === 'void';
  const correction = {
    id,
    receiptId: receipt.id,
    kind,
    ...change,
    reason,
    byUid,
    byName,
    senderName,
    at,
    fromRevision: receipt.revision,
  };
  return {
    ...receipt,
    weighings,
    isVoid,
    netTotalKg: isVoid ? 0 : sumWeighings(weighings).netKg,
    revision: receipt.revision + 1,
    corrections: [...receipt.corrections, correction],
  };
};

/**
 * Records a review. A review of another revision than the current one changes nothing.
 * @param {Receipt} receipt
 * @param {ReviewInput} input
 * @param {string} byName
 * @returns {Receipt}
 */
export const applyReview = (receipt, input, byName) => {
  if (input.revision !== receipt.revision) return receipt;
  const earlierReasons = receipt.review?.revision === input.revision ? receipt.review.reasons : [];
  const reasons = [...new Set([...earlierReasons, ...input.reasons])];
  return { ...receipt, review: { ...input, reasons, byName } };
};

/**
 * Records that a revision's PDF was handed over through the share sheet.
 * @param {Receipt} receipt
 * @param {{revision: number}} input
 * @returns {Receipt}
 */
export const applyShare = (receipt, { revision }) =>
  revision === receipt.revision ? { ...receipt, sharedRevision: revision } : receipt;

/**
 * Marks the bins whose photo never reached the server and no longer exists on the phone.
 * @param {Receipt} receipt
 * @param {{checksum: string}} input
 * @returns {Receipt}
 */
export const applyLostPhoto = (receipt, { checksum }) => ({
  ...receipt,
  weighings: receipt.weighings.map((weighing) =>
    weighing.photoChecksum === checksum && weighing.photoUrl === null
      ? { ...weighing, isPhotoLost: true }
      : weighing,
  ),
});
