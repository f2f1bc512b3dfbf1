import { Dependencies, Injectable } from '@nestjs/common';

import { getCompany } from '../companies/companies.store.js';
import { QUEUES } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { renderRevocationEmail } from '../mail/templates/revocationEmail.js';
import { getUser } from '../users/users.store.js';
import { findNotices } from './notices.store.js';

const composeEmail = async ({ companyId, noticeId, adminUid }) => {
  const [notice] = await findNotices({ companyId }, { id: noticeId });
  const admin = await getUser({ companyId }, adminUid);
  if (!notice || !admin.active) return null;

  const company = await getCompany({ companyId });
  return {
    ...renderRevocationEmail({ company, notice }),
    fromName: company.name,
    to: admin.email,
    messageKey: `revocation.${noticeId}.${adminUid}`,
  };
};

/** Emails each new notice to the admins. */
@Injectable()
@Dependencies(MailService)
export class RevocationEmailWorker {
  constructor(mail) {
    this.mail = mail;
  }

  onApplicationBootstrap() {
    this.mail.startWorker({ queueName: QUEUES.revocationEmail, concurrency: 1, composeEmail });
  }
}
