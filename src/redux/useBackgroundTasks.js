import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { evictOldPhotos } from './thunks/photos';
import { startAutoSync, syncNow } from './thunks/sync';

/** Keeps the phone in sync while the app is mounted, and evicts old photos at start-up. */
export const useBackgroundTasks = () => {
  const dispatch = useDispatch();

  useEffect(() => dispatch(startAutoSync()), [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(syncNow());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    // A failed eviction loses nothing, and the next start repeats it.
    Promise.allSettled([dispatch(evictOldPhotos())]);
  }, [dispatch]);
};
