import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { filterDays, selectDays } from '../../../redux/selectors/receipts';

/** @import { Day, ReceiptFilter } from '../../../redux/selectors/receipts' */

const SHEET_FILTER_NAMES = ['producerId', 'productId', 'status', 'from', 'to'];

/**
 * @param {ReceiptFilter} filter
 * @returns {string[]} The fields that are set, apart from the search query.
 */
export const listActiveFilterNames = (filter) => SHEET_FILTER_NAMES.filter((name) => filter[name]);

/**
 * @param {import('../../../translations/translate').Translate} t
 * @param {NonNullable<ReceiptFilter['status']>} status
 * @returns {string}
 */
export const getStatusLabel = (t, status) =>
  status === 'corrected' ? t('history.corrected') : t(`common.statuses.${status}`);

/**
 * @param {Day[]} days
 * @returns {number} Void receipts included.
 */
export const countRows = (days) => days.reduce((sum, { rows }) => sum + rows.length, 0);

/**
 * @param {ReceiptFilter} filter
 * @returns {Day[]}
 */
export const useFilteredDays = (filter) => {
  const days = useSelector(selectDays);
  return useMemo(() => filterDays(days, filter), [days, filter]);
};

/**
 * @param {ReceiptFilter | undefined} routeFilter Each new one replaces the whole filter.
 * @returns {{filter: ReceiptFilter, listFilter: ReceiptFilter, setFilter: (filter: ReceiptFilter) => void}}
 *   `listFilter` lags behind `filter`, so that typing does not wait for the list.
 */
export const useHistoryFilter = (routeFilter) => {
  const [filter, setFilter] = useState(routeFilter ?? {});
  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);
  if (routeFilter && routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    setFilter(routeFilter);
  }
  return { filter, listFilter: useDeferredValue(filter), setFilter };
};
