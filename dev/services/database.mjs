import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/kantari_dev';
const DATABASE_URL_FORMAT = 'postgres://user:password@host:5432/database';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** @returns {string} */
export const getDatabaseUrl = () => {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new Error(`DATABASE_URL must have the form ${DATABASE_URL_FORMAT}.`);
  }
  return databaseUrl;
};

/**
 * @param {string} databaseUrl
 * @param {string} databaseName
 * @returns {string} The URL of another database on the same server.
 */
export const replaceDatabaseName = (databaseUrl, databaseName) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
};

/**
 * Runs one statement on a connection of its own.
 * @param {string} databaseUrl
 * @param {string} sql
 * @param {unknown[]} [values]
 * @returns {Promise<object[]>} The rows.
 */
export const queryDatabase = async (databaseUrl, sql, values) => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const queryMaintenanceDatabase = (databaseUrl, sql) =>
  queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);

const getDatabaseIdentifier = (databaseUrl) =>
  escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));

const createMissingDatabase = async (databaseUrl) => {
  const identifier = getDatabaseIdentifier(databaseUrl);
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    // A cluster created without a locale defaults to SQL_ASCII, which counts Greek text in bytes.
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
};

/**
 * Creates the database unless it exists. A failure says what to set, without the password.
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export const ensureDatabase = (databaseUrl) =>
  createMissingDatabase(databaseUrl).catch((error) => {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot open or create the database ${host}${pathname}: ${error.message || error.code}.\n` +
        `Start PostgreSQL, or set DATABASE_URL=${DATABASE_URL_FORMAT} for a user who may create databases.`,
    );
  });

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export const dropDatabase = async (databaseUrl) => {
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
};
