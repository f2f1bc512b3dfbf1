import { randomBytes } from 'node:crypto';

import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/kantari_dev';

const getDatabaseUrl = (name) => Object.assign(new URL(SERVER_URL), { pathname: name }).href;

const connectClient = async (name) => {
  const client = new pg.Client(getDatabaseUrl(name));
  await client.connect().catch((cause) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${cause.message || cause.code}. Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  return client;
};

const runQuery = async (name, sql, values) => {
  const client = await connectClient(name);
  const { rows } = await client.query(sql, values).finally(() => client.end());
  return rows;
};

/**
 * @typedef {object} TestDatabase
 * @property {string} url
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} query
 * @property {() => Promise<pg.Client>} connect The caller ends the connection.
 * @property {() => Promise<void>} startOutage Cuts the server's connections and refuses new ones.
 * @property {() => Promise<unknown>} endOutage
 * @property {() => Promise<unknown>} drop
 */

/** @returns {Promise<TestDatabase>} A new, empty database on the server at `DATABASE_URL`. */
export const createDatabase = async () => {
  const name = `kantari_test_${randomBytes(6).toString('hex')}`;
  const setConnectionsAllowed = (isAllowed) =>
    runQuery('postgres', `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);

  await runQuery('postgres', `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    query: (sql, values) => runQuery(name, sql, values),
    connect: () => connectClient(name),
    startOutage: async () => {
      await setConnectionsAllowed(false);
      await runQuery(
        'postgres',
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND application_name LIKE 'kantari%'`,
        [name],
      );
    },
    endOutage: () => setConnectionsAllowed(true),
    drop: () => runQuery('postgres', `DROP DATABASE ${name} WITH (FORCE)`),
  };
};
