import { producerFieldsSchema } from '@kantari/core';

import { getPhotoPath } from '../storage/photoPaths';
import { AppError } from '../utils/AppError';

/**
 * @typedef {object} Transport
 * @property {import('../api/apiClient').ApiClient} api
 * @property {import('../adapters/types').Files} files
 * @property {string} scopeId
 */

/**
 * Resolves only when the server has confirmed the photo's checksum.
 * @param {Transport} transport
 * @param {{weighingId: string, checksum: string}} photo
 * @returns {Promise<void>}
 */
export const uploadPhoto = async ({ api, files, scopeId }, { weighingId, checksum }) => {
  const path = getPhotoPath(scopeId, checksum);
  if (!(await files.hasFile(path))) throw new AppError('photo_missing', `No file at path=${path}`);
  const result = await api.uploadPhoto(weighingId, await files.createPhotoPart(path));
  if (result.checksum !== checksum) {
    throw new AppError('photo_missing', `The file at path=${path} has checksum=${result.checksum}`);
  }
};

const RECEIPT_REQUESTS = {
  receipt: (api, { payload }) => api.createReceipt(payload),
  correction: (api, { payload }) => api.createCorrection(payload),
  email: (api, { recordId, payload }) => api.resendReceipt(recordId, payload),
  review: (api, { recordId, payload }) => api.reviewReceipt(recordId, payload),
  share: (api, { recordId, payload }) => api.reportShare(recordId, payload),
  lostPhoto: (api, { recordId, payload }) => api.reportLostPhoto(recordId, payload),
};

const sendPayload = async (transport, item) => {
  if (item.kind === 'producer') return transport.api.changeProducer(item.payload);
  if (item.kind === 'photo') {
    await uploadPhoto(transport, item.payload);
    return {};
  }
  return { receipts: [await RECEIPT_REQUESTS[item.kind](transport.api, item)] };
};

/**
 * @param {Transport} transport
 * @param {import('./outbox').OutboxItem} item
 * @param {import('@kantari/core').Producer} [producer] The item's, as the server last sent it.
 * @returns {Promise<Partial<import('@kantari/core').SyncPage>>} The records in the acknowledgement.
 */
export const sendItem = async (transport, item, producer) => {
  try {
    return await sendPayload(transport, item);
  } catch (error) {
    const namesProducer = item.kind === 'receipt' || item.kind === 'producer';
    if (error.code !== 'not_found' || !namesProducer || !producer) throw error;
  }
  // A server that was restored from a backup can lack the producer. If it has it, this is a replay.
  await transport.api.changeProducer({
    operation: 'create',
    id: item.producerId,
    fields: producerFieldsSchema.parse(producer),
  });
  return sendPayload(transport, item);
};
