import { selectDays } from '../../src/redux/selectors/receipts';
import { selectProducts } from '../../src/redux/selectors/products';
import { openStore } from '../../src/redux/store';
import { takePhoto } from '../../src/redux/thunks/capture';
import { startDraft, updateDraft } from '../../src/redux/thunks/drafts';
import { issueReceipt } from '../../src/redux/thunks/issuing';
import { signIn } from '../../src/redux/thunks/session';
import { syncNow } from '../../src/redux/thunks/sync';
import { confirmEntry } from '../../src/redux/thunks/weighings';

/** @import { EnhancedStore } from '@reduxjs/toolkit' */

/**
 * @param {EnhancedStore} store
 * @param {{email: string, password: string}} user
 * @returns {Promise<void>}
 */
export const signInAndSync = async (store, { email, password }) => {
  await store.dispatch(signIn({ email, password }));
  await store.dispatch(syncNow());
};

/**
 * @param {object} adapters
 * @param {{email: string, password: string}} user
 * @returns {Promise<EnhancedStore>} A store that syncs only when told to.
 */
export const openSignedInStore = async (adapters, user) => {
  const store = await openStore(adapters);
  await signInAndSync(store, user);
  return store;
};

/**
 * Opens a draft of the first product, with photographed bins of 10 crates of 2 kg.
 * @param {EnhancedStore} store
 * @param {string} producerId
 * @param {number[]} [grossWeightsKg]
 * @returns {Promise<string>} The draft's id.
 */
export const weighDraft = async (store, producerId, grossWeightsKg = [520]) => {
  const [product] = selectProducts(store.getState());
  const { id } = await store.dispatch(startDraft(producerId));
  await store.dispatch(
    updateDraft(id, {
      step: 'weighing',
      productId: product.id,
      sizeId: product.sizes[0].id,
      crateWeightKg: 2,
    }),
  );
  for (const grossKg of grossWeightsKg) {
    await store.dispatch(takePhoto(id));
    await store.dispatch(confirmEntry(id, { grossKg, crates: 10 }));
  }
  return id;
};

/**
 * @param {EnhancedStore} store
 * @param {string} producerId
 * @param {number[]} [grossWeightsKg]
 * @returns {Promise<string>} The receipt's id.
 */
export const weighAndIssue = async (store, producerId, grossWeightsKg) => {
  const draftId = await weighDraft(store, producerId, grossWeightsKg);
  await store.dispatch(issueReceipt(draftId));
  return draftId;
};

/**
 * @param {EnhancedStore} store
 * @returns {import('../../src/redux/receiptRows').ReceiptRow[]} What History lists.
 */
export const listHistoryRows = (store) => selectDays(store.getState()).flatMap(({ rows }) => rows);
