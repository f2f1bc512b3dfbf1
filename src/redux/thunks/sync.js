import { listSendableItems } from '../../sync/outbox';
import {
  getNextRunDelayMs,
  getRetryDelayMs,
  isAuthenticationError,
  isItemDue,
  isPermanentError,
} from '../../sync/retryPolicy';
import { sendItem } from '../../sync/sendItem';
import { selectOutboxItems, selectRecordItems } from '../selectors/outbox';
import { selectServerProducer } from '../selectors/producers';
import { selectHasPermission, selectUser } from '../selectors/session';
import { networkChanged, syncEnded, syncScheduled, syncStarted } from '../slices/connection';
import { itemFailed, itemsQueued } from '../slices/outbox';
import { receiveRecords } from './records';
import { endSession } from './session';

/** @import { Thunk } from '../store' */

const canSync = (state) => state.connection.isOnline && selectUser(state) !== null;

const describeFailure = (item, error, now) => ({
  itemId: item.id,
  attempts: item.attempts + 1,
  nextTryAt: now + getRetryDelayMs(item.attempts + 1),
  lastError: { code: error.code ?? 'unknown', message: error.message },
  isBlocked: isPermanentError(error),
});

// Resolves to whether the server was reachable.
const pushItem =
  (item) =>
  async (dispatch, getState, { api, clock, commit, files }) => {
    const transport = { api, files, scopeId: getState().session.scopeId };
    let records;
    try {
      records = await sendItem(transport, item, selectServerProducer(getState(), item.producerId));
    } catch (error) {
      if (isAuthenticationError(error)) throw error;
      await commit(itemFailed(describeFailure(item, error, clock.now())));
      return error.code !== 'server_unreachable';
    }
    await dispatch(receiveRecords(records, { acknowledgedItem: item }));
    return true;
  };

const pushOutbox =
  (isForced) =>
  async (dispatch, getState, { clock, getCommittedState }) => {
    const attemptedIds = new Set();
    const findNextItem = async () => {
      const state = await getCommittedState();
      if (!canSync(state) || !selectHasPermission(state, 'weigh')) return undefined;
      return listSendableItems(selectOutboxItems(state)).find(
        (item) => !attemptedIds.has(item.id) && (isForced || isItemDue(item, clock.now())),
      );
    };
    for (let item = await findNextItem(); item; item = await findNextItem()) {
      attemptedIds.add(item.id);
      const isServerReachable = await dispatch(pushItem(item));
      // Every further item would wait for its own timeout. The pull is still tried, since it can
      // succeed on a signal that is too weak for a photo.
      if (!isServerReachable) return;
    }
  };

const pullChanges =
  () =>
  async (dispatch, getState, { api, clock }) => {
    while (canSync(getState())) {
      const page = await api.getSyncPage(getState().lastPull.cursor);
      await dispatch(receiveRecords(page, { pull: { ...page, phoneTime: clock.now() } }));
      if (!page.hasMore) return true;
    }
    return false;
  };

const scheduleNextRun =
  () =>
  (dispatch, getState, { clock, syncRunner }) => {
    const { failedRunCount, queuedEmailReceiptIds, remainingEmailPollCount } =
      getState().connection;
    const isPollingEmail =
      remainingEmailPollCount > 0 && Object.keys(queuedEmailReceiptIds).length > 0;
    const now = clock.now();
    const delayMs = getNextRunDelayMs({
      items: selectOutboxItems(getState()),
      failedRunCount,
      isPollingEmail,
      now,
    });
    syncRunner.scheduleRun(delayMs);
    dispatch(syncScheduled(now + delayMs));
  };

/**
 * Pushes, then pulls. Only the sync runner dispatches it, so runs never overlap.
 * @param {{isForced: boolean}} options A forced run ignores the items' retry delays.
 * @returns {Thunk<boolean>} Whether the phone now has all of the server's changes.
 */
export const runSync =
  ({ isForced }) =>
  async (dispatch, getState) => {
    if (!canSync(getState())) return false;
    dispatch(syncStarted());
    try {
      await dispatch(pushOutbox(isForced));
      const isUpToDate = await dispatch(pullChanges());
      dispatch(syncEnded(null));
      return isUpToDate;
    } catch (error) {
      // If the sign-out cannot be stored, the next run gets the same response and repeats it.
      if (isAuthenticationError(error))
        await Promise.allSettled([dispatch(endSession(error.code))]);
      dispatch(syncEnded(error.code ?? 'unknown'));
      return false;
    } finally {
      dispatch(scheduleNextRun());
    }
  };

/**
 * Syncs at once. It never rejects: the sync status holds the cause of a failure.
 * @returns {Thunk<boolean>} Whether the phone now has all of the server's changes.
 */
export const syncNow =
  () =>
  (dispatch, getState, { syncRunner }) =>
    syncRunner.run({ isForced: true });

/**
 * Syncs after each save, on reconnection and on a timer.
 * @returns {(dispatch: import('@reduxjs/toolkit').Dispatch, getState: unknown, services: import('../store').Services) => () => void}
 *   A thunk that returns the function that stops it.
 */
export const startAutoSync =
  () =>
  (dispatch, getState, { network, syncRunner }) => {
    syncRunner.start();
    const unsubscribe = network.subscribe((isOnline) => {
      dispatch(networkChanged(isOnline));
      if (isOnline) syncRunner.requestRun({ isForced: true });
    });
    return () => {
      unsubscribe();
      syncRunner.stop();
    };
  };

/**
 * Sends a record's blocked items again.
 * @param {string} recordId
 * @returns {Thunk<boolean>}
 */
export const retryRecord =
  (recordId) =>
  async (dispatch, getState, { commit }) => {
    await commit((state) =>
      itemsQueued(
        selectRecordItems(state, recordId).map((item) => ({ ...item, isBlocked: false })),
      ),
    );
    return dispatch(syncNow());
  };
