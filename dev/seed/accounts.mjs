import {
  activateAccount,
  inviteUser,
  runCreateCompany,
  runResetPassword,
} from '../api/accounts.mjs';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demoLogins.mjs';

/** @import { Account } from '../api/accounts.mjs' */
/** @import { Backend } from '../services/server.mjs' */

const OPEN_INVITATION = {
  email: 'invited@mill.example',
  displayName: 'Γιάννης Λιόλιος',
  role: 'operator',
};

const activateDemoAccount = (backend, login, code) =>
  activateAccount(backend, { ...login, password: DEMO_PASSWORD }, code);

const disableUser = (admin, { uid }) =>
  admin.api.request('PATCH', `/admin/operators/${uid}`, { active: false });

/**
 * @param {Backend} backend
 * @param {{name: string, vat: string, language: string}} company
 * @param {import('../demoLogins.mjs').DemoLogin} adminLogin
 * @returns {Promise<Account>} The company's admin.
 */
export const seedCompany = async (backend, company, adminLogin) => {
  const code = await runCreateCompany(backend, company, adminLogin).catch((creationError) =>
    // After an interrupted run the company exists, and its admin needs only a new code.
    runResetPassword(backend, adminLogin.email).catch(() => {
      throw creationError;
    }),
  );
  return activateDemoAccount(backend, adminLogin, code);
};

/**
 * Adds the other demo logins, an open invitation and the admin's notice of a disabled user.
 * @param {Backend} backend
 * @param {Account} admin
 * @returns {Promise<Record<'admin' | 'operator' | 'accountant' | 'disabledOperator', Account>>}
 */
export const seedUsers = async (backend, admin) => {
  const addUser = async (login) => {
    await inviteUser(admin, login);
    return activateDemoAccount(backend, login, await runResetPassword(backend, login.email));
  };
  const [operator, accountant, disabledOperator] = await Promise.all(
    [DEMO_LOGINS.operator, DEMO_LOGINS.accountant, DEMO_LOGINS.disabledOperator].map(addUser),
  );
  await inviteUser(admin, OPEN_INVITATION);

  await disableUser(admin, disabledOperator.user);
  // The server refuses this request, and tells the admin of the record that is left on the phone.
  await disabledOperator.api.send('GET', '/sync?since=0', undefined, { 'X-Pending-Count': '1' });

  return { admin, operator, accountant, disabledOperator };
};
