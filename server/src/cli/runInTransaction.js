import { Sequelize } from 'sequelize-typescript';

import { parseDatabaseUrl } from '../config/config.js';
import { assertMigrated } from '../database/assertMigrated.js';
import { createSequelizeOptions } from '../database/sequelizeOptions.js';

/**
 * Connects to `DATABASE_URL`, runs `work` in a transaction and disconnects.
 * @template Result
 * @param {(transaction: import('sequelize').Transaction) => Promise<Result>} work
 * @returns {Promise<Result>}
 */
export const runInTransaction = async (work) => {
  const sequelize = new Sequelize(parseDatabaseUrl(process.env), createSequelizeOptions());
  try {
    await assertMigrated(sequelize);
    return await sequelize.transaction(work);
  } finally {
    await sequelize.close();
  }
};
