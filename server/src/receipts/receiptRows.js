import { getReceiptStatus } from '@kantari/core';

import { toNumber, toTimestamp } from '../database/columns.js';
import { getPhotoUrl } from '../photos/photos.store.js';

/** @import { Receipt, Weighing } from '@kantari/core' */

// A row is a plain object of model attributes. Model instances would dominate the cost of a sync.

const serializeWeighing = ({ receiptId, isPhotoStored, ...row }) => ({
  ...row,
  grossKg: toNumber(row.grossKg),
  crateWeightKg: toNumber(row.crateWeightKg),
  containerTareKg: toNumber(row.containerTareKg),
  tareKg: toNumber(row.tareKg),
  netKg: toNumber(row.netKg),
  readKg: toNumber(row.readKg),
  confirmedAt: toTimestamp(row.confirmedAt),
  photoUrl: isPhotoStored ? getPhotoUrl(row.photoChecksum) : null,
});

const serializeCorrection = ({ inputHash, ...row }) => ({
  ...row,
  oldKg: toNumber(row.oldKg),
  newKg: toNumber(row.newKg),
  at: toTimestamp(row.at),
});

/**
 * @param {object} receiptRow
 * @param {object[]} weighingRows
 * @param {object[]} correctionRows
 * @returns {Receipt}
 */
export const serializeReceipt = (receiptRow, weighingRows, correctionRows) => {
  const { companyId, emailId, inputHash, weighingCount, version, ...row } = receiptRow;
  return {
    ...row,
    expectedKg: toNumber(row.expectedKg),
    netTotalKg: toNumber(row.netTotalKg),
    createdAt: toTimestamp(row.createdAt),
    issuedAt: toTimestamp(row.issuedAt),
    receivedAt: toTimestamp(row.receivedAt),
    sentAt: toTimestamp(row.sentAt),
    status: getReceiptStatus(row.emailState),
    pdfUrl: `/receipts/${row.id}/pdf`,
    weighings: weighingRows.map(serializeWeighing),
    corrections: correctionRows.map(serializeCorrection),
  };
};

/**
 * @param {string} receiptId
 * @param {Weighing} weighing
 * @returns {object}
 */
export const toWeighingRow = (receiptId, { photoUrl, ...fields }) => ({
  ...fields,
  receiptId,
  isPhotoStored: photoUrl !== null,
});
