import fc from 'fast-check';

import { selectProducts } from '../../../src/redux/selectors/products';
import { selectReceiptRow } from '../../../src/redux/selectors/receipts';
import { selectIsOnline } from '../../../src/redux/selectors/sync';
import { takePhoto } from '../../../src/redux/thunks/capture';
import { startDraft, updateDraft } from '../../../src/redux/thunks/drafts';
import { issueReceipt } from '../../../src/redux/thunks/issuing';
import { correctWeighing, voidReceipt } from '../../../src/redux/thunks/receipts';
import { loadReceipt } from '../../../src/redux/thunks/records';
import { confirmEntry, startManualEntry } from '../../../src/redux/thunks/weighings';
import { computeSha256, createJpeg } from '../../support/adapters/jpeg.mjs';
import { convertToKg } from '../model';
import { ensureProducer, vatArbitrary } from './producers';

/** @import { CommandDefinition } from '.' */

const weightsArbitrary = fc.record({
  netGrams: fc.integer({ min: 100, max: 4_000_000 }),
  crates: fc.nat(40),
  crateGrams: fc.nat(3000),
  containerGrams: fc.nat(60_000),
});

const BIN_PARAMETERS = {
  vat: vatArbitrary,
  weights: weightsArbitrary,
  hasPhoto: fc.boolean(),
};

// The operator repeats a step that failed or crashed, so the step must not take effect twice.
const repeatUntil = async (phone, thunk, outcomes) => {
  const result = await phone.dispatch(thunk);
  return outcomes.includes(result.outcome) ? result : repeatUntil(phone, thunk, outcomes);
};

const completeStep = async (phone, thunk) => (await repeatUntil(phone, thunk, ['succeeded'])).value;

const openDraft = async (context, { vat, weights }) => {
  const { model, phone } = context;
  const producerId = await ensureProducer(context, { vat });
  if (!producerId) return;
  const { id } = await completeStep(phone, startDraft(producerId));
  const [product] = selectProducts(await phone.getState());
  const { crateWeightKg, containerTareKg } = convertToKg(weights);
  const details = { productId: product.id, sizeId: product.sizes[0].id };
  await completeStep(phone, updateDraft(id, { ...details, crateWeightKg, containerTareKg }));
  const { crateGrams, containerGrams } = weights;
  model.drafts.set(phone, { id, vat, crateGrams, containerGrams, bins: [] });
};

/** @type {CommandDefinition['execute']} */
const weighBin = async (context, parameters) => {
  const { countEvent, model, phone } = context;
  if (!model.drafts.has(phone)) await openDraft(context, parameters);
  if (!model.drafts.has(phone)) return;

  const { id, crateGrams, containerGrams, bins } = model.drafts.get(phone);
  const bin = { ...parameters.weights, crateGrams, containerGrams, photoChecksum: null };
  if (parameters.hasPhoto) {
    const photo = createJpeg();
    bin.photoChecksum = computeSha256(photo);
    phone.setCameraPhoto(photo);
  }
  await completeStep(phone, parameters.hasPhoto ? takePhoto(id) : startManualEntry(id));
  const { grossKg, crates } = convertToKg(bin);
  await completeStep(phone, confirmEntry(id, { grossKg, crates }));
  bins.push(bin);
  countEvent('action.weighBin');
};

const issueDraft = async ({ countEvent, model, phone }) => {
  const draft = model.drafts.get(phone);
  if (!draft) return;
  const pressIssue = (options) =>
    repeatUntil(phone, issueReceipt(draft.id, options), ['succeeded', 'failed']);

  const firstResult = await pressIssue();
  const isClockWrong = firstResult.errorCode === 'implausible_clock';
  const { outcome } = isClockWrong ? await pressIssue({ isDateConfirmed: true }) : firstResult;
  if (outcome === 'failed') return;

  const issuedAt = new Date(phone.clock.now()).toISOString();
  model.receipts.push({ ...draft, issuedAt, corrections: [] });
  model.drafts.delete(phone);
  countEvent('action.issue');
  if (isClockWrong) countEvent('fault.issueWithWrongClock');
  if (!selectIsOnline(await phone.getState())) countEvent('fault.issueWhileOffline');
};

const pickListedReceipt = async ({ model, phone }, receiptIndex) => {
  const state = await phone.getState();
  const receipts = model.receipts.filter(({ id }) => selectReceiptRow(state, id));
  return receipts[receiptIndex % receipts.length];
};

const createReason = ({ corrections }) => `Reason ${corrections.length + 1}`;

/** @type {CommandDefinition['execute']} */
const correctBin = async (context, parameters) => {
  const { countEvent, phone } = context;
  const receipt = await pickListedReceipt(context, parameters.receiptIndex);
  if (!receipt) return;
  const { weights } = parameters;
  const binIndex = parameters.binIndex % receipt.bins.length;
  const { weighings } = await completeStep(phone, loadReceipt(receipt.id));
  const { grossKg, netKg, ...tare } = convertToKg(weights);
  const reason = createReason(receipt);
  const fields = { ...tare, weighingId: weighings[binIndex].id, newKg: netKg, reason };
  const { outcome } = await phone.dispatch(correctWeighing(receipt.id, fields));
  receipt.corrections.push({ phone, outcome, reason, binIndex, weights });
  if (outcome === 'succeeded') countEvent('action.correct');
};

/** @type {CommandDefinition['execute']} */
const voidListedReceipt = async (context, { receiptIndex }) => {
  const { countEvent, phone } = context;
  const receipt = await pickListedReceipt(context, receiptIndex);
  if (!receipt) return;
  const reason = createReason(receipt);
  const { outcome } = await phone.dispatch(voidReceipt(receipt.id, reason));
  receipt.corrections.push({ phone, outcome, reason });
  if (outcome === 'succeeded') countEvent('action.void');
};

/** @type {Record<string, CommandDefinition>} */
export const RECEIPT_COMMANDS = {
  weighBin: { weight: 4, parameters: BIN_PARAMETERS, execute: weighBin },
  weighBinAndIssue: {
    weight: 7,
    parameters: BIN_PARAMETERS,
    execute: async (context, parameters) => {
      await weighBin(context, parameters);
      await issueDraft(context);
    },
  },
  correct: {
    weight: 5,
    parameters: { receiptIndex: fc.nat(9), binIndex: fc.nat(9), weights: weightsArbitrary },
    execute: correctBin,
  },
  void: { weight: 1, parameters: { receiptIndex: fc.nat(9) }, execute: voidListedReceipt },
};
