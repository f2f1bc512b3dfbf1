import { runProcess, startProcess } from './processes.mjs';

const getViteArgs = (command, ...options) => [
  'node_modules/.bin/vite',
  command,
  '--config=dev/preview/vite.config.mjs',
  '--logLevel=warn',
  ...options,
];

/**
 * Starts the preview with hot reloading.
 * @param {{port: number, serverUrl: string, inboxUrl: string, onOutput: import('./processes.mjs').OutputListener}} options
 * @returns {import('./processes.mjs').Subprocess}
 */
export const startLivePreview = ({ port, serverUrl, inboxUrl, onOutput }) =>
  startProcess({
    name: 'preview',
    args: getViteArgs('dev', `--port=${port}`),
    environment: { PREVIEW_SERVER_URL: serverUrl, VITE_INBOX_URL: inboxUrl },
    onOutput,
  });

/**
 * @param {string} outputDirectory
 * @returns {Promise<string>} The build's output.
 */
export const buildPreview = (outputDirectory) =>
  runProcess({
    name: 'preview build',
    args: getViteArgs('build', `--outDir=${outputDirectory}`, '--emptyOutDir'),
    // Jest sets NODE_ENV to `test`, for which Vite would bundle React's development build.
    environment: { NODE_ENV: 'production' },
  });

/**
 * Serves the result of `buildPreview`.
 * @param {{port: number, serverUrl: string, outputDirectory: string}} options
 * @returns {import('./processes.mjs').Subprocess}
 */
export const startBuiltPreview = ({ port, serverUrl, outputDirectory }) =>
  startProcess({
    name: 'preview',
    args: getViteArgs('preview', `--port=${port}`, `--outDir=${outputDirectory}`),
    environment: { PREVIEW_SERVER_URL: serverUrl },
  });
