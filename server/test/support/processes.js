import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// The child inherits no setting, so a developer's own SMTP_URL cannot reach a test.
const startProcess = (command, parameters, environment) => {
  const { PATH, HOME } = process.env;
  const child = spawn(command, parameters, {
    cwd: SERVER_DIRECTORY,
    env: { PATH, HOME, NODE_ENV: 'production', ...environment },
  });
  const chunks = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  const getOutput = () => Buffer.concat(chunks).toString();
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output: getOutput() }));
  return { child, getOutput, result };
};

/**
 * Runs one of the server's npm scripts to its end.
 * @param {string} scriptName
 * @param {string[]} flags
 * @param {Record<string, string>} environment
 * @returns {Promise<{exitCode: number, output: string}>}
 */
export const runScript = (scriptName, flags, environment) =>
  startProcess(
    'npm',
    ['run', '--silent', '--no-update-notifier', scriptName, '--', ...flags],
    environment,
  ).result;

/**
 * @typedef {object} ServerProcess
 * @property {string} url
 * @property {() => string} getOutput Standard output and standard error so far.
 * @property {(signal?: string) => Promise<{exitCode: number | null}>} stop
 */

/**
 * Starts the built server in production mode on a free port.
 * @param {Record<string, string>} environment
 * @returns {Promise<ServerProcess>}
 */
export const startServer = async (environment) => {
  const { child, getOutput, result } = startProcess(
    process.execPath,
    ['--preserve-symlinks', 'dist/main.js'],
    { PORT: '0', ...environment },
  );
  const stop = (signal = 'SIGKILL') => {
    child.kill(signal);
    return result;
  };
  try {
    const url = await waitUntil(() => {
      const status = child.exitCode ?? child.signalCode;
      if (status !== null) throw new Error(`The server exited with ${status}:\n${getOutput()}`);
      return /"url":"([^"]+)","msg":"Server listening"/.exec(getOutput())?.[1];
    });
    return { url, getOutput, stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
