import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { CODE_LIFETIME_DAYS, createOneTimeCode } from '../auth/credentials.js';
import { getCompany } from '../companies/companies.store.js';
import { QUEUES } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { renderInvitationEmail } from '../mail/templates/invitationEmail.js';
import { User } from './user.model.js';

// Each attempt creates its own code, so the plaintext exists only in memory and in the email.
const composeEmail = async ({ uid, invitationId }) => {
  const { code, ...codeAttributes } = await createOneTimeCode();
  const [, [user]] = await User.update(codeAttributes, {
    where: { uid, invitationId, active: true },
    returning: true,
  });
  if (!user) return null;

  const company = await getCompany({ companyId: user.companyId });
  return {
    ...renderInvitationEmail({ company, user, code, lifetimeDays: CODE_LIFETIME_DAYS }),
    fromName: company.name,
    to: user.email,
    // A mailbox would discard the newer code as a duplicate if the Message-ID were stable.
    messageKey: `invitation.${randomUUID()}`,
  };
};

/** Emails the one-time code of each invitation. */
@Injectable()
@Dependencies(MailService)
export class InvitationEmailWorker {
  constructor(mail) {
    this.mail = mail;
  }

  onApplicationBootstrap() {
    this.mail.startWorker({ queueName: QUEUES.invitationEmail, concurrency: 1, composeEmail });
  }
}
