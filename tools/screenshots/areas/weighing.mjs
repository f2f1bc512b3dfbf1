import { lengthenRecords, removeRecords } from '../syncPages.mjs';
import { PRODUCER_NAME, startWeighing, weighBins } from '../weighingSteps.mjs';

const openDraftAction = async (app, key) => {
  await app.pressButtons('common.moreActions');
  await app.pressText(app.t(key));
};

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const weighingScenarios = {
  newReceipt: async (app) => {
    await app.signIn('operator');
    await app.pressButtons('weighing.newReceipt');
    await app.capture('step-producer', 'weighing.recentProducers');
    await app.searchFor('qqq');
    await app.capture('step-producer-no-match', 'weighing.noProducerMatches');
    await app.searchFor(PRODUCER_NAME);
    await app.pressText(PRODUCER_NAME);
    await app.selectOption('common.product', 0);
    await app.capture('step-product');
    await app.fillField('weighing.crateWeight', '1.250');
    await app.fillField('weighing.containerTare', '1,250');
    await app.pressButtons('common.next');
    await app.capture('step-product-invalid');
    await app.fillField('weighing.crateWeight', '2');
    await app.fillField('weighing.containerTare', '0');
    await app.pressButtons('common.next');
    await app.fillField('weighing.expectedKg', '1000');
    await app.capture('step-transport');

    await app.pressButtons('weighing.startWeighing');
    await app.capture('bins-empty', 'weighing.noBins', { mustFit: true });
    await weighBins(app, [520, 431, 159]);
    await app.capture('bins', null, { mustFit: true });
    await app.pressButtons('common.moreActions');
    await app.capture('draft-menu', 'weighing.anotherTruck');
    await app.pressText(app.t('weighing.deleteDraft'));
    await app.capture('draft-delete', 'weighing.deleteDraftTitle');
    await app.pressButtons('common.cancel');
    await app.pressButtons('weighing.finish');
    await app.capture('review-amber');

    await app.pressButtons('common.back');
    await app.pressText(app.t('common.binNumber', { number: 3 }));
    await app.pressButtons('weighing.removeBin');
    await app.capture('bin-remove', 'common.cancel');
    await app.pressButtons('weighing.remove');
    await app.capture('bins-undo', 'weighing.undo');
    await app.pressButtons('weighing.addBin');
    await app.failCamera('camera_denied');
    await app.capture('bins-camera-denied', 'errors.camera_denied');
  },

  issueOnline: async (app) => {
    await app.signIn('operator');
    await startWeighing(app, { expectedKg: '495' });
    await weighBins(app, [520]);
    await app.pressButtons('weighing.finish');
    await app.capture('review-green');
    await app.pressButtons('weighing.issueReceipt');
    await app.capture('issued', 'receipt.details.sentAt');
  },

  issueOffline: async (app) => {
    await app.signIn('operator');
    await startWeighing(app, { producerName: 'Σωτήρης Μπούκας' });
    await weighBins(app, [520]);
    await app.setAirplaneMode(true);
    await app.pressButtons('weighing.finish');
    await app.capture('review-no-email', 'weighing.noEmail');
    await app.page.clock.setFixedTime('2020-01-01T08:00:00Z');
    await app.pressButtons('weighing.issueReceipt');
    await app.capture('review-date-warning', 'weighing.dateWarningTitle');
    await app.pressButtons('weighing.issueWithDate');
    await app.capture('issued-offline', 'receipt.issued');
  },

  noProducers: async (app) => {
    await app.transformSyncPages(removeRecords);
    await app.signIn('operator');
    await app.pressButtons('weighing.newReceipt');
    await app.capture('step-producer-empty', 'weighing.noProducersTitle');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await app.signIn('operator');
    await app.pressText(app.t('receipt.reasons.voided'));
    await app.pressButtons('receipt.actions.reissue');
    await app.capture('bins-40-long-names', 'weighing.netSoFar');
    await openDraftAction(app, 'weighing.edit.product');
    await app.capture('edit-product-long-names', 'weighing.crateWeight');
    await app.pressButtons('common.back');
    await app.pressButtons('weighing.finish');
    await app.capture('review-red-long-names');
    await app.capture('review-long-names-end', null, { isScrolledToEnd: true });
  },
};
