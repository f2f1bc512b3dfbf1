import { LOOPBACK_HOST } from './ports.mjs';
import { startProcess } from './processes.mjs';

/**
 * Starts MailDev, which accepts every email on `smtpPort` and shows it on `port`.
 * @param {{port: number, smtpPort: number, mailDirectory: string, onOutput: import('./processes.mjs').OutputListener}} options
 * @returns {import('./processes.mjs').Subprocess}
 */
export const startInbox = ({ port, smtpPort, mailDirectory, onOutput }) =>
  startProcess({
    name: 'inbox',
    args: [
      'node_modules/.bin/maildev',
      `--ip=${LOOPBACK_HOST}`,
      `--web=${port}`,
      `--smtp=${smtpPort}`,
      `--mail-directory=${mailDirectory}`,
      '--hide-extensions=STARTTLS',
      '--silent',
    ],
    onOutput,
  });
