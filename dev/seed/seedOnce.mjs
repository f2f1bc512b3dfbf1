import { readdir } from 'node:fs/promises';

import { queryDatabase } from '../services/database.mjs';
import { seedDemoData } from './index.mjs';

// The marker is in the database, so that a new or dropped database is seeded again.
const MARKER_TABLE = 'dev_seed';

/**
 * Seeds the backend, unless an earlier run completed and its photo files exist. A new clone finds
 * the marker of an earlier clone, but not its files.
 * @param {import('../services/server.mjs').Backend} backend
 * @returns {Promise<void>}
 */
export const seedOnce = async (backend) => {
  const { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory } = backend.environment;
  const [{ marker }] = await queryDatabase(databaseUrl, 'SELECT to_regclass($1) AS marker', [
    MARKER_TABLE,
  ]);
  const hasPhotoFiles = (await readdir(mediaDirectory)).length > 0;
  if (marker && hasPhotoFiles) return;

  console.log('Adding the demo data (first start only)…');
  await queryDatabase(databaseUrl, `DROP TABLE IF EXISTS ${MARKER_TABLE}`);
  await seedDemoData(backend);
  await queryDatabase(databaseUrl, `CREATE TABLE ${MARKER_TABLE} AS SELECT now() AS completed_at`);
};
