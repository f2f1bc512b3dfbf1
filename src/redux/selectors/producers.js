import { createSearchKey, createSearchPredicate, foldText } from '@kantari/core';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applyProducerItem } from '../../sync/outbox';
import { selectOutboxItems } from './outbox';
import { selectDays } from './receipts';

/** @import { Producer } from '@kantari/core' */
/** @import { RootState } from '../rootReducer' */

const RECENT_PRODUCER_COUNT = 6;
const INDEX_BATCH_SIZE = 250;

const getSearchKey = weakMapMemoize(createSearchKey);
const getSortEntry = weakMapMemoize((producer) => ({ producer, sortKey: foldText(producer.name) }));

// An alias stands in for its producer while that is still on a later sync page.
const resolveAlias = (producersById, producerId) =>
  producersById[producersById[producerId]?.aliasOfId] ?? producersById[producerId];

const selectProducerItems = createSelector(
  [selectOutboxItems],
  (items) => items.filter(({ kind }) => kind === 'producer'),
  // Queuing a receipt must not rebuild the producer list.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

// Unsent changes are applied over the server's rows, so a pull cannot overwrite them.
const selectProducersById = createSelector(
  [(state) => state.producers, selectProducerItems],
  (serverProducers, items) => {
    if (items.length === 0) return serverProducers;
    const producersById = { ...serverProducers };
    for (const item of items) {
      const id = resolveAlias(producersById, item.recordId)?.id ?? item.recordId;
      producersById[id] = applyProducerItem(producersById[id], item);
    }
    return producersById;
  },
);

/**
 * Returns a function that finds a producer, archived or deleted too, by its id or by an alias.
 * @type {(state: RootState) => (producerId: string) => Producer | undefined}
 */
export const selectProducerLookup = createSelector(
  [selectProducersById],
  (producersById) => (producerId) => resolveAlias(producersById, producerId),
);

/** @type {(state: RootState, producerId: string) => Producer | undefined} */
export const selectProducer = (state, producerId) => selectProducerLookup(state)(producerId);

/**
 * Without the unsent changes.
 * @type {(state: RootState, producerId: string) => Producer | undefined}
 */
export const selectServerProducer = (state, producerId) =>
  resolveAlias(state.producers, producerId);

/**
 * Sorted by name, archived producers included.
 * @type {(state: RootState) => Producer[]}
 */
export const selectProducers = createSelector([selectProducersById], (producersById) =>
  Object.values(producersById)
    .filter((producer) => !producer.deleted && !producer.aliasOfId)
    .map((producer) => getSortEntry(producer))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey !== b.sortKey)))
    .map(({ producer }) => producer),
);

/**
 * Computes the search keys in the background, a batch at a time, so that the first keystroke does
 * not have to.
 * @param {Producer[]} producers
 * @returns {() => void} Cancels the remaining batches.
 */
export const startSearchIndexing = (producers) => {
  let timerId;
  const scheduleBatch = (start) => {
    if (start >= producers.length) return;
    timerId = setTimeout(() => {
      const end = start + INDEX_BATCH_SIZE;
      producers.slice(start, end).forEach((producer) => getSearchKey(producer));
      scheduleBatch(end);
    }, 0);
  };
  scheduleBatch(0);
  return () => clearTimeout(timerId);
};

/**
 * @param {Producer[]} producers
 * @param {string} query A name, VAT number or plate, or a part of one.
 * @returns {Producer[]}
 */
export const searchProducers = (producers, query) => {
  const matchesQuery = createSearchPredicate(query);
  return producers.filter((producer) => matchesQuery(getSearchKey(producer)));
};

/**
 * The active producers of the latest receipts, most recent first.
 * @type {(state: RootState) => Producer[]}
 */
export const selectRecentProducers = createSelector(
  [selectDays, selectProducerLookup],
  (days, findProducer) => {
    const producers = new Set();
    for (const { rows } of days) {
      for (const row of rows) {
        const producer = findProducer(row.producerId);
        if (producer && !producer.archived && !producer.deleted) producers.add(producer);
        if (producers.size === RECENT_PRODUCER_COUNT) return [...producers];
      }
    }
    return [...producers];
  },
);
