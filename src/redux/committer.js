import { PERSISTED_SLICE_NAMES } from '../storage/stateStorage';
import { AppError } from '../utils/AppError';
import { stateRolledBack } from './actions';

/** @import { Store, UnknownAction } from '@reduxjs/toolkit' */
/** @import { RootState } from './rootReducer' */

/**
 * @typedef {object} Committer
 * @property {(action: UnknownAction | ((state: RootState) => UnknownAction | null | Promise<UnknownAction | null>)) => Promise<void>} commit
 *   The only way to change a persisted slice. It resolves once the change is stored; otherwise it
 *   undoes the change and rejects. A function builds the action while no other commit can run.
 * @property {() => Promise<RootState>} getCommittedState State that no rollback can take back.
 */

/**
 * @param {Store} store
 * @param {import('redux-persist').Persistor} persistor
 * @param {import('../storage/stateStorage').StateStorage} stateStorage
 * @returns {Committer}
 */
export const createCommitter = (store, persistor, stateStorage) => {
  let lastTask = Promise.resolve();

  const runExclusively = (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };

  const applyAction = async (actionOrBuilder) => {
    const previousState = store.getState();
    const action =
      typeof actionOrBuilder === 'function'
        ? await actionOrBuilder(previousState)
        : actionOrBuilder;
    if (!action) return;

    store.dispatch(action);
    await persistor.flush();
    const cause = stateStorage.getWriteError();
    if (!cause) return;

    const slices = PERSISTED_SLICE_NAMES.map((name) => [name, previousState[name]]);
    store.dispatch(stateRolledBack(Object.fromEntries(slices)));
    await persistor.flush();
    throw new AppError('storage_write_failed', `Storing action=${action.type} failed`, { cause });
  };

  return {
    commit: (action) => runExclusively(() => applyAction(action)),
    getCommittedState: () => runExclusively(() => store.getState()),
  };
};
