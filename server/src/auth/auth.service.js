import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { ApiError } from '../http/apiError.js';
import { User } from '../users/user.model.js';
import { NO_CREDENTIALS } from '../users/users.store.js';
import { limitAttempts } from './attemptLimit.js';
import { createAccessRevokedError, createInvalidCredentialsError } from './authErrors.js';
import { hashPassword, verifyOneTimeCode, verifyPassword } from './credentials.js';
import { Session } from './session.model.js';
import { createSession, revokeSessions } from './sessions.store.js';

/** @import * as core from '@kantari/core' */
/** @import * as z from 'zod' */
/** @import { ActiveSession, NewSession } from './sessions.store.js' */

const authenticateUser = async ({ email, ipAddress }, verifySecret) => {
  const user = await User.findOne({ where: { email } });
  const isValid = await limitAttempts({ email, ipAddress }, () => verifySecret(user));
  if (!isValid) throw createInvalidCredentialsError();
  if (!user.active) throw createAccessRevokedError();
  return user;
};

/** Signs users in and out, and sets their passwords. */
@Injectable()
@Dependencies(TransactionsService)
export class AuthService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  /**
   * @param {z.infer<typeof core.loginInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<NewSession>}
   */
  async logIn({ email, password, ...deviceInput }, ipAddress) {
    const user = await authenticateUser({ email, ipAddress }, (account) =>
      account?.codeHash ? verifyOneTimeCode(account, password) : verifyPassword(account, password),
    );
    if (user.codeHash) {
      throw new ApiError(428, 'password_required', 'Send the one-time code to /auth/activate');
    }
    return this.#writeAsVerified(user, (context) => createSession(context, user, deviceInput));
  }

  /**
   * @param {z.infer<typeof core.activationInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<NewSession>}
   */
  async activateAccount({ email, code, newPassword, ...deviceInput }, ipAddress) {
    const user = await authenticateUser({ email, ipAddress }, (account) =>
      verifyOneTimeCode(account, code),
    );
    const passwordHash = await hashPassword(newPassword);
    return this.#writeAsVerified(user, async (context) => {
      await user.update({ ...NO_CREDENTIALS, passwordHash }, { transaction: context.transaction });
      return createSession(context, user, deviceInput);
    });
  }

  /**
   * @param {ActiveSession} session
   * @param {z.infer<typeof core.passwordInputSchema>} input
   * @param {string} ipAddress
   * @returns {Promise<void>}
   */
  async changePassword(session, { currentPassword, newPassword }, ipAddress) {
    const user = await User.findByPk(session.user.uid);
    const isValid = await limitAttempts({ email: user.email, ipAddress }, () =>
      verifyPassword(user, currentPassword),
    );
    if (!isValid) throw new ApiError(422, 'wrong_password', 'currentPassword is incorrect');

    const passwordHash = await hashPassword(newPassword);
    await this.#writeAsVerified(user, async (context) => {
      await user.update({ passwordHash }, { transaction: context.transaction });
      await revokeSessions(context, user.uid, session.tokenHash);
    });
  }

  /**
   * @param {ActiveSession} session
   * @returns {Promise<void>}
   */
  async logOut({ user, tokenHash }) {
    await this.transactions.write(user.companyId, ({ transaction }) =>
      Session.destroy({ where: { tokenHash }, transaction }),
    );
  }

  // Hashing is too slow for the company lock, so the verified secret may have been consumed or
  // reset by the time the lock is taken.
  #writeAsVerified({ uid, companyId, passwordHash, codeHash }, work) {
    return this.transactions.write(companyId, async (context) => {
      const matchCount = await User.count({
        where: { uid, passwordHash, codeHash },
        transaction: context.transaction,
      });
      if (matchCount === 0) throw createInvalidCredentialsError();
      return work(context);
    });
  }
}
