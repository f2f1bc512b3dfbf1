import { failCorrectionEmails, lengthenRecords } from '../syncPages.mjs';

const PHOTO_PATH = '/photos/*';

const openCorrectedReceipt = (app) =>
  app.pressText(app.t('receipt.reasons.corrected', { revision: 2 }));
const openFirstBin = (app) => app.pressText(app.t('common.binNumber', { number: 1 }));
const waitForPdf = (app) => app.page.getByRole('img', { name: 'PDF page 1' }).waitFor();

/** @type {Record<string, import('../openApp.mjs').Scenario>} */
export const receiptScenarios = {
  detail: async (app) => {
    await app.signIn('operator');
    await openCorrectedReceipt(app);
    await app.capture('corrected', 'receipt.corrections');
    await openFirstBin(app);
    await app.capture('photo');
    await app.pressButtons('common.back');
    await app.capture('corrected-end', null, { isScrolledToEnd: true });
    await app.pressText(app.t('receipt.pdf.documentName'));
    await waitForPdf(app);
    await app.capture('pdf');
    await app.pressButtons('common.back');
    await app.waitForText('receipt.corrections');

    for (const reason of ['reading_replaced', 'no_photo', 'voided', 'no_email']) {
      await app.pressButtons('common.back');
      await app.waitForText('summary.toCheck');
      await app.pressText(app.t(`receipt.reasons.${reason}`));
      await app.capture(reason.replace('_', '-'), 'receipt.details.title');
    }
    await app.pressButtons('receipt.actions.editEmail');
    await app.capture('email-sheet', 'receipt.email.message');
  },

  revisions: async (app) => {
    await app.transformSyncPages(failCorrectionEmails);
    await app.signIn('operator');
    await openCorrectedReceipt(app);
    await app.capture('email-failed', 'receipt.explanations.send_failed');
    await app.setAirplaneMode(true);
    await app.pressButtons('receipt.actions.correct');
    await app.capture('correction-bins', 'receipt.correction.chooseBin');
    await openFirstBin(app);
    await app.capture('correction', 'receipt.correction.newTotal');
    await app.fillField('common.net', '480');
    await app.pressButtons('common.save');
    await app.capture('correction-invalid', null, { isScrolledToEnd: true });
    await app.fillField('receipt.reason', app.t('receipt.reasons.reading_disagrees'));
    await app.pressButtons('common.save');
    await app.capture('correction-saved', 'receipt.correction.saved');

    await app.pressButtons('common.moreActions');
    await app.capture('actions', 'receipt.void.purpose');
    await app.pressText(app.t('receipt.void.purpose'));
    await app.capture('void', 'receipt.void.warningTitle');
    await app.fillField('receipt.reason', app.t('receipt.void.purpose'));
    await app.pressButtons('receipt.actions.void');
    await app.capture('void-done', 'receipt.void.doneMessage');
  },

  missingPhotos: async (app) => {
    await app.holdRequests(PHOTO_PATH);
    await app.signIn('accountant');
    await openCorrectedReceipt(app);
    await app.capture('accountant-photos-loading', 'receipt.corrections');
    await app.pressText(app.t('receipt.pdf.documentName'));
    await app.capture('pdf-loading', 'receipt.pdf.building');
    await app.failRequests(PHOTO_PATH);
    await app.abortHeldRequests();
    await waitForPdf(app);
    await app.capture('pdf-photos-missing');
    await app.pressButtons('common.share');
    await app.capture('pdf-share-incomplete', 'receipt.pdf.incompleteTitle');
    await app.pressButtons('common.cancel', 'common.back');
    await openFirstBin(app);
    await app.capture('photo-missing', 'receipt.photo.missing');
  },

  storageError: async (app) => {
    await app.signIn('operator');
    await app.waitForText('summary.toCheck');
    await app.page.evaluate(() => delete IDBObjectStore.prototype.get);
    await openCorrectedReceipt(app);
    await app.capture('read-error', 'common.errorTitle');
  },

  longNames: async (app) => {
    await app.transformSyncPages(lengthenRecords);
    await app.signIn('operator');
    await openCorrectedReceipt(app);
    await app.capture('long-names', 'receipt.corrections');
    await app.page.getByRole('heading', { name: app.t('receipt.corrections') }).click();
    await app.capture('40-bins-correction-log');
    await app.capture('long-names-end', null, { isScrolledToEnd: true });
  },
};
