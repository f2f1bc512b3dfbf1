/** @import { App } from './openApp.mjs' */

export const READ_PATH = '/weighings/*/read';
export const PRODUCER_NAME = 'Νίκος Παπαδάκης';

/**
 * Goes from a tab to the empty bin list of a new draft.
 * @param {App} app
 * @param {{producerName?: string, expectedKg?: string}} [delivery]
 * @returns {Promise<void>}
 */
export const startWeighing = async (
  app,
  { producerName = PRODUCER_NAME, expectedKg = '' } = {},
) => {
  await app.pressButtons('weighing.newReceipt');
  await app.searchFor(producerName);
  await app.pressText(producerName);
  await app.selectOption('common.product', 0);
  await app.fillField('weighing.crateWeight', '2');
  await app.fillField('weighing.containerTare', '0');
  await app.pressButtons('common.next');
  await app.fillField('weighing.expectedKg', expectedKg);
  await app.pressButtons('weighing.startWeighing');
};

/**
 * Answers the open camera with a photo of `readKg`, which the server reads with `confidence`.
 * @param {App} app
 * @param {number | null} readKg With null, the photo has no display.
 * @param {number} [confidence]
 * @returns {Promise<void>}
 */
export const photographScale = async (app, readKg, confidence = 0.98) => {
  await app.stubResponses(READ_PATH, { readKg, confidence });
  await app.takePhoto({ displayText: readKg?.toFixed(1) });
};

/**
 * Photographs and confirms bins of 10 crates, starting from the empty bin list.
 * @param {App} app
 * @param {number[]} grossWeightsKg
 * @returns {Promise<void>}
 */
export const weighBins = async (app, grossWeightsKg) => {
  for (const [index, grossKg] of grossWeightsKg.entries()) {
    await app.pressButtons(index === 0 ? 'weighing.photoOfScale' : 'weighing.addBin');
    await photographScale(app, grossKg);
    await app.waitForText('weighing.readFromPhoto');
    if (index === 0) await app.typeDigits('10');
    await app.pressButtons('common.confirm');
  }
  await app.waitForText('weighing.finish');
};
