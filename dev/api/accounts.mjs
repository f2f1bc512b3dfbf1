import { runServerScript } from '../services/server.mjs';
import { createApiClient } from './client.mjs';

/** @import { Backend } from '../services/server.mjs' */

/** @typedef {{email: string, password: string, displayName: string, role: string}} Login */

/**
 * A user who is signed in on a device of their own.
 * @typedef {object} Account
 * @property {string} email
 * @property {string} password
 * @property {string} token
 * @property {string} devicePrefix
 * @property {import('@kantari/core').User} user
 * @property {import('./client.mjs').ApiClient} api
 */

/**
 * @param {string} text An invitation email, or the output of a server command.
 * @returns {string}
 */
export const findOneTimeCode = (text) => {
  const [code] = text.match(/[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}/) ?? [];
  if (!code) throw new Error(`text has no one-time code: ${text}`);
  return code;
};

/**
 * @param {Backend} backend
 * @param {{name: string, vat: string, language: string}} company
 * @param {Login} adminLogin
 * @returns {Promise<string>} The admin's one-time code.
 */
export const runCreateCompany = async (backend, { name, vat, language }, adminLogin) => {
  const options = {
    name,
    vat,
    language,
    'admin-email': adminLogin.email,
    'admin-name': adminLogin.displayName,
  };
  return findOneTimeCode(await runServerScript('create-company', backend.environment, options));
};

/**
 * @param {Backend} backend
 * @param {string} email
 * @returns {Promise<string>} The user's new one-time code.
 */
export const runResetPassword = async (backend, email) =>
  findOneTimeCode(await runServerScript('reset-password', backend.environment, { email }));

/**
 * @param {Account} admin
 * @param {Omit<Login, 'password'>} login
 * @returns {Promise<import('@kantari/core').User>}
 */
export const inviteUser = (admin, { email, displayName, role }) =>
  admin.api.request('POST', '/admin/operators', { email, displayName, role });

/**
 * Exchanges a one-time code for the login's password and a session.
 * @param {Backend} backend
 * @param {Login} login
 * @param {string} code
 * @returns {Promise<Account>}
 */
export const activateAccount = async (backend, { email, password }, code) => {
  const session = await createApiClient(backend.url).request('POST', '/auth/activate', {
    email,
    code,
    newPassword: password,
    deviceId: `device of ${email}`,
    deviceName: 'Galaxy A16',
  });
  return { ...session, email, password, api: createApiClient(backend.url, session.token) };
};
