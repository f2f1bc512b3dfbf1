import { syncPageSchema, versionSchema } from '@kantari/core';

import { parseInput } from '../errors.mjs';
import { getCompanyVersion, getTimestamp, listRows } from '../state.mjs';

const PAGE_PRODUCER_COUNT = 500;

const getLimitVersion = (rows, limit) => (rows.length > limit ? rows[limit - 1].version : Infinity);

/** @type {import('../router.mjs').Route['handle']} */
const getSyncPage = (state, { query, user, companyId }) => {
  const since = parseInput(versionSchema, Number(query.since ?? 0));
  const listChanges = (table, until) =>
    listRows(state, table, companyId)
      .filter(({ version }) => version > since && version <= until)
      .sort((first, second) => first.version - second.version);

  const changedReceipts = listChanges('receipts', Infinity);
  const companyVersion = getCompanyVersion(state, companyId);
  const cursor = Math.min(
    companyVersion,
    getLimitVersion(changedReceipts, state.syncPageSize),
    getLimitVersion(listChanges('producers', Infinity), PAGE_PRODUCER_COUNT),
  );
  const receipts = changedReceipts.filter(({ version }) => version <= cursor);
  const notices = listRows(state, 'notices', companyId).filter(({ isDismissed }) => !isDismissed);
  return {
    cursor,
    hasMore: cursor < companyVersion,
    remainingReceiptCount: changedReceipts.length - receipts.length,
    serverTime: getTimestamp(state),
    user,
    notices: user.role === 'admin' ? notices : [],
    company: listChanges('companies', cursor)[0] ?? null,
    products: listChanges('products', cursor),
    producers: listChanges('producers', cursor),
    receipts,
  };
};

/** @type {Record<string, import('../router.mjs').Route>} */
export const syncRoutes = {
  'GET /health': { handle: () => ({ status: 'ok' }) },
  'GET /sync': { permission: 'view', outputSchema: syncPageSchema, handle: getSyncPage },
};
