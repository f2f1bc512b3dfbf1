import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { waitUntilRendered } from './captureState.mjs';
import { openApp } from './openApp.mjs';
import { photographScale, startWeighing, weighBins } from './weighingSteps.mjs';

const DEVICE_SCALE_FACTOR = 2;
const ROW_STYLE = `
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 2px; }
  img { width: 390px; border: 9px solid #0d1b26; border-radius: 52px; outline: 2px solid #5b6b78; }`;

const captureScreens = async (demo) => {
  const app = await openApp(demo, { deviceScaleFactor: DEVICE_SCALE_FACTOR });
  const captureScreen = async (expectedKey) => {
    await app.waitForText(expectedKey);
    await app.waitForResponses();
    await waitUntilRendered(app.page);
    return app.page.screenshot();
  };

  await app.signIn('operator');
  const attention = await captureScreen('summary.toCheck');
  await app.openTab('summary.season');
  const season = await captureScreen('summary.byWeek');

  await startWeighing(app, { expectedKg: '2250' });
  await weighBins(app, [498.5, 431, 463, 446.5]);
  await app.pressButtons('weighing.addBin');
  await photographScale(app, 520);
  const binEntry = await captureScreen('weighing.readFromPhoto');
  await app.pressButtons('common.confirm');
  const binList = await captureScreen('weighing.withinTolerance');
  await app.pressButtons('weighing.finish');
  const review = await captureScreen('weighing.issueNote');
  await app.close();

  return [binEntry, binList, review, attention, season];
};

/**
 * Writes the README's row of five screens.
 * @param {import('./withDemo.mjs').Demo} demo
 * @param {string} outputPath
 * @returns {Promise<void>}
 */
export const writeReadmeImage = async (demo, outputPath) => {
  const images = (await captureScreens(demo)).map(
    (screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  const page = await demo.browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR });
  await page.setContent(`<!doctype html><style>${ROW_STYLE}</style>${images.join('')}`);
  const row = await page.locator('body').screenshot({ omitBackground: true });

  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(row).png({ palette: true }).toFile(outputPath);
};
