import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { Op } from 'sequelize';

import { revokeSessions } from '../auth/sessions.store.js';
import { completeSetupSteps } from '../companies/companies.store.js';
import { TransactionsService } from '../database/transactions.service.js';
import { ApiError } from '../http/apiError.js';
import { JobsService, QUEUES } from '../jobs/jobs.service.js';
import { Notice } from '../notices/notice.model.js';
import { User } from './user.model.js';
import { createUser, getUser, NO_CREDENTIALS, serializeUser } from './users.store.js';

/** @import { User as UserProfile } from '@kantari/core' */

// An invited admin does not count until the first sign-in: the invitation may never arrive.
const assertNotLastAdmin = async ({ companyId, transaction }, { uid, role, active }) => {
  if (role !== 'admin' || !active) return;
  const otherAdminCount = await User.count({
    where: { companyId, role, active, uid: { [Op.ne]: uid }, passwordHash: { [Op.ne]: null } },
    transaction,
  });
  if (otherAdminCount === 0) {
    throw new ApiError(409, 'last_admin', `User uid=${uid} is the last active admin`);
  }
};

/** Invites, disables and enables the users of a company. */
@Injectable()
@Dependencies(TransactionsService, JobsService)
export class UsersService {
  constructor(transactions, jobs) {
    this.transactions = transactions;
    this.jobs = jobs;
  }

  /**
   * @param {{companyId: string}} caller
   * @returns {Promise<{users: UserProfile[]}>}
   */
  async listUsers({ companyId }) {
    const users = await this.transactions.read(companyId, ({ transaction }) =>
      User.findAll({ where: { companyId }, order: ['displayName', 'email'], transaction }),
    );
    return { users: users.map(serializeUser) };
  }

  /**
   * @param {{companyId: string}} caller
   * @param {Pick<UserProfile, 'email' | 'displayName' | 'role'>} input
   * @returns {Promise<UserProfile>}
   */
  inviteUser({ companyId }, input) {
    return this.transactions.write(companyId, async (context) => {
      const { transaction } = context;
      const invitationId = randomUUID();
      const attributes = { ...input, ...NO_CREDENTIALS, invitationId };
      const stored = await User.findOne({ where: { companyId, email: input.email }, transaction });
      if (stored) {
        // Whatever the new role, the invitation removes the password.
        await assertNotLastAdmin(context, stored);
        await stored.update({ ...attributes, active: true }, { transaction });
        await revokeSessions(context, stored.uid);
      }
      const user = stored ?? (await createUser(context, attributes));

      await completeSetupSteps(context, ['invite_operator']);
      await this.jobs.enqueue(context, QUEUES.invitationEmail, { uid: user.uid, invitationId });
      return serializeUser(user);
    });
  }

  /**
   * @param {{companyId: string}} caller
   * @param {string} uid
   * @param {boolean} active
   * @returns {Promise<UserProfile>}
   */
  setUserActive({ companyId }, uid, active) {
    return this.transactions.write(companyId, async (context) => {
      const { transaction } = context;
      const user = await getUser(context, uid);
      if (user.active && !active) {
        await assertNotLastAdmin(context, user);
        // The notice of an earlier revocation would suppress the email about this one.
        await Notice.destroy({ where: { userUid: uid }, transaction });
      }
      // The sessions stay, so that each phone learns the cause and reports its unsent work.
      return serializeUser(await user.update({ active }, { transaction }));
    });
  }
}
