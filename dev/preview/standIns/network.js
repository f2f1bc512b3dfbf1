import { AxiosError, getAdapter } from 'axios';

import { isAirplaneModeOn, subscribeToAirplaneMode } from './airplaneMode';

const sendRequest = getAdapter('xhr');

const assertOnline = (config) => {
  if (isAirplaneModeOn()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** @type {import('axios').AxiosAdapter} */
export const httpAdapter = async (config) => {
  assertOnline(config);
  // A request in flight when the signal drops reaches the server, but its response is lost.
  return sendRequest(config).finally(() => assertOnline(config));
};

/** @type {import('../../../src/adapters/types').Network} */
export const network = {
  subscribe: (listener) => {
    const reportState = () => listener(!isAirplaneModeOn());
    reportState();
    return subscribeToAirplaneMode(reportState);
  },
};
