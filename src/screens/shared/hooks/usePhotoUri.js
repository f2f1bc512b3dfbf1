import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../../redux/selectors/sync';
import { loadPhotoUri } from '../../../redux/thunks/photos';
import { useThunkResult } from './useThunkResult';

/**
 * Finds a photo on the phone or downloads it, and tries again when the signal returns.
 * @param {string | null} checksum
 * @returns {{uri: string | undefined, isLoading: boolean, isMissing: boolean, reload: () => Promise<void>}}
 */
export const usePhotoUri = (checksum) => {
  const isOnline = useSelector(selectIsOnline);
  const thunk = useMemo(() => (checksum ? loadPhotoUri(checksum) : null), [checksum]);
  const { value, error, isLoading, reload } = useThunkResult(thunk);

  const retryFailedLoad = useEffectEvent(() => error && reload());
  useEffect(() => {
    if (isOnline) retryFailedLoad();
  }, [isOnline]);

  // The previous photo must not be displayed with the weight of a retake.
  return { uri: isLoading ? undefined : value, isLoading, isMissing: Boolean(error), reload };
};
