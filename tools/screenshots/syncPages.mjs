import { applyCorrection, sumWeighings } from '@kantari/core';
import { buildCorrectionInput, buildVoidInput } from '@kantari/core/test/builders';

/** @typedef {(page: import('@kantari/core').SyncPage) => import('@kantari/core').SyncPage} PageTransform */

const repeatText = (text, length) => ''.padEnd(length, `${text} `).trim();

export const LONG_NAME = repeatText(
  'Αγροτικός Ελαιουργικός Συνεταιρισμός Παπακωνσταντινοπούλου και Χατζηαναγνώστου',
  200,
);
export const LONG_PRODUCT_NAME = repeatText('Επιτραπέζιες ελιές βιολογικής καλλιέργειας', 200);
export const LONG_NOTE = repeatText('Τα τελάρα μετρήθηκαν ξανά παρουσία του παραγωγού.', 500);
const LONG_EMAIL = 'logistirio.agrotikou.elaiourgikou.synetairismou@papakonstantinopoulou.example';
const LONG_RECEIPT_BIN_COUNT = 40;

/** @type {PageTransform} */
export const removeReceipts = (page) => ({ ...page, receipts: [], notices: [] });

/** @type {PageTransform} */
export const removeRecords = (page) => ({ ...removeReceipts(page), producers: [] });

const lengthenReceipt = (receipt) => {
  const { snapshot } = receipt;
  const weighings = Array.from({ length: LONG_RECEIPT_BIN_COUNT }, (_, index) => ({
    ...receipt.weighings[index % receipt.weighings.length],
    id: crypto.randomUUID(),
    seq: index + 1,
  }));
  return {
    ...receipt,
    weighings,
    netTotalKg: sumWeighings(weighings).netKg,
    expectedKg: 1000,
    note: LONG_NOTE,
    operatorName: LONG_NAME,
    sentTo: LONG_EMAIL,
    snapshot: {
      ...snapshot,
      producer: { ...snapshot.producer, name: LONG_NAME },
      product: { ...snapshot.product, name: LONG_PRODUCT_NAME },
    },
  };
};

const reviseReceipt = (receipt, buildInput) =>
  applyCorrection(receipt, buildInput(receipt, { reason: LONG_NOTE, at: receipt.issuedAt }), {
    byName: LONG_NAME,
  });

/**
 * Gives every name its maximum length, and leaves two receipts of 40 bins: one void, one corrected.
 * @type {PageTransform}
 */
export const lengthenRecords = (page) => ({
  ...page,
  user: { ...page.user, displayName: LONG_NAME, email: LONG_EMAIL },
  company: page.company && { ...page.company, name: LONG_NAME },
  products: page.products.map((product) => ({ ...product, name: LONG_PRODUCT_NAME })),
  producers: page.producers.map((producer) => ({
    ...producer,
    name: LONG_NAME,
    email: LONG_EMAIL,
  })),
  receipts: page.receipts
    .filter(({ revision }) => revision === 1)
    .sort((left, right) => left.issuedAt.localeCompare(right.issuedAt))
    .slice(-2)
    .map(lengthenReceipt)
    .map((receipt, index) => reviseReceipt(receipt, [buildVoidInput, buildCorrectionInput][index])),
});

/**
 * Makes the email of every corrected receipt fail.
 * @type {PageTransform}
 */
export const failCorrectionEmails = (page) => ({
  ...page,
  receipts: page.receipts.map((receipt) =>
    receipt.revision > 1 && !receipt.isVoid
      ? { ...receipt, status: 'send_failed', emailState: 'failed', sentAt: null, sentTo: null }
      : receipt,
  ),
});
