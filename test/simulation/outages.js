import { setTimeout as delay } from 'node:timers/promises';

/** @import { ServerInstance, TestBackend } from '../support/harness/backend.mjs' */

const OUTAGE_INTERVAL_MS = 1500;

const CUT_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid), xact_start IS NOT NULL AS "isInTransaction"
  FROM pg_stat_activity
  WHERE datname = current_database() AND application_name LIKE 'kantari%'`;

// Skips the two minutes within which the queue must run a failed or abandoned job again.
const AGE_JOBS_SQL = `
  UPDATE pgboss.job SET
    start_after = start_after - interval '2 minutes',
    started_on = started_on - interval '2 minutes'
  WHERE id IN (SELECT id FROM pgboss.job FOR UPDATE SKIP LOCKED)`;

/**
 * Alternately cuts every database connection of the servers, and kills and starts one of them.
 * @param {TestBackend} backend
 * @param {ServerInstance[]} servers
 * @param {(name: string) => void} countEvent
 * @returns {() => Promise<void>} The function that stops the outages.
 */
export const startOutages = (backend, servers, countEvent) => {
  let isStopped = false;

  const cutConnections = async () => {
    const connections = await backend.queryDatabase(CUT_CONNECTIONS_SQL);
    for (const { isInTransaction } of connections) {
      countEvent('fault.cutConnection');
      if (isInTransaction) countEvent('fault.cutTransaction');
    }
  };

  const killServer = async (server) => {
    const exitCode = await server.kill();
    if (exitCode !== null) {
      throw new Error(`The server had crashed with exitCode=${exitCode}:\n${server.getOutput()}`);
    }
    countEvent('fault.killedServer');
    await server.start();
  };

  const repeatOutages = async () => {
    for (let index = 0; !isStopped; index += 1) {
      await delay(OUTAGE_INTERVAL_MS);
      await cutConnections();
      await delay(OUTAGE_INTERVAL_MS);
      await killServer(servers[index % servers.length]);
      await backend.queryDatabase(AGE_JOBS_SQL);
    }
  };

  const settledLoop = Promise.allSettled([repeatOutages()]);
  return async () => {
    isStopped = true;
    const [{ reason }] = await settledLoop;
    if (reason) throw reason;
  };
};
