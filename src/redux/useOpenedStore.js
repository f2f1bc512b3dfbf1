import { useCallback, useEffect, useState } from 'react';

import { openStore } from './store';

// Android mounts the app again in the same runtime when it recreates the activity. Two stores over
// one storage would overwrite each other's changes.
const storePromises = new WeakMap();

const openStoreOnce = async (adapters) => {
  if (!storePromises.has(adapters)) storePromises.set(adapters, openStore(adapters));
  try {
    return { store: await storePromises.get(adapters) };
  } catch (error) {
    storePromises.delete(adapters);
    return { error };
  }
};

/**
 * @param {import('../adapters/types').Adapters} adapters
 * @returns {{store?: import('@reduxjs/toolkit').EnhancedStore, error?: Error, retry: () => Promise<void>}}
 *   Neither `store` nor `error` is set while the state is loading.
 */
export const useOpenedStore = (adapters) => {
  const [result, setResult] = useState({});
  const loadStore = useCallback(() => openStoreOnce(adapters).then(setResult), [adapters]);

  useEffect(() => {
    loadStore();
  }, [loadStore]);

  return { ...result, retry: loadStore };
};
