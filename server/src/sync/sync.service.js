import { hasPermission } from '@kantari/core';
import { Dependencies, Injectable } from '@nestjs/common';
import { Op } from 'sequelize';

import { getCompany, serializeCompany } from '../companies/companies.store.js';
import { TransactionsService } from '../database/transactions.service.js';
import { findNotices } from '../notices/notices.store.js';
import { Producer } from '../producers/producer.model.js';
import { findProducers } from '../producers/producers.store.js';
import { findProducts } from '../products/products.store.js';
import { Receipt } from '../receipts/receipt.model.js';
import { findReceipts } from '../receipts/receipts.store.js';

/** @import { SyncPage, User } from '@kantari/core' */

// A page ends with the version that reaches one of these counts, about 1 MB of JSON.
const PAGE_RECEIPT_COUNT = 200;
const PAGE_WEIGHING_COUNT = 2000;
// With the rest of an import batch, this stays within the 500 that a phone stores in one write.
const PAGE_PRODUCER_COUNT = 400;

const NO_CHANGES = {
  hasMore: false,
  remainingReceiptCount: 0,
  company: null,
  products: [],
  producers: [],
  receipts: [],
};

const selectRowsAfter = ({ companyId, transaction }, version) => ({
  where: { companyId, version: { [Op.gt]: version } },
  order: ['version'],
  raw: true,
  transaction,
});

const findReceiptLimitVersion = async (context, since) => {
  const rows = await Receipt.findAll({
    ...selectRowsAfter(context, since),
    attributes: ['version', 'weighingCount'],
    limit: PAGE_RECEIPT_COUNT,
  });
  let weighingCount = 0;
  for (const row of rows) {
    weighingCount += row.weighingCount;
    if (weighingCount >= PAGE_WEIGHING_COUNT) return Number(row.version);
  }
  return rows.length === PAGE_RECEIPT_COUNT ? Number(rows.at(-1).version) : Infinity;
};

const findProducerLimitVersion = async (context, since) => {
  const row = await Producer.findOne({
    ...selectRowsAfter(context, since),
    attributes: ['version'],
    offset: PAGE_PRODUCER_COUNT - 1,
  });
  return row ? Number(row.version) : Infinity;
};

const findChanges = async (context, since) => {
  const company = await getCompany(context);
  if (company.syncVersion <= since) return { ...NO_CHANGES, cursor: company.syncVersion };

  const cursor = Math.min(
    company.syncVersion,
    await findReceiptLimitVersion(context, since),
    await findProducerLimitVersion(context, since),
  );
  const hasMore = cursor < company.syncVersion;
  const isCompanyInPage = company.version > since && company.version <= cursor;
  const pageCondition = { version: { [Op.gt]: since, [Op.lte]: cursor } };
  return {
    cursor,
    hasMore,
    remainingReceiptCount: hasMore ? await Receipt.count(selectRowsAfter(context, cursor)) : 0,
    company: isCompanyInPage ? serializeCompany(company) : null,
    products: await findProducts(context, pageCondition),
    producers: await findProducers(context, pageCondition),
    receipts: await findReceipts(context, pageCondition),
  };
};

/** Serves a company's changes in pages. A page is one snapshot and never splits a version. */
@Injectable()
@Dependencies(TransactionsService)
export class SyncService {
  constructor(transactions) {
    this.transactions = transactions;
  }

  /**
   * @param {User} user
   * @param {number} since
   * @returns {Promise<SyncPage>}
   */
  getPage(user, since) {
    const isAdmin = hasPermission(user.role, 'administer');
    return this.transactions.read(user.companyId, async (context) => ({
      ...(await findChanges(context, since)),
      notices: isAdmin ? await findNotices(context, { isDismissed: false }) : [],
      user,
      serverTime: new Date().toISOString(),
    }));
  }
}
