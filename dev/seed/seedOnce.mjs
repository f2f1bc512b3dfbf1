import { queryDatabase } from '../services/database.mjs';
import { seedDemoData } from './index.mjs';

// The marker is in the database, so that a new or dropped database is seeded again.
const MARKER_TABLE = 'dev_seed';

/**
 * Seeds the backend's database, unless an earlier run did so to the end.
 * @param {import('../services/server.mjs').Backend} backend
 * @returns {Promise<void>}
 */
export const seedOnce = async (backend) => {
  const databaseUrl = backend.environment.DATABASE_URL;
  const [{ marker }] = await queryDatabase(databaseUrl, 'SELECT to_regclass($1) AS marker', [
    MARKER_TABLE,
  ]);
  if (marker) return;

  console.log('Adding the demo data (first start only)…');
  await seedDemoData(backend);
  await queryDatabase(databaseUrl, `CREATE TABLE ${MARKER_TABLE} AS SELECT now() AS completed_at`);
};
