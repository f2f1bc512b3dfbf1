import { Op } from 'sequelize';

import { incrementVersion } from '../companies/companies.store.js';
import { toColumns, toNumber, toTimestamp } from '../database/columns.js';
import { createNotFoundError } from '../http/apiError.js';
import { Producer } from './producer.model.js';

/** @import { ReadContext, WriteContext } from '../database/transactions.service.js' */

const BATCH_ROW_COUNT = 100;
const LIVE_CONDITION = { deleted: false, aliasOfId: null };

const UPSERT_PRODUCERS_SQL = `
  INSERT INTO producers SELECT * FROM json_populate_recordset(NULL::producers, $1)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, vat = excluded.vat, tax_office = excluded.tax_office,
    address = excluded.address, email = excluded.email, phone = excluded.phone,
    plate = excluded.plate, vat_status = excluded.vat_status,
    accounting_code = excluded.accounting_code,
    updated_at = excluded.updated_at, version = excluded.version`;

/**
 * @param {ReadContext} context
 * @param {import('sequelize').WhereOptions} where
 * @returns {Promise<import('@kantari/core').Producer[]>}
 */
export const findProducers = async ({ companyId, transaction }, where) => {
  const rows = await Producer.findAll({
    attributes: { exclude: ['companyId'] },
    where: { ...where, companyId },
    order: ['version'],
    raw: true,
    transaction,
  });
  return rows.map((row) => ({
    ...row,
    updatedAt: toTimestamp(row.updatedAt),
    version: toNumber(row.version),
  }));
};

/**
 * @param {ReadContext} context
 * @returns {Promise<import('@kantari/core').Producer[]>} All but the deleted ones and the aliases.
 */
export const findLiveProducers = (context) => findProducers(context, LIVE_CONDITION);

/**
 * @param {ReadContext} context
 * @param {string} vat
 * @returns {Promise<Producer | null>} The live producer with this VAT number.
 */
export const findProducerByVat = ({ companyId, transaction }, vat) =>
  Producer.findOne({ where: { companyId, vat, ...LIVE_CONDITION }, transaction });

/**
 * @param {ReadContext} context
 * @param {string} id The id of a producer or of one of its aliases.
 * @returns {Promise<Producer>}
 */
export const getCanonicalProducer = async ({ companyId, transaction }, id) => {
  const producer = await Producer.findOne({ where: { id, companyId }, transaction });
  if (!producer) throw createNotFoundError('Producer', id);
  return producer.aliasOfId ? Producer.findByPk(producer.aliasOfId, { transaction }) : producer;
};

/**
 * Makes a deleted producer usable for a late receipt. It is restored as archived or, if its VAT
 * number has been added again, becomes an alias of that producer.
 * @param {WriteContext} context
 * @param {string} id
 * @returns {Promise<Producer>} The live producer.
 */
export const restoreProducer = async (context, id) => {
  const { version, transaction } = context;
  const producer = await getCanonicalProducer(context, id);
  const successor = await findProducerByVat(context, producer.vat);
  if (!successor) {
    return producer.update({ deleted: false, archived: true, version }, { transaction });
  }
  await Producer.update(
    { deleted: false, aliasOfId: successor.id, version },
    { where: { [Op.or]: [{ id: producer.id }, { aliasOfId: producer.id }] }, transaction },
  );
  return successor;
};

/**
 * Inserts new producers and replaces the fields of existing ones. Each batch gets its own version,
 * because a sync page never splits a version.
 * @param {WriteContext} context
 * @param {({id: string} & import('@kantari/core').ProducerFields)[]} producers Each id is new or
 *   belongs to the company.
 * @returns {Promise<void>}
 */
export const saveProducers = async (context, producers) => {
  const { companyId, transaction } = context;
  const batchCount = Math.ceil(producers.length / BATCH_ROW_COUNT);
  const firstVersion = (await incrementVersion(context, batchCount)) - batchCount + 1;
  const sharedValues = { companyId, archived: false, deleted: false, updatedAt: new Date() };
  const rows = producers.map((producer, index) => {
    const version = firstVersion + Math.floor(index / BATCH_ROW_COUNT);
    return toColumns(Producer, { ...producer, ...sharedValues, version });
  });
  await Producer.sequelize.query(UPSERT_PRODUCERS_SQL, {
    bind: [JSON.stringify(rows)],
    transaction,
  });
};
