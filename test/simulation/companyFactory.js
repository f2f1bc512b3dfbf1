import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { Pool } from 'pg';

import { createApiClient } from '../../dev/api/client.mjs';
import { SERVER_DIRECTORY } from '../../dev/services/server.mjs';
import { waitUntil } from '../../dev/services/waitUntil.mjs';

/** @import { ApiClient } from '../../dev/api/client.mjs' */
/** @import { ServerInstance, TestBackend } from '../support/harness/backend.mjs' */

export const PHONE_COUNT = 3;
export const RECOVERY_TIMEOUT_MS = 120_000;

// A hash names its own cost, so the server verifies this one in under a millisecond.
const CHEAP_HASH_OPTIONS = { memoryCost: 1024, timeCost: 1, parallelism: 1 };

const CREATE_COMPANY_SQL = `
  WITH company AS (
    INSERT INTO companies (id, name, vat, tax_office, address, language, time_zone, season_start,
      default_tolerance_pct, version, sync_version)
    VALUES ($1, 'Arta Olive Mill', '100000090', '', '', 'en', 'Europe/Athens', '2000-01-01', 3, 1, 1)
  ), product AS (
    INSERT INTO products (id, company_id, name, active, sort_index, version)
    VALUES (gen_random_uuid(), $1, 'Olives', true, 0, 1) RETURNING id
  ), size AS (
    INSERT INTO product_sizes (product_id, id, label, crate_weight_kg, sort_index)
    SELECT id, gen_random_uuid(), 'Standard', 2, 0 FROM product
  )
  INSERT INTO users (uid, company_id, email, display_name, role, active, password_hash)
  SELECT uid, $1, email, role, role, true, $3
  FROM json_to_recordset($2) AS account (uid uuid, email text, role text)`;

/** @typedef {{uid: string, role: string, email: string, password: string}} Login */

/**
 * @typedef {object} SimulatedCompany
 * @property {string} emailDomain Unique to the company.
 * @property {string[]} serverUrls
 * @property {Login} admin
 * @property {Login[]} operators One per phone.
 * @property {<Result>(sendRequests: (api: ApiClient) => Promise<Result>) => Promise<Result>} callAsAdmin
 *   Bypasses the phones' faults, and repeats the call while the server is unavailable.
 * @property {() => Promise<unknown>} waitForJobs
 * @property {(checksum: string) => boolean} hasPhotoFile
 * @property {() => import('../support/harness/mailbox.mjs').Message[]} takeEmails
 */

const retryWhileUnavailable = (sendRequests) =>
  waitUntil(
    () =>
      sendRequests().catch((error) => {
        // An error without a status is a failed connection.
        if (error.status && error.status !== 503) throw error;
      }),
    { description: 'the server to answer', timeoutMs: RECOVERY_TIMEOUT_MS },
  );

const takeMessages = ({ messages }, emailDomain) => {
  const matches = messages.filter(({ recipients }) => recipients[0].endsWith(`@${emailDomain}`));
  matches.forEach((message) => messages.splice(messages.indexOf(message), 1));
  return matches;
};

/**
 * Inserts companies with SQL, since `create-company` and three invitations cost more than a run.
 * @param {TestBackend} backend
 * @param {ServerInstance[]} servers
 * @returns {Promise<{createCompany: () => Promise<SimulatedCompany>, close: () => Promise<void>}>}
 */
export const openCompanyFactory = async (backend, servers) => {
  const argon2 = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('argon2');
  const password = randomUUID();
  const passwordHash = await argon2.hash(password, CHEAP_HASH_OPTIONS);
  const pool = new Pool({ connectionString: backend.databaseUrl, max: 2 });
  // An interrupt drops the database under the pool's idle connections.
  pool.on('error', () => {});

  const hasNoJobs = async (companyId) =>
    (await pool.query('SELECT FROM pgboss.job WHERE data @> $1', [{ companyId }])).rowCount === 0;

  const createCompany = async () => {
    const companyId = randomUUID();
    const emailDomain = `${companyId}.example`;
    const [admin, ...operators] = ['admin', ...Array(PHONE_COUNT).fill('operator')].map(
      (role, index) => ({
        uid: randomUUID(),
        role,
        email: `${role}${index}@${emailDomain}`,
        password,
      }),
    );
    const accountsJson = JSON.stringify([admin, ...operators]);
    await pool.query(CREATE_COMPANY_SQL, [companyId, accountsJson, passwordHash]);

    const loginInput = { email: admin.email, password, deviceId: 'office', deviceName: 'Office' };
    const { token } = await retryWhileUnavailable(() =>
      createApiClient(backend.url).request('POST', '/auth/login', loginInput),
    );
    const api = createApiClient(backend.url, token);

    return {
      emailDomain,
      serverUrls: servers.map(({ url }) => url),
      admin,
      operators,
      callAsAdmin: (sendRequests) => retryWhileUnavailable(() => sendRequests(api)),
      waitForJobs: () =>
        waitUntil(() => hasNoJobs(companyId), {
          description: `the jobs of companyId=${companyId}`,
          timeoutMs: RECOVERY_TIMEOUT_MS,
        }),
      hasPhotoFile: (checksum) =>
        existsSync(path.join(backend.mediaDirectory, companyId, `${checksum}.jpg`)),
      takeEmails: () => takeMessages(backend.mailbox, emailDomain),
    };
  };

  return { createCompany, close: () => pool.end() };
};
