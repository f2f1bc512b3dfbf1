import { selectDraftDetails } from '../../../src/redux/selectors/drafts';
import { selectDays } from '../../../src/redux/selectors/receipts';
import { selectSeasonSummary } from '../../../src/redux/selectors/summary';
import { loadReceipts } from '../../../src/redux/thunks/records';
import { assertEqual } from './assertEqual';
import { checkProducers, filterListedProducers } from './producers';
import { checkBins, checkEmail, checkNumbers, checkReceipt } from './receipts';

const listIds = (records) => records.map(({ id }) => id).sort();
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

const toComparableRow = ({ id, number, netTotalKg, revision, status }) => ({
  id,
  number,
  netTotalKg,
  revision,
  status,
});

const checkPhotos = (company, { weighings }) => {
  for (const { photoChecksum, photoUrl } of weighings.filter((bin) => bin.photoChecksum)) {
    assertEqual('photoUrl', photoUrl, `/photos/${photoChecksum}`);
    assertEqual(`file of ${photoUrl}`, company.hasPhotoFile(photoChecksum), true);
  }
};

const checkPhone = async (phone, draft, { producers, receipts, totalGrams }) => {
  const state = await phone.getState();
  const rows = selectDays(state).flatMap((day) => day.rows);
  assertEqual('receipt ids on the phone', listIds(rows), listIds(receipts));
  assertEqual(
    'history rows',
    indexById(rows.map(toComparableRow)),
    indexById(receipts.map(toComparableRow)),
  );
  const { value: storedReceipts } = await phone.dispatch(loadReceipts(listIds(rows)));
  assertEqual('receipts on the phone', indexById(storedReceipts), indexById(receipts));
  assertEqual('producers on the phone', state.producers, indexById(producers));
  assertEqual('season total', selectSeasonSummary(state).netKg, totalGrams / 1000);
  if (draft) checkBins(selectDraftDetails(state, draft.id).weighings, draft.bins);
};

/**
 * Compares the server with the model, and then each phone with the server.
 * @param {import('../model').Model} model
 * @param {import('../system').System} system After it has converged.
 * @returns {Promise<void>}
 */
export const checkInvariants = async (model, { company, phones }) => {
  const { producers, receipts } = await company.callAsAdmin((api) => api.pullAll());
  const emails = company.takeEmails();
  const refusals = phones.flatMap(({ network }) => network.listRefusals());
  assertEqual('refused requests', refusals, []);
  assertEqual('receipt ids on the server', listIds(receipts), listIds(model.receipts));
  checkNumbers(receipts);
  checkProducers(producers, model.producerChanges);

  let totalGrams = 0;
  for (const modelReceipt of model.receipts) {
    const receipt = receipts.find(({ id }) => id === modelReceipt.id);
    const [producer] = filterListedProducers(producers, modelReceipt.vat);
    assertEqual('producerId', receipt.producerId, producer?.id);
    assertEqual('VAT number', receipt.snapshot.producer.vat, modelReceipt.vat);
    totalGrams += checkReceipt(receipt, modelReceipt);
    checkEmail(receipt, emails);
    checkPhotos(company, receipt);
  }

  const expected = { producers, receipts, totalGrams };
  for (const phone of phones) {
    await checkPhone(phone, model.drafts.get(phone), expected);
    // Started offline, the app has only what it stored.
    phone.controls.setOnline(false);
    phone.terminateApp();
    await checkPhone(phone, model.drafts.get(phone), expected);
  }
};
