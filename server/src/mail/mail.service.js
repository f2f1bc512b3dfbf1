import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

import { CONFIG } from '../config/config.js';
import { JobsService } from '../jobs/jobs.service.js';

const MAX_ATTEMPT_COUNT = 5;

// An unresponsive SMTP server fails the attempt before its job expires and runs a second time.
const SMTP_TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 45_000,
};

const toSingleLine = (text) => text.replace(/\s+/g, ' ');

/**
 * @typedef {object} Email
 * @property {string} fromName
 * @property {string} to
 * @property {string} messageKey The part of the Message-ID before the domain.
 * @property {string} subject
 * @property {string} text
 * @property {string} html
 * @property {{filename: string, content: Buffer, contentType: string}[]} [attachments]
 */

/**
 * @typedef {object} EmailWorker
 * @property {string} queueName
 * @property {number} concurrency
 * @property {(data: object) => Promise<Email | null>} composeEmail Null drops an obsolete job.
 * @property {(data: object, email: Email) => Promise<unknown>} [onSent]
 * @property {(data: object) => Promise<unknown>} [onFailed] Called after the last attempt.
 */

/** Delivers queued email through SMTP, at least once. */
@Injectable()
@Dependencies(CONFIG, JobsService)
export class MailService {
  logger = new Logger(MailService.name);

  constructor(config, jobs) {
    this.config = config;
    this.jobs = jobs;
    this.transport = createTransport({ ...SMTP_TIMEOUTS, url: config.smtpUrl });
  }

  /** @param {EmailWorker} worker */
  startWorker(worker) {
    const { queueName, concurrency } = worker;
    const handleJob = (job) => this.#attemptDelivery(job, worker);
    this.jobs.startWorker({ queueName, concurrency, handleJob });
  }

  // Only an SMTP failure counts as an attempt. After any other error the queue runs the job again.
  async #attemptDelivery(job, worker) {
    const email = await worker.composeEmail(job.data);
    if (!email) return;
    try {
      await this.#sendEmail(email);
    } catch (error) {
      await this.#handleSmtpFailure(job, worker, error);
      return;
    }
    await worker.onSent?.(job.data, email);
  }

  async #handleSmtpFailure(job, worker, error) {
    const attemptCount = (job.data.attemptCount ?? 0) + 1;
    const data = { ...job.data, attemptCount };
    this.logger.warn({ msg: 'SMTP delivery failed', queueName: job.name, ...data, err: error });
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      await worker.onFailed?.(job.data);
      return;
    }
    const delaySeconds = this.config.emailRetryDelaySeconds * 2 ** (attemptCount - 1);
    await this.jobs.reschedule(job, data, delaySeconds);
  }

  #sendEmail({ fromName, messageKey, subject, ...content }) {
    const [sender] = parseAddresses(this.config.mailFrom);
    return this.transport.sendMail({
      ...content,
      from: { name: sender.name || toSingleLine(fromName), address: sender.address },
      subject: toSingleLine(subject),
      messageId: `<${messageKey}@${sender.address.split('@').at(-1)}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  }
}
