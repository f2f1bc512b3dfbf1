import { SETUP_STEPS } from '@kantari/core';

import { Company } from './company.model.js';

/** @import { ReadContext, WriteContext } from '../database/transactions.service.js' */

// The database clock is a lower bound, so versions keep rising after a restore from a backup.
const INCREMENT_VERSION_SQL = `
  UPDATE companies
  SET sync_version =
    greatest(sync_version + $2, (extract(epoch FROM clock_timestamp()) * 1000)::bigint)
  WHERE id = $1
  RETURNING sync_version`;

/**
 * Takes the company's row lock until the end of the transaction.
 * @param {Required<ReadContext>} context
 * @param {number} [versionCount] The number of consecutive versions to reserve.
 * @returns {Promise<number>} The company's new version, which is the last reserved one.
 */
export const incrementVersion = async ({ companyId, transaction }, versionCount = 1) => {
  const [[row]] = await Company.sequelize.query(INCREMENT_VERSION_SQL, {
    bind: [companyId, versionCount],
    transaction,
  });
  return Number(row.sync_version);
};

/**
 * @param {Company} company
 * @returns {import('@kantari/core').Company}
 */
export const serializeCompany = (company) => {
  const { syncVersion, ...fields } = company.get();
  return fields;
};

/**
 * @param {ReadContext} context
 * @returns {Promise<Company>}
 */
export const getCompany = ({ companyId, transaction }) =>
  Company.findByPk(companyId, { transaction, rejectOnEmpty: true });

/**
 * @param {WriteContext} context
 * @param {string[]} steps
 * @returns {Promise<Company>}
 */
export const completeSetupSteps = async (context, steps) => {
  const { version, transaction } = context;
  const company = await getCompany(context);
  const completedSetupSteps = SETUP_STEPS.filter(
    (step) => steps.includes(step) || company.completedSetupSteps.includes(step),
  );
  if (completedSetupSteps.length === company.completedSetupSteps.length) return company;
  return company.update({ completedSetupSteps, version }, { transaction });
};
