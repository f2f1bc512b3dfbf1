import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import axios, { AxiosError } from 'axios';

import { createNetworkError } from '../fakeApi/httpAdapter.mjs';

const sendOverHttp = axios.getAdapter('http');

const createHtmlResponse = (config, status) => ({ status, data: '<html>', headers: {}, config });

const createStatusError = (config, status) =>
  new AxiosError(
    `Request failed with status code ${status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    {},
    createHtmlResponse(config, status),
  );

const FAULTS = {
  droppedRequest: async (config) => {
    throw createNetworkError(config);
  },
  droppedResponse: async (config, forwardRequest) => {
    await Promise.allSettled([forwardRequest(config)]);
    throw createNetworkError(config);
  },
  errorBeforeCommit: async (config) => {
    throw createStatusError(config, 503);
  },
  errorAfterCommit: async (config, forwardRequest) => {
    await Promise.allSettled([forwardRequest(config)]);
    throw createStatusError(config, 502);
  },
  // A retry meets the timed-out original at the server.
  duplicatedRequest: async (config, forwardRequest) => {
    const responses = [forwardRequest(config), forwardRequest(config)];
    await Promise.allSettled(responses);
    return responses[1];
  },
  captivePortal: async (config) => createHtmlResponse(config, 200),
};

export const NETWORK_FAULT_NAMES = Object.keys(FAULTS);

// Revocation and outages cause these. The phones send nothing that deserves another error.
const EXPECTED_ERROR_STATUSES = [401, 403, 503];
const REPLAY_EVENT_NAMES = { '/receipts': 'replay.receipt', '/corrections': 'replay.correction' };

/**
 * @typedef {object} FaultyNetwork
 * @property {import('axios').AxiosAdapter} httpAdapter
 * @property {(faultNames: (string | null)[], firstUrl?: string) => void} setFaults One for each of
 *   the next requests, where null lets one through. With `firstUrl`, they start at a request to it.
 * @property {() => string[]} listRefusals The server's unexpected error responses.
 * @property {() => Promise<void>} waitForResponses Of the requests in progress.
 */

/**
 * One phone's connection. Like a proxy, it uses the servers in turn and skips one that is down.
 * @param {string[]} serverUrls
 * @param {(name: string) => void} countEvent
 * @returns {FaultyNetwork}
 */
export const createFaultyNetwork = (serverUrls, countEvent) => {
  const acceptedBodies = new Set();
  const refusals = [];
  let upcomingFaultNames = [];
  let triggerUrl = null;
  let responses = [];
  let nextServerIndex = 0;

  const recordRefusal = (error) => {
    const { config, response } = error;
    if (response?.status >= 400 && !EXPECTED_ERROR_STATUSES.includes(response.status)) {
      refusals.push(`${config.method} ${config.url}: ${response.data}`);
    }
    throw error;
  };

  const sendToServer = async (config, serverIndex) => {
    const response = await sendOverHttp({
      ...config,
      baseURL: serverUrls[serverIndex],
      // The adapter writes a new multipart boundary into the headers.
      headers: config.headers.concat(),
      proxy: false,
    }).catch(recordRefusal);
    countEvent(`response.server${serverIndex + 1}`);
    if (config.url in REPLAY_EVENT_NAMES) {
      if (acceptedBodies.has(config.data)) countEvent(REPLAY_EVENT_NAMES[config.url]);
      acceptedBodies.add(config.data);
    }
    return response;
  };

  const forwardRequest = (config) => {
    const serverIndex = nextServerIndex;
    const fallbackIndex = (serverIndex + 1) % serverUrls.length;
    nextServerIndex = fallbackIndex;
    return sendToServer(config, serverIndex).catch((error) => {
      if (error.code !== 'ECONNREFUSED') throw error;
      return sendToServer(config, fallbackIndex);
    });
  };

  return {
    httpAdapter: (config) => {
      if (config.url === triggerUrl) triggerUrl = null;
      const faultName = triggerUrl ? null : upcomingFaultNames.shift();
      if (faultName) countEvent(`fault.${faultName}`);
      const response = faultName
        ? FAULTS[faultName](config, forwardRequest)
        : forwardRequest(config);
      responses.push(response);
      return response;
    },
    setFaults: (faultNames, firstUrl = null) => {
      triggerUrl = firstUrl;
      upcomingFaultNames = [...faultNames];
    },
    listRefusals: () => refusals,
    waitForResponses: async () => {
      await yieldToEventLoop();
      const awaitedResponses = responses;
      responses = [];
      await Promise.allSettled(awaitedResponses);
    },
  };
};
