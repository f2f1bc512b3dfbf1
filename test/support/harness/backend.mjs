import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from '../../../dev/services/database.mjs';
import { findFreePort, getLoopbackUrl } from '../../../dev/services/ports.mjs';
import { waitUntilResponding } from '../../../dev/services/processes.mjs';
import {
  createServerEnvironment,
  runServerScript,
  startServer,
} from '../../../dev/services/server.mjs';
import { startMailbox } from './mailbox.mjs';

/**
 * @typedef {object} ServerInstance
 * @property {string} url The same after a restart.
 * @property {() => Promise<void>} start
 * @property {() => Promise<number | null>} stop Sends SIGTERM and resolves to the exit code.
 * @property {() => Promise<null>} kill Sends SIGKILL.
 * @property {() => Promise<void>} restart Stops it if it is running, and starts it.
 * @property {() => number} getPid
 * @property {() => string} getOutput
 */

/**
 * @typedef {object} TestBackend
 * @property {string} url
 * @property {Record<string, string>} environment
 * @property {string} databaseUrl
 * @property {string} mediaDirectory
 * @property {import('./mailbox.mjs').Mailbox} mailbox
 * @property {ServerInstance} server
 * @property {() => Promise<ServerInstance>} addServer Another instance on the same data.
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} queryDatabase
 * @property {() => Promise<void>} stop Stops every server and deletes the database and the media.
 */

const createServerInstance = (port, environment) => {
  const url = getLoopbackUrl(port);
  let subprocess;
  const start = () => {
    subprocess = startServer({ port, environment });
    return waitUntilResponding(subprocess, `${url}/health`);
  };

  return {
    url,
    start,
    stop: () => subprocess.stop(),
    kill: () => subprocess.stop('SIGKILL'),
    restart: async () => {
      await subprocess.stop();
      await start();
    },
    getPid: () => subprocess.pid,
    getOutput: () => subprocess.getOutput(),
  };
};

/**
 * Starts the built server on a new database of the PostgreSQL server at `DATABASE_URL`. Outside
 * Jest, call `buildServer` first.
 * @param {Record<string, string>} [environmentOverrides] Server settings.
 * @returns {Promise<TestBackend>}
 */
export const startBackend = async (environmentOverrides) => {
  const cleanups = [];
  const stop = async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  };

  try {
    const databaseUrl = replaceDatabaseName(
      getDatabaseUrl(),
      `kantari_test_${randomBytes(6).toString('hex')}`,
    );
    await ensureDatabase(databaseUrl);
    cleanups.push(() => dropDatabase(databaseUrl));

    const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'kantari-media-'));
    cleanups.push(() => rm(mediaDirectory, { recursive: true, force: true }));

    const mailbox = await startMailbox();
    cleanups.push(mailbox.stop);

    const environment = {
      ...createServerEnvironment({ databaseUrl, smtpPort: mailbox.port, mediaDirectory }),
      EMAIL_RETRY_DELAY_SECONDS: '0.1',
      ...environmentOverrides,
    };
    await runServerScript('migrate', environment);

    const addServer = async () => {
      const instance = createServerInstance(await findFreePort(), environment);
      await instance.start();
      cleanups.push(instance.kill);
      return instance;
    };
    const server = await addServer();

    return {
      url: server.url,
      environment,
      databaseUrl,
      mediaDirectory,
      mailbox,
      server,
      addServer,
      queryDatabase: (sql, values) => queryDatabase(databaseUrl, sql, values),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
};
