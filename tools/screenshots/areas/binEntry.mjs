import { photographScale, READ_PATH, startWeighing, weighBins } from '../weighingSteps.mjs';

// The operator has one hand free, so no state of this screen may need scrolling.
const captureEntry = (app, stateName, expectedKey) =>
  app.capture(stateName, expectedKey, { mustFit: true });

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const binEntryScenarios = {
  readings: async (app) => {
    await app.signIn('operator');
    await startWeighing(app);
    await app.holdRequests(READ_PATH);
    await app.pressButtons('weighing.photoOfScale');
    await app.takePhoto({ displayText: '431.0' });
    await captureEntry(app, 'reading', 'weighing.reading');
    await app.abortHeldRequests();
    await captureEntry(app, 'pending', 'weighing.readPending');

    await app.pressButtons('weighing.retake');
    await photographScale(app, null, 0);
    await captureEntry(app, 'unreadable', 'weighing.readFailed');
    await app.pressButtons('weighing.retake');
    await photographScale(app, 498.5, 0.6);
    await captureEntry(app, 'doubtful', 'weighing.checkReading');
    await app.pressButtons('weighing.retake');
    await photographScale(app, 520);
    await captureEntry(app, 'read', 'weighing.readFromPhoto');
    await app.pressButtons('common.confirm');
    await captureEntry(app, 'crates-missing', 'weighing.typeCrates');

    await app.typeDigits('10');
    await app.pressButtons('common.gross');
    await app.typeDigits('528');
    await captureEntry(app, 'replaced');
    await app.typeDigits('00');
    await app.pressButtons('weighing.decimalKey');
    await app.typeDigits('125');
    await app.pressButtons('common.confirm');
    await captureEntry(app, 'out-of-range', 'validation.grossOutOfRange');
    await app.pressButtons('common.back');
    await app.capture('discard', 'weighing.discardBinTitle');
  },

  typing: async (app) => {
    await app.signIn('operator');
    await startWeighing(app, { producerName: 'Ομάδα Παραγωγών Ελιάς' });
    await weighBins(app, [520, 431]);
    await app.pressButtons('common.moreActions');
    await app.pressText(app.t('weighing.addWithoutPhoto'));
    await captureEntry(app, 'no-photo', 'weighing.noContainer');
    await app.pressText(app.t('weighing.noContainer'));
    await app.fillField('weighing.containerTare', '22');
    await app.capture('container-tare');
    await app.pressButtons('common.save');
    await app.typeDigits('4985');
    await captureEntry(app, 'outlier', 'weighing.checkOutlier');
    await app.pressButtons('common.confirm');
    await app.capture('outlier-in-list', 'weighing.outlier');
    await app.pressButtons('weighing.finish');
    await app.capture('outlier-in-review');
    await app.pressButtons('common.back');
    await app.pressText(app.t('common.binNumber', { number: 1 }));
    await captureEntry(app, 'editing', 'weighing.readFromPhoto');
    await app.typeDigits('5');
    await app.pressButtons('common.confirm');
    await captureEntry(app, 'below-tare', 'validation.netNotPositive');
  },

  tareChange: async (app) => {
    await app.signIn('operator');
    await startWeighing(app);
    await weighBins(app, [520, 131]);
    await app.pressButtons('common.moreActions', 'weighing.edit.product');
    await app.fillField('weighing.containerTare', '120');
    await app.pressButtons('common.save');
    await app.capture('below-tare-in-list', 'validation.netNotPositive');
    await app.pressButtons('weighing.finish');
    await app.capture('below-tare-in-review', 'weighing.issueNote');
  },
};
