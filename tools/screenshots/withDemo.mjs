import { seedDemoData } from '../../dev/seed/index.mjs';
import { launchBrowser, startBackend, startPreview } from '../../test/support/harness/index.mjs';

/**
 * @typedef {object} Demo
 * @property {'en' | 'el'} language Of the phone, the catalogue and the emails.
 * @property {import('playwright-core').Browser} browser
 * @property {{url: string}} preview
 * @property {import('@kantari/core').Receipt[]} receipts
 * @property {import('../../test/support/harness/mailbox.mjs').Message[]} messages
 */

/**
 * Runs `task` against a new server with the demo data, and removes both afterwards.
 * @template T
 * @param {'en' | 'el'} language
 * @param {(demo: Demo) => Promise<T>} task
 * @returns {Promise<T>}
 */
export const withDemo = async (language, task) => {
  const backend = await startBackend();
  let preview;
  let browser;
  try {
    const { admin } = await seedDemoData(backend, { language });
    const { receipts } = await admin.api.pullAll();
    preview = await startPreview(backend);
    browser = await launchBrowser();
    return await task({ language, browser, preview, receipts, messages: backend.mailbox.messages });
  } finally {
    await browser?.close();
    await preview?.stop();
    await backend.stop();
  }
};
