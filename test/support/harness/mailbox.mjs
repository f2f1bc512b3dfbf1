import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../../dev/services/ports.mjs';
import { waitUntil } from '../../../dev/services/waitUntil.mjs';

/**
 * @typedef {import('mailparser').ParsedMail & {recipients: string[]}} Message
 */

/**
 * @typedef {object} Mailbox
 * @property {number} port
 * @property {Message[]} messages In the order of arrival.
 * @property {(address: string) => Message[]} getMessagesTo
 * @property {(address: string, options?: {index?: number, timeoutMs?: number}) => Promise<Message>} waitForMessageTo
 *   `index` counts that address's messages from 0.
 * @property {(isRefusing: boolean) => void} setRefusing While true, every recipient gets a 451.
 * @property {() => Promise<void>} stop
 */

/**
 * Starts an SMTP server on a free loopback port.
 * @returns {Promise<Mailbox>}
 */
export const startMailbox = async () => {
  const messages = [];
  const state = { isRefusing: false };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (address, session, callback) => {
      if (!state.isRefusing) return callback();
      return callback(Object.assign(new Error('Mailbox unavailable'), { responseCode: 451 }));
    },
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', (error) => {
    // A server that a test kills drops its SMTP connections.
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });

  const getMessagesTo = (address) =>
    messages.filter(({ recipients }) => recipients.includes(address));

  return {
    port: smtpServer.server.address().port,
    messages,
    getMessagesTo,
    waitForMessageTo: (address, { index = 0, timeoutMs } = {}) =>
      waitUntil(() => getMessagesTo(address)[index], {
        description: `message ${index} to ${address}`,
        timeoutMs,
      }),
    setRefusing: (isRefusing) => {
      state.isRefusing = isRefusing;
    },
    stop: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
};
