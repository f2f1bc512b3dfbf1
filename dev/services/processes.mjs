import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { waitUntil } from './waitUntil.mjs';

// npm and Jest both run in the repository root. Jest cannot compile `import.meta.dirname`.
export const REPOSITORY_DIRECTORY = process.cwd();

const OUTPUT_LINE_LIMIT = 200;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;

const runningProcesses = new Set();

/** @typedef {(line: string, processName: string) => void} OutputListener */

/**
 * @typedef {object} Subprocess
 * @property {string} name
 * @property {number} pid
 * @property {Promise<number | null>} exit The exit code, or null after a signal.
 * @property {() => boolean} isRunning
 * @property {() => string} getOutput The last lines of stdout and stderr.
 * @property {(signal?: string) => Promise<number | null>} stop Resolves like `exit`.
 */

/**
 * @typedef {object} ProcessOptions
 * @property {string} name
 * @property {string} [command] Node by default.
 * @property {string[]} args
 * @property {string} [cwd]
 * @property {Record<string, string>} [environment] Added to this process's variables.
 * @property {OutputListener} [onOutput]
 */

/**
 * Starts a program without a shell in between, so that a signal reaches the program itself.
 * @param {ProcessOptions} options
 * @returns {Subprocess}
 */
export const startProcess = ({
  name,
  command = process.execPath,
  args,
  cwd = REPOSITORY_DIRECTORY,
  environment,
  onOutput,
}) => {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...environment } });
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      outputLines.push(line);
      if (outputLines.length > OUTPUT_LINE_LIMIT) outputLines.shift();
      onOutput?.(line, name);
    });
  }

  const subprocess = {
    name,
    pid: child.pid,
    exit: once(child, 'close')
      .then(([exitCode]) => exitCode)
      .finally(() => runningProcesses.delete(subprocess)),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getOutput: () => outputLines.join('\n'),
    stop: (signal = 'SIGTERM') => {
      const timeoutId = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      child.kill(signal);
      return subprocess.exit.finally(() => clearTimeout(timeoutId));
    },
  };
  runningProcesses.add(subprocess);
  return subprocess;
};

/**
 * Stops every process of `startProcess`, including one that starts in the meantime.
 * @returns {Promise<void>}
 */
export const stopAllProcesses = async () => {
  while (runningProcesses.size > 0) {
    await Promise.allSettled([...runningProcesses].map((subprocess) => subprocess.stop()));
  }
};

const createExitError = async ({ name, exit, getOutput }) =>
  new Error(`${name} exited with code ${await exit}:\n${getOutput()}`);

/**
 * Runs a program to its end, and rejects with its output if it fails.
 * @param {ProcessOptions} options
 * @returns {Promise<string>} Its output.
 */
export const runProcess = async (options) => {
  const subprocess = startProcess(options);
  if ((await subprocess.exit) !== 0) throw await createExitError(subprocess);
  return subprocess.getOutput();
};

const isResponding = (url) =>
  fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(START_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );

/**
 * Waits until a process answers at `url`. A process that does not start in time is stopped.
 * @param {Subprocess} subprocess
 * @param {string} url
 * @returns {Promise<void>}
 */
export const waitUntilResponding = async (subprocess, url) => {
  const hasStarted = async () => {
    if (!subprocess.isRunning()) throw await createExitError(subprocess);
    return isResponding(url);
  };
  try {
    await waitUntil(hasStarted, {
      description: `${subprocess.name} at ${url}`,
      timeoutMs: START_TIMEOUT_MS,
    });
  } catch (error) {
    await subprocess.stop();
    throw error;
  }
};
