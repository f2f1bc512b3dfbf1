import { producerFieldsSchema } from '@kantari/core';
import { v4 as uuidv4 } from 'uuid';

import { createOutboxItem } from '../../sync/outbox';
import { AppError } from '../../utils/AppError';
import { selectOutboxItems } from '../selectors/outbox';
import { selectProducer, selectProducers } from '../selectors/producers';
import { selectHasReceipts } from '../selectors/receipts';
import { itemsQueued } from '../slices/outbox';

/** @import { ProducerFields } from '@kantari/core' */
/** @import { Thunk } from '../store' */

const createProducerItem = ({ id, vat }, change) =>
  createOutboxItem({
    kind: 'producer',
    recordId: id,
    producerId: id,
    vat,
    payload: { ...change, id },
  });

const queueItems =
  (createItems) =>
  async (dispatch, getState, { commit, syncRunner }) => {
    await commit((state) => itemsQueued(createItems(state)));
    syncRunner.requestRun();
  };

const assertVatIsFree = (state, vat, producerId) => {
  const owner = selectProducers(state).find((producer) => producer.vat === vat);
  if (owner && owner.id !== producerId) {
    throw new AppError('vat_taken', `vat=${vat} belongs to producer id=${owner.id}`);
  }
};

// The server never accepted an edit that is blocked on its VAT number, so that payload may change.
const repairBlockedVatEdits = (state, producerId, vat) =>
  selectOutboxItems(state)
    .filter((item) => item.kind === 'producer' && item.isBlocked && item.payload.fields?.vat)
    .filter((item) => selectProducer(state, item.recordId).id === producerId)
    .map((item) => ({
      ...item,
      payload: { ...item.payload, fields: { ...item.payload.fields, vat } },
      isBlocked: false,
      nextTryAt: 0,
    }));

/**
 * Rejects with the code `vat_taken` when another producer has the VAT number.
 * @param {ProducerFields} input
 * @returns {Thunk<string>} The new producer's id.
 */
export const addProducer = (input) => async (dispatch) => {
  const id = uuidv4();
  const fields = producerFieldsSchema.parse(input);
  await dispatch(
    queueItems((state) => {
      assertVatIsFree(state, fields.vat, id);
      return [createProducerItem({ id, vat: fields.vat }, { operation: 'create', fields })];
    }),
  );
  return id;
};

/**
 * @param {string} producerId
 * @param {Partial<ProducerFields>} changes Only the fields that the user changed, so that another
 *   phone's edit of other fields survives.
 * @returns {Thunk}
 */
export const updateProducer = (producerId, changes) =>
  queueItems((state) => {
    const producer = selectProducer(state, producerId);
    const fields = producerFieldsSchema.partial().parse(changes);
    if (fields.vat) assertVatIsFree(state, fields.vat, producer.id);
    // The form may already show the right number, from an edit that waits behind the blocked one.
    const repairedItems = repairBlockedVatEdits(state, producer.id, fields.vat ?? producer.vat);
    if (Object.keys(fields).length === 0) return repairedItems;
    return [...repairedItems, createProducerItem(producer, { operation: 'update', fields })];
  });

const createArchiveItem = (producer, archived) =>
  createProducerItem(producer, { operation: 'update', fields: { archived } });

/**
 * Deletes a producer without receipts, and archives one that has some.
 * @param {string} producerId
 * @returns {Thunk}
 */
export const removeProducer = (producerId) =>
  queueItems((state) => {
    const producer = selectProducer(state, producerId);
    return [
      selectHasReceipts(state, producer.id)
        ? createArchiveItem(producer, true)
        : createProducerItem(producer, { operation: 'delete' }),
    ];
  });

/**
 * @param {string} producerId
 * @returns {Thunk}
 */
export const restoreProducer = (producerId) =>
  queueItems((state) => [createArchiveItem(selectProducer(state, producerId), false)]);
