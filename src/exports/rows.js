import { getReceiptNumber, sumWeighings } from '@kantari/core';
import moment from 'moment-timezone';

/** @import { Receipt } from '@kantari/core' */

/**
 * @typedef {Record<string, string | number | null>} Row Values by column key, in no language:
 *   ISO 8601 dates and times, enum values, weights in kg, and null for an empty field.
 */

// A void receipt adds nothing to the sum of any column.
const VOID_QUANTITIES = { grossKg: 0, crates: 0, containerTareKg: 0, tareKg: 0, netKg: 0 };

const getCountedWeighings = ({ isVoid, weighings }) =>
  isVoid ? weighings.map((weighing) => ({ ...weighing, ...VOID_QUANTITIES })) : weighings;

const formatLocalTimestamp = (timestamp, { snapshot }) =>
  moment.tz(new Date(timestamp), snapshot.company.timeZone).toISOString(true).replace(/\.\d+/, '');

const getReceiptFields = (receipt) => {
  const { producer, product, size } = receipt.snapshot;
  const issuedAt = formatLocalTimestamp(receipt.issuedAt, receipt);
  const lastCorrection = receipt.corrections[receipt.corrections.length - 1];
  return {
    receiptNumber: getReceiptNumber(receipt),
    provisionalNumber: receipt.provisionalNumber,
    revision: receipt.revision,
    status: receipt.isVoid ? 'void' : receipt.status,
    date: receipt.issuedOn,
    time: issuedAt.slice(11, 19),
    lastChangedAt: lastCorrection ? formatLocalTimestamp(lastCorrection.at, receipt) : issuedAt,
    producerName: producer.name,
    producerVat: producer.vat,
    producerTaxOffice: producer.taxOffice || null,
    producerAddress: producer.address || null,
    producerEmail: producer.email,
    producerPhone: producer.phone,
    producerPlate: producer.plate,
    producerVatStatus: producer.vatStatus,
    producerAccountingCode: producer.accountingCode,
    productName: product.name,
    productAccountingCode: product.accountingCode,
    size: size?.label ?? null,
    transporter: receipt.transporter,
    transportPlate: receipt.transportPlate,
    documentType: receipt.docType,
    operatorName: receipt.operatorName,
    note: receipt.note,
  };
};

/**
 * Builds the rows that every format shares.
 * @param {Receipt} receipt
 * @returns {Row[]} One row for each weighing, at the latest revision.
 */
export const buildWeighingRows = (receipt) => {
  const receiptFields = getReceiptFields(receipt);
  return getCountedWeighings(receipt).map((weighing) => ({
    ...receiptFields,
    bin: weighing.seq,
    grossKg: weighing.grossKg,
    crates: weighing.crates,
    crateWeightKg: weighing.crateWeightKg,
    containerTareKg: weighing.containerTareKg,
    tareKg: weighing.tareKg,
    netKg: weighing.netKg,
  }));
};

/**
 * @param {Receipt} receipt
 * @returns {Row} The receipt with the totals of its weighings.
 */
export const buildReceiptRow = (receipt) => ({
  ...getReceiptFields(receipt),
  ...sumWeighings(getCountedWeighings(receipt)),
  binCount: receipt.isVoid ? 0 : receipt.weighings.length,
  expectedKg: receipt.isVoid ? null : receipt.expectedKg,
});

/**
 * @param {Receipt} receipt
 * @returns {Row[]} One row for each entry of the correction log.
 */
export const buildCorrectionRows = (receipt) =>
  receipt.corrections.map(({ oldValues, newValues, ...correction }) => ({
    ...getReceiptFields(receipt),
    revision: correction.fromRevision + 1,
    correctionKind: correction.kind,
    correctedAt: formatLocalTimestamp(correction.at, receipt),
    correctedBy: correction.byName,
    reason: correction.reason,
    bin: receipt.weighings.find(({ id }) => id === correction.weighingId)?.seq ?? null,
    oldNetKg: correction.oldKg,
    newNetKg: correction.newKg,
    oldGrossKg: oldValues?.grossKg ?? null,
    newGrossKg: newValues?.grossKg ?? null,
    oldCrates: oldValues?.crates ?? null,
    newCrates: newValues?.crates ?? null,
    oldCrateWeightKg: oldValues?.crateWeightKg ?? null,
    newCrateWeightKg: newValues?.crateWeightKg ?? null,
    oldContainerTareKg: oldValues?.containerTareKg ?? null,
    newContainerTareKg: newValues?.containerTareKg ?? null,
  }));
