import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { adminScenarios } from './areas/admin.mjs';
import { binEntryScenarios } from './areas/binEntry.mjs';
import { captureEmails } from './areas/emails.mjs';
import { historyScenarios } from './areas/history.mjs';
import { menuScenarios } from './areas/menu.mjs';
import { capturePdfs } from './areas/pdf.mjs';
import { producerScenarios } from './areas/producers.mjs';
import { receiptScenarios } from './areas/receipts.mjs';
import { startupScenarios } from './areas/startup.mjs';
import { summaryScenarios } from './areas/summary.mjs';
import { syncScenarios } from './areas/sync.mjs';
import { weighingScenarios } from './areas/weighing.mjs';
import { openApp } from './openApp.mjs';

/**
 * @typedef {object} Picture
 * @property {string} areaName
 * @property {string} stateName
 * @property {string} language
 * @property {string} variant A phone size or a page number.
 * @property {string} filePath
 * @property {string[]} defects
 */

/**
 * The demo of one language, with the function that saves a picture of the current area.
 * @typedef {import('./withDemo.mjs').Demo & {savePicture: (picture: {stateName: string, variant: string, content: Buffer, defects?: string[]}) => Promise<void>}} Session
 */

// A scenario that fails leaves a picture of where it stopped, and the others still run.
const runScenarios = (scenarios) => async (session) => {
  for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
    const app = await openApp(session);
    try {
      await runScenario(app);
      if (app.pageErrors.length > 0) throw app.pageErrors[0];
    } catch (error) {
      await session.savePicture({
        stateName: scenarioName,
        variant: 'failure',
        content: await app.page.screenshot(),
        defects: [error.stack],
      });
    } finally {
      await app.close();
    }
  }
};

const CAPTURE_FUNCTIONS_BY_AREA = {
  startup: runScenarios(startupScenarios),
  summary: runScenarios(summaryScenarios),
  weighing: runScenarios(weighingScenarios),
  bin: runScenarios(binEntryScenarios),
  receipts: runScenarios(receiptScenarios),
  sync: runScenarios(syncScenarios),
  history: runScenarios(historyScenarios),
  menu: runScenarios(menuScenarios),
  producers: runScenarios(producerScenarios),
  admin: runScenarios(adminScenarios),
  pdf: capturePdfs,
  emails: captureEmails,
};

export const AREA_NAMES = Object.keys(CAPTURE_FUNCTIONS_BY_AREA);

/**
 * Writes the pictures of one area, in the demo's language.
 * @param {import('./withDemo.mjs').Demo} demo
 * @param {string} areaName
 * @param {string} outputDirectory
 * @returns {Promise<Picture[]>}
 */
export const captureArea = async (demo, areaName, outputDirectory) => {
  const { language } = demo;
  const pictures = [];
  const savePicture = async ({ stateName, variant, content, defects = [] }) => {
    const filePath = path.join(outputDirectory, `${stateName}.${language}.${variant}.png`);
    await writeFile(filePath, content);
    pictures.push({ areaName, stateName, language, variant, filePath, defects });
  };

  await mkdir(outputDirectory, { recursive: true });
  await CAPTURE_FUNCTIONS_BY_AREA[areaName]({ ...demo, savePicture });
  return pictures;
};
