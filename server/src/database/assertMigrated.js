import { readdir } from 'node:fs/promises';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);

/**
 * Rejects unless each migration of this release has been applied.
 * @param {import('sequelize').Sequelize} sequelize
 * @returns {Promise<void>}
 */
export const assertMigrated = async (sequelize) => {
  const hasHistory = await sequelize.getQueryInterface().tableExists('SequelizeMeta');
  const [rows] = hasHistory ? await sequelize.query('SELECT name FROM "SequelizeMeta"') : [[]];
  const appliedNames = new Set(rows.map(({ name }) => name));
  const pendingNames = (await readdir(MIGRATIONS_URL)).filter(
    (name) => name.endsWith('.cjs') && !appliedNames.has(name),
  );
  if (pendingNames.length > 0) {
    throw new Error(`Run "npm run migrate" first. Pending migrations: ${pendingNames.join(', ')}`);
  }
};
