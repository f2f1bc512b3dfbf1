import { toColumns } from '../database/columns.js';
import { createNotFoundError } from '../http/apiError.js';
import { Correction } from './correction.model.js';
import { Receipt } from './receipt.model.js';
import { serializeReceipt, toWeighingRow } from './receiptRows.js';
import { Weighing } from './weighing.model.js';

/** @import { Receipt as ReceiptRecord } from '@kantari/core' */
/** @import { ReadContext, WriteContext } from '../database/transactions.service.js' */

// Issuing is the most frequent write, and its round trips under the company lock limit its rate.
// It therefore reads in one statement and inserts in another.
const ISSUE_STATE_SQL = `
  SELECT
    (SELECT input_hash FROM receipts WHERE id = $id) AS "storedInputHash",
    (SELECT coalesce(max(number), 0) + 1 FROM receipts
      WHERE company_id = $companyId AND year = $year) AS "nextNumber",
    (SELECT json_build_object('id', id, 'email', email, 'deleted', deleted) FROM producers
      WHERE id = (SELECT coalesce(alias_of_id, id) FROM producers
        WHERE id = $producerId AND company_id = $companyId)) AS producer,
    (SELECT json_build_object('uid', uid, 'displayName', display_name, 'active', active) FROM users
      WHERE uid = $operatorUid AND company_id = $companyId) AS author,
    EXISTS (SELECT FROM products WHERE id = $productId AND company_id = $companyId) AS "hasProduct",
    ARRAY(SELECT checksum FROM photos
      WHERE company_id = $companyId AND checksum = ANY ($checksums)) AS "storedChecksums"`;

const INSERT_RECEIPT_SQL = `
  WITH receipt AS (INSERT INTO receipts SELECT * FROM json_populate_record(NULL::receipts, $1))
  INSERT INTO weighings SELECT * FROM json_populate_recordset(NULL::weighings, $2)`;

const findRowsByReceiptId = async (model, receiptIds, options) => {
  const rows = await model.findAll({ ...options, where: { receiptId: receiptIds }, raw: true });
  const rowsByReceiptId = new Map(receiptIds.map((id) => [id, []]));
  for (const row of rows) rowsByReceiptId.get(row.receiptId).push(row);
  return rowsByReceiptId;
};

/**
 * @param {ReadContext} context Needs a transaction, so that the three tables agree.
 * @param {import('sequelize').WhereOptions} where
 * @returns {Promise<ReceiptRecord[]>} In version order.
 */
export const findReceipts = async ({ companyId, transaction }, where) => {
  const rows = await Receipt.findAll({
    where: { ...where, companyId },
    order: ['version'],
    raw: true,
    transaction,
  });
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const weighings = await findRowsByReceiptId(Weighing, ids, { order: ['seq'], transaction });
  const corrections = await findRowsByReceiptId(Correction, ids, {
    order: ['fromRevision'],
    transaction,
  });
  return rows.map((row) => serializeReceipt(row, weighings.get(row.id), corrections.get(row.id)));
};

/**
 * @param {ReadContext} context
 * @param {string} id
 * @returns {Promise<ReceiptRecord>} Rejects with a 404 unless the receipt belongs to the company.
 */
export const getReceipt = async (context, id) => {
  const [receipt] = await findReceipts(context, { id });
  if (!receipt) throw createNotFoundError('Receipt', id);
  return receipt;
};

/**
 * @param {ReadContext} context
 * @param {string} photoChecksum
 * @returns {Promise<ReceiptRecord[]>} The receipts that name this photo but do not have it yet.
 */
export const findReceiptsAwaitingPhoto = async (context, photoChecksum) => {
  const rows = await Weighing.findAll({
    attributes: ['receiptId'],
    where: { photoChecksum, isPhotoStored: false },
    raw: true,
    transaction: context.transaction,
  });
  return rows.length > 0 ? findReceipts(context, { id: rows.map((row) => row.receiptId) }) : [];
};

/**
 * @typedef {object} IssueState What the company already has of the records that a receipt names.
 * @property {string | null} storedInputHash Of the receipt with the same id, in any company.
 * @property {number} nextNumber
 * @property {{id: string, email: string | null, deleted: boolean} | null} producer Canonical.
 * @property {{uid: string, displayName: string, active: boolean} | null} author
 * @property {boolean} hasProduct
 * @property {string[]} storedChecksums
 */

/**
 * @param {WriteContext} context
 * @param {ReceiptRecord} receipt
 * @returns {Promise<IssueState>}
 */
export const getIssueState = async ({ companyId, transaction }, receipt) => {
  const { id, year, producerId, productId, operatorUid } = receipt;
  const checksums = receipt.weighings.map(({ photoChecksum }) => photoChecksum);
  const [[state]] = await Receipt.sequelize.query(ISSUE_STATE_SQL, {
    bind: { companyId, id, year, producerId, productId, operatorUid, checksums },
    transaction,
  });
  return state;
};

/**
 * @param {WriteContext} context
 * @param {ReceiptRecord & {inputHash: string, emailId?: string}} receipt
 * @returns {Promise<ReceiptRecord>} The receipt as a later read returns it.
 */
export const insertReceipt = async ({ companyId, version, transaction }, receipt) => {
  const row = { ...receipt, companyId, version, weighingCount: receipt.weighings.length };
  const weighingRows = receipt.weighings.map((weighing) => toWeighingRow(receipt.id, weighing));
  await Receipt.sequelize.query(INSERT_RECEIPT_SQL, {
    bind: [
      JSON.stringify(toColumns(Receipt, row)),
      JSON.stringify(weighingRows.map((weighingRow) => toColumns(Weighing, weighingRow))),
    ],
    transaction,
  });
  return serializeReceipt(row, weighingRows, []);
};

/**
 * @param {WriteContext} context
 * @param {ReceiptRecord} stored
 * @param {ReceiptRecord & {emailId?: string}} receipt Shares each unchanged weighing with `stored`.
 * @returns {Promise<ReceiptRecord>} The receipt as a later read returns it.
 */
export const updateReceipt = async ({ version, transaction }, stored, receipt) => {
  const { id, weighings, corrections, ...fields } = receipt;
  await Receipt.update({ ...fields, version }, { where: { id }, transaction });

  const weighingRows = weighings.map((weighing) => toWeighingRow(id, weighing));
  const changedRows = weighingRows.filter(
    (_, index) => weighings[index] !== stored.weighings[index],
  );
  for (const row of changedRows) {
    await Weighing.update(row, { where: { receiptId: id, id: row.id }, transaction });
  }
  return serializeReceipt(receipt, weighingRows, corrections);
};
