import { correctWeighing } from '../../../src/redux/thunks/receipts';
import { loadReceipt } from '../../../src/redux/thunks/records';

/**
 * @param {import('@reduxjs/toolkit').EnhancedStore} store
 * @param {string} receiptId
 * @param {number} newKg The bin's new net weight.
 * @returns {Promise<void>}
 */
export const correctFirstBin = async (store, receiptId, newKg) => {
  const [weighing] = (await store.dispatch(loadReceipt(receiptId))).weighings;
  const fields = { ...weighing, weighingId: weighing.id, newKg, reason: 'scale misread' };
  await store.dispatch(correctWeighing(receiptId, fields));
};
