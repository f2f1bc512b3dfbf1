import { fork } from 'node:child_process';

import { ApiError } from '../http/apiError.js';

const CHILD_URL = new URL('./parser/child.js', import.meta.url);
const MAX_HEAP_MB = 512;

// Above the app's timeout, so that a busy server does not report a valid file as too large.
const TIMEOUT_MS = 30_000;

const toApiError = ({ code, message }) =>
  new ApiError(code === 'import_too_large' ? 413 : 422, code, message);

// The timeout and an exhausted heap both end the child with a signal.
const createExitError = (exitCode, signal, errorOutput) =>
  signal
    ? toApiError({
        code: 'import_too_large',
        message: `file needs more than ${MAX_HEAP_MB} MB or ${TIMEOUT_MS} ms to parse`,
      })
    : new Error(`The import parser exited with exitCode=${exitCode}: ${errorOutput}`);

/**
 * Keeps parsing off the event loop and bounds its time and memory: one cell at XFD1048576 makes a
 * 2 kB workbook a grid of 17 billion cells. A worker thread's heap limit can abort the whole server.
 * @param {Buffer} bytes
 * @returns {Promise<import('./parser/parseProducerFile.js').ParsedFile>}
 */
export const parseInChildProcess = (bytes) =>
  new Promise((resolve, reject) => {
    const child = fork(CHILD_URL, {
      execArgv: ['--preserve-symlinks', `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: TIMEOUT_MS,
    });
    const errorChunks = [];
    child.stderr.on('data', (chunk) => errorChunks.push(chunk));
    child.on('message', ({ parsedFile, error }) => {
      if (error) reject(toApiError(error));
      else resolve(parsedFile);
    });
    child.on('error', reject);
    child.on('close', (exitCode, signal) =>
      reject(createExitError(exitCode, signal, errorChunks.join(''))),
    );
    child.send(bytes);
  });
