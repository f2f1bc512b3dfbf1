import { Dependencies, Injectable } from '@nestjs/common';

import { TransactionsService } from '../database/transactions.service.js';
import { ApiError, createIdConflictError } from '../http/apiError.js';
import { Receipt } from '../receipts/receipt.model.js';
import { Producer } from './producer.model.js';
import { findProducerByVat, findProducers, getCanonicalProducer } from './producers.store.js';

const saveChanges = async ({ version, transaction }, producer, changes) => {
  if (producer.set(changes).changed()) await producer.set({ version }).save({ transaction });
};

const createProducer = async (context, { id, fields }) => {
  const { companyId, version, transaction } = context;
  const stored = await Producer.findByPk(id, { transaction });
  if (stored?.companyId === companyId) return;
  if (stored) throw createIdConflictError('Producer', id);

  const canonical = await findProducerByVat(context, fields.vat);
  const aliasOfId = canonical?.id ?? null;
  await Producer.create({ ...fields, id, companyId, aliasOfId, version }, { transaction });
  if (canonical) {
    const missingFields = Object.entries(fields).filter(([name]) => !canonical[name]);
    await saveChanges(context, canonical, Object.fromEntries(missingFields));
  }
};

const updateProducer = async (context, { id, fields }) => {
  const producer = await getCanonicalProducer(context, id);
  const isVatChanged = fields.vat !== undefined && fields.vat !== producer.vat;
  if (isVatChanged && (await findProducerByVat(context, fields.vat))) {
    throw new ApiError(409, 'vat_taken', `Another producer has vat=${fields.vat}`);
  }
  await saveChanges(context, producer, fields);
};

const deleteProducer = async (context, { id }) => {
  const producer = await getCanonicalProducer(context, id);
  const receipt = await Receipt.findOne({
    attributes: ['id'],
    where: { producerId: producer.id },
    transaction: context.transaction,
  });
  await saveChanges(context, producer, receipt ? { archived: true } : { deleted: true });
};

const OPERATIONS = { create: createProducer, update: updateProducer, delete: deleteProducer };

/** Applies the producer changes that phones queue. Each operation can be replayed. */
@Injectable()
@Dependencies(TransactionsService)
export class ProducersService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  /**
   * @param {{companyId: string}} caller
   * @param {import('@kantari/core').ProducerChange} change
   * @returns {Promise<{producers: import('@kantari/core').Producer[]}>}
   */
  changeProducer({ companyId }, change) {
    return this.transactions.write(companyId, async (context) => {
      await OPERATIONS[change.operation](context, change);
      const [producer] = await findProducers(context, { id: change.id });
      const { aliasOfId } = producer;
      const canonicalProducers = aliasOfId ? await findProducers(context, { id: aliasOfId }) : [];
      return { producers: [producer, ...canonicalProducers] };
    });
  }
}
