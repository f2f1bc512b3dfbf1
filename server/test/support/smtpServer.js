import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil.js';

/** What the SMTP server received for one address, and how it answers. */
class Mailbox {
  /** @type {import('mailparser').ParsedMail[]} Each transmitted message, accepted or not. */
  attempts = [];

  /** @type {import('mailparser').ParsedMail[]} The accepted messages. */
  emails = [];

  rejectionCount = 0;

  pendingHold = null;

  rejectNext(count) {
    this.rejectionCount = count;
  }

  /** @returns {() => void} Lets the server answer the next message, which it holds until then. */
  holdNext() {
    let release;
    this.pendingHold = new Promise((resolve) => {
      release = resolve;
    });
    return release;
  }

  async receive(email) {
    const { pendingHold } = this;
    const isRejected = this.rejectionCount > 0;
    this.pendingHold = null;
    if (isRejected) this.rejectionCount -= 1;
    this.attempts.push(email);
    await pendingHold;
    if (isRejected) throw new Error('Mailbox unavailable');
    this.emails.push(email);
  }

  waitForEmails(count) {
    return waitUntil(() => this.emails.length >= count && this.emails);
  }

  waitForAttempts(count) {
    return waitUntil(() => this.attempts.length >= count && this.attempts);
  }
}

/**
 * Starts an SMTP server on a free local port.
 * @returns {Promise<{url: string, getMailbox: (address: string) => Mailbox, close: () => Promise<void>}>}
 */
export const startSmtpServer = async () => {
  const mailboxes = new Map();
  const getMailbox = (address) => {
    if (!mailboxes.has(address)) mailboxes.set(address, new Mailbox());
    return mailboxes.get(address);
  };
  const deliverEmail = async (stream, { rcptTo }) => {
    const email = await simpleParser(stream);
    await Promise.all(rcptTo.map(({ address }) => getMailbox(address).receive(email)));
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      deliverEmail(stream, envelope).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => {
    // Tests kill the sender in mid-message.
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getMailbox,
    close: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
};
