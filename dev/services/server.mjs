import path from 'node:path';

import { getLoopbackUrl, LOOPBACK_HOST } from './ports.mjs';
import { REPOSITORY_DIRECTORY, runProcess, startProcess } from './processes.mjs';

export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

/**
 * A running server, and the settings that its command-line programs need.
 * @typedef {{url: string, environment: Record<string, string>}} Backend
 */

/**
 * @param {{databaseUrl: string, smtpPort: number, mediaDirectory: string}} options
 * @returns {Record<string, string>}
 */
export const createServerEnvironment = ({ databaseUrl, smtpPort, mediaDirectory }) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: getLoopbackUrl(smtpPort, 'smtp'),
  MAIL_FROM: 'receipts@kantari.example',
  MEDIA_DIRECTORY: mediaDirectory,
  HOST: LOOPBACK_HOST,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
});

/**
 * Runs one of the server's npm scripts.
 * @param {string} scriptName
 * @param {Record<string, string>} [environment]
 * @param {Record<string, string>} [options] Each is passed as `--name=value`.
 * @returns {Promise<string>} Its output.
 */
export const runServerScript = (scriptName, environment = {}, options = {}) =>
  runProcess({
    name: `npm run ${scriptName}`,
    command: 'npm',
    args: [
      'run',
      '--silent',
      scriptName,
      '--',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    cwd: SERVER_DIRECTORY,
    environment,
  });

/** @returns {Promise<string>} The compiler's output. */
export const buildServer = () => runServerScript('build');

/**
 * Starts the built server.
 * @param {{port: number, environment: Record<string, string>, onOutput?: import('./processes.mjs').OutputListener}} options
 * @returns {import('./processes.mjs').Subprocess}
 */
export const startServer = ({ port, environment, onOutput }) =>
  startProcess({
    name: 'server',
    args: ['--preserve-symlinks', 'dist/main.js'],
    cwd: SERVER_DIRECTORY,
    environment: { ...environment, PORT: String(port) },
    onOutput,
  });
