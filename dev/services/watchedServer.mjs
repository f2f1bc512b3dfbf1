import { watch } from 'chokidar';

import { getLoopbackUrl } from './ports.mjs';
import { REPOSITORY_DIRECTORY, waitUntilResponding } from './processes.mjs';
import { buildServer, runServerScript, startServer } from './server.mjs';

const SOURCE_DIRECTORIES = ['server/src', 'server/migrations', 'packages/core/src'];
const DEBOUNCE_MS = 300;

/**
 * Builds, migrates and starts the server, and does so again after each change to its source. A
 * later failure is reported, and the next change is another attempt.
 * @param {{port: number, environment: Record<string, string>, onOutput: import('./processes.mjs').OutputListener}} options
 * @returns {Promise<void>} Settles with the first start.
 */
export const startWatchedServer = async ({ port, environment, onOutput }) => {
  let subprocess;
  const rebuildAndStart = async () => {
    await buildServer();
    await subprocess?.stop();
    await runServerScript('migrate', environment);
    subprocess = startServer({ port, environment, onOutput });
    await waitUntilResponding(subprocess, `${getLoopbackUrl(port)}/health`);
  };
  await rebuildAndStart();

  const restartServer = () =>
    rebuildAndStart().then(
      () => onOutput('Restarted', 'server'),
      (error) => onOutput(error.message, 'server'),
    );

  let lastRestart = Promise.resolve();
  let timeoutId;
  watch(SOURCE_DIRECTORIES, { cwd: REPOSITORY_DIRECTORY, ignoreInitial: true }).on('all', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      lastRestart = lastRestart.then(restartServer);
    }, DEBOUNCE_MS);
  });
};
