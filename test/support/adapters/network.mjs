import axios from 'axios';

import { createNetworkError } from '../../fakeApi/httpAdapter.mjs';

/**
 * @param {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @returns {{sendRequest: import('axios').AxiosAdapter, subscribe: (listener: (isOnline: boolean) => void) => () => void, controls: object}}
 */
export const createSwitchableNetwork = (httpAdapter) => {
  const listeners = new Set();
  let isOnline = true;

  const checkOnline = (config) => {
    if (!isOnline) throw createNetworkError(config);
  };

  return {
    // A response that arrives after the connection has dropped is lost.
    sendRequest: async (config) => {
      checkOnline(config);
      const send = axios.getAdapter(httpAdapter, config);
      return send(config).finally(() => checkOnline(config));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    controls: {
      setOnline: (isNowOnline) => {
        if (isOnline === isNowOnline) return;
        isOnline = isNowOnline;
        for (const listener of [...listeners]) listener(isOnline);
      },
    },
  };
};
