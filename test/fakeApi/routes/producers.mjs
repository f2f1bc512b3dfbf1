import { producerChangeResultSchema, producerChangeSchema } from '@kantari/core';

import { ApiError } from '../errors.mjs';
import { checkIdAvailable, getRow, getTimestamp, listRows, saveRow } from '../state.mjs';

/** @import { State } from '../state.mjs' */

const saveProducer = (state, producer) =>
  saveRow(state, 'producers', { ...producer, updatedAt: getTimestamp(state) });

const findLiveProducer = (state, companyId, vat) =>
  listRows(state, 'producers', companyId).find(
    (producer) => producer.vat === vat && !producer.deleted && !producer.aliasOfId,
  );

/**
 * @param {State} state
 * @param {string} companyId
 * @param {string} id
 * @returns {object} The producer with that id, or the one that it is an alias of.
 */
export const getCanonicalProducer = (state, companyId, id) => {
  const producer = getRow(state, 'producers', companyId, id);
  return producer.aliasOfId ? state.producers.get(producer.aliasOfId) : producer;
};

/**
 * @param {State} state
 * @param {object} producer A producer for whom a receipt has arrived.
 * @returns {object} The live producer. A deleted one is restored as archived, or becomes an alias
 *   if its VAT number was added again.
 */
export const restoreProducer = (state, producer) => {
  if (!producer.deleted) return producer;
  const successor = findLiveProducer(state, producer.companyId, producer.vat);
  if (!successor) return saveProducer(state, { ...producer, deleted: false, archived: true });
  const aliases = [...state.producers.values()].filter(
    ({ aliasOfId }) => aliasOfId === producer.id,
  );
  for (const row of [producer, ...aliases]) {
    saveProducer(state, { ...row, deleted: false, aliasOfId: successor.id });
  }
  return successor;
};

const createProducer = (state, companyId, { id, fields }) => {
  checkIdAvailable(state, 'producers', companyId, id);
  if (state.producers.has(id)) return;
  const canonical = findLiveProducer(state, companyId, fields.vat);
  const flags = { archived: false, deleted: false, aliasOfId: canonical?.id ?? null };
  saveProducer(state, { id, companyId, ...fields, ...flags });
  if (canonical) {
    const missingEntries = Object.entries(fields).filter(([name]) => !canonical[name]);
    saveProducer(state, { ...canonical, ...Object.fromEntries(missingEntries) });
  }
};

const updateProducer = (state, companyId, { id, fields }) => {
  const producer = getCanonicalProducer(state, companyId, id);
  const vatOwner = findLiveProducer(state, companyId, fields.vat);
  if (vatOwner && fields.vat !== producer.vat) {
    throw new ApiError(409, 'vat_taken', `vat=${fields.vat} belongs to id=${vatOwner.id}`);
  }
  saveProducer(state, { ...producer, ...fields });
};

const deleteProducer = (state, companyId, { id }) => {
  const producer = getCanonicalProducer(state, companyId, id);
  const hasReceipts = listRows(state, 'receipts', companyId).some(
    ({ producerId }) => producerId === producer.id,
  );
  saveProducer(state, { ...producer, ...(hasReceipts ? { archived: true } : { deleted: true }) });
};

const OPERATIONS = { create: createProducer, update: updateProducer, delete: deleteProducer };

/** @type {Record<string, import('../router.mjs').Route>} */
export const producerRoutes = {
  'POST /producers': {
    permission: 'weigh',
    inputSchema: producerChangeSchema,
    outputSchema: producerChangeResultSchema,
    handle: (state, { input, companyId }) => {
      OPERATIONS[input.operation](state, companyId, input);
      const canonical = getCanonicalProducer(state, companyId, input.id);
      return { producers: [...new Set([state.producers.get(input.id), canonical])] };
    },
  },
};
