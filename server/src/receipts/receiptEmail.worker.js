import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { QUEUES } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { renderReceiptEmail } from '../mail/templates/receiptEmail.js';
import { getCanonicalProducer } from '../producers/producers.store.js';
import { Receipt } from './receipt.model.js';
import { ReceiptPdfService } from './receiptPdf.service.js';
import { findReceipts } from './receipts.store.js';

// Mail providers commonly allow few concurrent connections per account.
const CONCURRENCY = 3;

// Matches nothing once the email has an outcome, or a correction or resend has superseded it.
const getPendingCondition = ({ receiptId, emailId }) => ({
  id: receiptId,
  emailId,
  emailState: 'queued',
});

/** Emails each queued receipt to its producer and records the outcome. */
@Injectable()
@Dependencies(TransactionsService, MailService, ReceiptPdfService)
export class ReceiptEmailWorker {
  constructor(transactions, mail, pdfs) {
    this.transactions = transactions;
    this.mail = mail;
    this.pdfs = pdfs;
  }

  onApplicationBootstrap() {
    this.mail.startWorker({
      queueName: QUEUES.receiptEmail,
      concurrency: CONCURRENCY,
      composeEmail: (data) => this.#composeEmail(data),
      onSent: (data, { to }) =>
        this.#saveOutcome(data, { emailState: 'sent', sentAt: new Date(), sentTo: to }),
      onFailed: (data) => this.#saveOutcome(data, { emailState: 'failed' }),
    });
  }

  async #composeEmail(data) {
    const { companyId, emailId } = data;
    const [receipt] = await this.transactions.read(companyId, (context) =>
      findReceipts(context, getPendingCondition(data)),
    );
    if (!receipt) return null;

    const producer = await getCanonicalProducer({ companyId }, receipt.producerId);
    if (producer.email === null) {
      await this.#saveOutcome(data, { emailState: 'no_address' });
      return null;
    }
    const { fileName, content } = await this.pdfs.renderPdf(companyId, receipt);
    return {
      ...renderReceiptEmail(receipt),
      fromName: receipt.snapshot.company.name,
      to: producer.email,
      messageKey: `receipt.${emailId}`,
      attachments: [{ filename: fileName, content, contentType: 'application/pdf' }],
    };
  }

  #saveOutcome(data, outcome) {
    return this.transactions.write(data.companyId, ({ version, transaction }) =>
      Receipt.update({ ...outcome, version }, { where: getPendingCondition(data), transaction }),
    );
  }
}
