import { syncPageSchema, versionSchema } from '@kantari/core';

import { parseInput } from '../errors.mjs';
import { getCompanyVersion, getTimestamp, listRows } from '../state.mjs';

const getSyncPage = (state, { query, user, companyId }) => {
  const since = parseInput(versionSchema, Number(query.since ?? 0));
  const listChanges = (table, until) =>
    listRows(state, table, companyId)
      .filter(({ version }) => version > since && version <= until)
      .sort((first, second) => first.version - second.version);

  const changedReceipts = listChanges('receipts', Infinity);
  const receipts = changedReceipts.slice(0, state.syncPageSize);
  const remainingReceiptCount = changedReceipts.length - receipts.length;
  const hasMore = remainingReceiptCount > 0;
  const cursor = hasMore ? receipts.at(-1).version : getCompanyVersion(state, companyId);
  return {
    cursor,
    hasMore,
    remainingReceiptCount,
    serverTime: getTimestamp(state),
    user,
    notices: user.role === 'admin' ? listRows(state, 'notices', companyId) : [],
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
