import { DEFAULT_TIME_ZONE, DEFAULT_TOLERANCE_PCT, SETUP_STEPS } from '@kantari/core';
import moment from 'moment-timezone';

import { DEMO_LOGINS } from '../demoLogins.mjs';
import { waitUntil } from '../services/waitUntil.mjs';
import { seedCompany, seedUsers } from './accounts.mjs';
import { appendVatCheckDigit, seedProducers } from './producers.mjs';
import { seedReceipts } from './receipts.mjs';
import { SEASON_DAY_COUNT } from './schedule.mjs';

/** @import { Account } from '../api/accounts.mjs' */

const EMAIL_TIMEOUT_MS = 600_000;

const MILL = {
  name: 'Ελαιουργείο Καραλή Α.Ε.',
  vat: appendVatCheckDigit(80123456),
  taxOffice: 'Άρτας',
  address: '4ο χλμ. Άρτας–Κομποτίου, 471 00 Άρτα',
  phone: '26810 00420',
};

const EMPTY_COMPANY = {
  name: 'Συσκευαστήριο Δημητρίου Ι.Κ.Ε.',
  vat: appendVatCheckDigit(80765432),
};

// Until its email is sent, every receipt is listed under Attention.
const waitUntilEmailsAreSent = ({ api }) =>
  waitUntil(
    async () => (await api.pullAll()).receipts.every(({ emailState }) => emailState !== 'queued'),
    { description: 'the receipt emails', timeoutMs: EMAIL_TIMEOUT_MS, intervalMs: 1000 },
  );

const seedMill = async (backend, language) => {
  const admin = await seedCompany(backend, { ...MILL, language }, DEMO_LOGINS.admin);
  await admin.api.request('PUT', '/admin/company', {
    ...MILL,
    language,
    seasonStart: moment
      .tz(DEFAULT_TIME_ZONE)
      .subtract(SEASON_DAY_COUNT, 'days')
      .format('YYYY-MM-DD'),
    defaultTolerancePct: DEFAULT_TOLERANCE_PCT,
  });
  await admin.api.request('POST', '/admin/company/setup-steps', { steps: SETUP_STEPS });

  const accounts = await seedUsers(backend, admin);
  await seedReceipts(accounts, await seedProducers(admin));
  await waitUntilEmailsAreSent(admin);
  return accounts;
};

/**
 * Creates a mill in mid-season and an empty company, through the server's commands and API.
 * Running it again completes an interrupted run and duplicates nothing.
 * @param {import('../services/server.mjs').Backend} backend
 * @param {{language?: 'en' | 'el'}} [options] The language of the catalogue, notes and PDFs.
 * @returns {Promise<Record<keyof typeof DEMO_LOGINS, Account>>}
 */
export const seedDemoData = async (backend, { language = 'en' } = {}) => {
  const [millAccounts, emptyCompanyAdmin] = await Promise.all([
    seedMill(backend, language),
    seedCompany(backend, { ...EMPTY_COMPANY, language }, DEMO_LOGINS.emptyCompanyAdmin),
  ]);
  return { ...millAccounts, emptyCompanyAdmin };
};
