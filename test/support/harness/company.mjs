import { randomBytes } from 'node:crypto';

import {
  activateAccount,
  findOneTimeCode,
  inviteUser,
  runCreateCompany,
} from '../../../dev/api/accounts.mjs';

/** @import { Account } from '../../../dev/api/accounts.mjs' */
/** @import { TestBackend } from './backend.mjs' */

const DEFAULT_COMPANY = { name: 'Arta Olive Mill', vat: '100000090', language: 'en' };
const DISPLAY_NAMES = {
  admin: 'Maria Karali',
  operator: 'Nikos Stathakis',
  accountant: 'Eleni Zafeiriou',
};

const generateLogin = (role) => ({
  role,
  displayName: DISPLAY_NAMES[role],
  email: `${role}.${randomBytes(4).toString('hex')}@company.example`,
  password: randomBytes(12).toString('base64url'),
});

/**
 * Invites a user, and activates the account with the emailed code and a generated password.
 * @param {TestBackend} backend
 * @param {Account} admin
 * @param {'operator' | 'admin' | 'accountant'} role
 * @returns {Promise<Account>}
 */
const addUser = async (backend, admin, role) => {
  const login = generateLogin(role);
  await inviteUser(admin, login);
  const invitation = await backend.mailbox.waitForMessageTo(login.email);
  return activateAccount(backend, login, findOneTimeCode(invitation.text));
};

/**
 * Creates a company with the default catalogue and a signed-in user of each role.
 * @param {TestBackend} backend
 * @param {{name?: string, vat?: string, language?: 'en' | 'el'}} [details]
 * @returns {Promise<{company: import('@kantari/core').Company, products: import('@kantari/core').Product[], admin: Account, operator: Account, accountant: Account}>}
 */
export const createCompany = async (backend, details) => {
  const adminLogin = generateLogin('admin');
  const code = await runCreateCompany(backend, { ...DEFAULT_COMPANY, ...details }, adminLogin);
  const admin = await activateAccount(backend, adminLogin, code);
  const [operator, accountant] = await Promise.all([
    addUser(backend, admin, 'operator'),
    addUser(backend, admin, 'accountant'),
  ]);
  const { company, products } = await admin.api.pullAll();
  return { company, products, admin, operator, accountant };
};
