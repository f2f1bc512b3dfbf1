import fc from 'fast-check';

import { selectProducers } from '../../../src/redux/selectors/producers';
import { addProducer, removeProducer, updateProducer } from '../../../src/redux/thunks/producers';
import { buildProducerFields } from '../../fakeApi/builders.mjs';

/** @import { CommandContext, CommandDefinition } from '.' */

// With only two producers, the phones keep changing the same one.
export const VAT_NUMBERS = ['123456783', '147258367'];
export const EDITABLE_FIELDS = ['address', 'email'];
export const vatArbitrary = fc.constantFrom(...VAT_NUMBERS);

// Valid for both editable fields, and different for each change.
const createFieldValue = ({ company, model }, vat) =>
  `${vat}.${model.producerChanges.length}@${company.emailDomain}`;

const findProducerId = async ({ phone }, vat) =>
  selectProducers(await phone.getState()).find((producer) => producer.vat === vat)?.id;

const changeProducer = async ({ countEvent, model, phone }, actionName, thunk, change) => {
  const { outcome, value } = await phone.dispatch(thunk);
  model.producerChanges.push({ ...change, phone, outcome });
  if (outcome === 'succeeded') countEvent(`action.${actionName}`);
  return value;
};

/**
 * Adds the producer unless the phone lists it.
 * @param {CommandContext} context
 * @param {{vat: string}} parameters
 * @returns {Promise<string | undefined>} The producer's id, unless adding it failed.
 */
export const ensureProducer = async (context, { vat }) => {
  const producerId = await findProducerId(context, vat);
  if (producerId) return producerId;
  const thunk = addProducer(buildProducerFields({ vat, email: createFieldValue(context, vat) }));
  return changeProducer(context, 'addProducer', thunk, { vat, field: 'isListed', value: true });
};

/** @type {CommandDefinition['execute']} */
const editProducer = async (context, { vat, field }) => {
  const producerId = await ensureProducer(context, { vat });
  if (!producerId) return;
  const value = createFieldValue(context, vat);
  const thunk = updateProducer(producerId, { [field]: value });
  await changeProducer(context, 'editProducer', thunk, { vat, field, value });
};

/** @type {CommandDefinition['execute']} */
const deleteProducer = async (context, { vat }) => {
  const producerId = await findProducerId(context, vat);
  if (!producerId) return;
  const change = { vat, field: 'isListed', value: false };
  await changeProducer(context, 'deleteProducer', removeProducer(producerId), change);
};

/** @type {Record<string, CommandDefinition>} */
export const PRODUCER_COMMANDS = {
  addProducer: { weight: 3, parameters: { vat: vatArbitrary }, execute: ensureProducer },
  editProducer: {
    weight: 5,
    parameters: { vat: vatArbitrary, field: fc.constantFrom(...EDITABLE_FIELDS) },
    execute: editProducer,
  },
  deleteProducer: { weight: 3, parameters: { vat: vatArbitrary }, execute: deleteProducer },
};
