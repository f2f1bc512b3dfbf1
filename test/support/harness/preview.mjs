import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { findFreePort, getLoopbackUrl } from '../../../dev/services/ports.mjs';
import { buildPreview, startBuiltPreview } from '../../../dev/services/preview.mjs';
import { waitUntilResponding } from '../../../dev/services/processes.mjs';

/**
 * Creates the directory for this run's preview build, which is deleted when the process exits.
 * Its path is in the environment because Jest's test files share no module state.
 * @returns {string}
 */
export const ensurePreviewBuildDirectory = () => {
  if (!process.env.PREVIEW_BUILD_DIRECTORY) {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'kantari-preview-'));
    process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
    process.env.PREVIEW_BUILD_DIRECTORY = directory;
  }
  return process.env.PREVIEW_BUILD_DIRECTORY;
};

/**
 * Serves a production build of the preview. The first call of a process builds it.
 * @param {{url: string}} backend Where the preview forwards the app's requests.
 * @returns {Promise<{url: string, stop: () => Promise<unknown>}>}
 */
export const startPreview = async (backend) => {
  const outputDirectory = path.join(ensurePreviewBuildDirectory(), String(process.pid));
  if (!existsSync(path.join(outputDirectory, 'app.html'))) await buildPreview(outputDirectory);

  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  const previewProcess = startBuiltPreview({ port, serverUrl: backend.url, outputDirectory });
  await waitUntilResponding(previewProcess, url);
  return { url, stop: () => previewProcess.stop() };
};
