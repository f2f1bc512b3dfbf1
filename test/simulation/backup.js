import { cp, rename, rm } from 'node:fs/promises';

import { dropDatabase, queryDatabase, replaceDatabaseName } from '../../dev/services/database.mjs';

/**
 * Backs up the database and the photos, runs `makeChanges`, and then restores the backup.
 * @template Result
 * @param {import('../support/harness/backend.mjs').TestBackend} backend
 * @param {() => Promise<Result>} makeChanges
 * @returns {Promise<Result>}
 */
export const restoreBackupAfter = async ({ databaseUrl, mediaDirectory, server }, makeChanges) => {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  const backupDirectory = `${mediaDirectory}-backup`;
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');

  try {
    // A template database must have no connections.
    await server.stop();
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${backupName} TEMPLATE ${databaseName}`);
    await cp(mediaDirectory, backupDirectory, { recursive: true });
    await server.start();

    const result = await makeChanges();

    await server.stop();
    await dropDatabase(databaseUrl);
    await queryDatabase(maintenanceUrl, `ALTER DATABASE ${backupName} RENAME TO ${databaseName}`);
    await rm(mediaDirectory, { recursive: true });
    await rename(backupDirectory, mediaDirectory);
    await server.start();
    return result;
  } finally {
    await dropDatabase(replaceDatabaseName(databaseUrl, backupName));
    await rm(backupDirectory, { recursive: true, force: true });
  }
};
