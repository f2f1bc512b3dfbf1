import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { createNotFoundError } from '../http/apiError.js';
import { JobsService, QUEUES } from '../jobs/jobs.service.js';
import { User } from '../users/user.model.js';
import { Notice } from './notice.model.js';

/** Tells admins about unsent work on the phones of disabled users. */
@Injectable()
@Dependencies(TransactionsService, JobsService)
export class NoticesService {
  constructor(transactions, jobs) {
    this.transactions = transactions;
    this.jobs = jobs;
  }

  /**
   * @param {import('../auth/sessions.store.js').ActiveSession} session
   * @param {number} pendingCount
   * @returns {Promise<void>}
   */
  reportUnsentWork({ user, deviceId }, pendingCount) {
    return this.transactions.write(user.companyId, async (context) => {
      const { companyId, transaction } = context;
      const [notice, isNew] = await Notice.findOrBuild({
        where: { companyId, userUid: user.uid, deviceId },
        transaction,
      });
      await notice.set({ pendingCount }).save({ transaction });
      if (!isNew) return;

      const admins = await User.findAll({
        where: { companyId, role: 'admin', active: true },
        transaction,
      });
      for (const admin of admins) {
        const data = { companyId, noticeId: notice.id, adminUid: admin.uid };
        await this.jobs.enqueue(context, QUEUES.revocationEmail, data);
      }
    });
  }

  /**
   * The row stays, so that the phone's next request does not notify the admins again.
   * @param {{companyId: string}} caller
   * @param {string} id
   * @returns {Promise<void>}
   */
  dismissNotice({ companyId }, id) {
    return this.transactions.write(companyId, async ({ transaction }) => {
      const [rowCount] = await Notice.update(
        { isDismissed: true },
        { where: { id, companyId }, transaction },
      );
      if (rowCount === 0) throw createNotFoundError('Notice', id);
    });
  }
}
