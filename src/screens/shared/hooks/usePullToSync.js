import { useDispatch } from 'react-redux';

import { syncNow } from '../../../redux/thunks/sync';
import { useAsyncPress } from '../../../utils/useAsyncPress';

/** @returns {{refreshing: boolean, onRefresh: () => Promise<void>}} Props for a list. */
export const usePullToSync = () => {
  const dispatch = useDispatch();
  const { isPending, handlePress } = useAsyncPress(() => dispatch(syncNow()));
  return { refreshing: isPending, onRefresh: handlePress };
};
