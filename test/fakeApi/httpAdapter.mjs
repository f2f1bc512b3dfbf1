import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';

import { consumeFaults } from './faults.mjs';
import { handleRequest, matchRoute } from './router.mjs';

/**
 * @param {import('axios').InternalAxiosRequestConfig} config
 * @returns {AxiosError} What the XMLHttpRequest adapter rejects with when no response arrives.
 */
export const createNetworkError = (config) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});

const readFiles = async (formData) => {
  const files = {};
  for (const [field, part] of formData.entries()) {
    files[field] = { name: part.name, bytes: Buffer.from(await part.arrayBuffer()) };
  }
  return files;
};

const readRequest = async (config) => {
  const { origin, pathname: path, searchParams } = new URL(axios.getUri(config));
  const method = config.method.toUpperCase();
  const json = typeof config.data === 'string' ? config.data : '';
  return {
    origin,
    method,
    path,
    ...matchRoute(method, path),
    query: Object.fromEntries(searchParams),
    token: /^Bearer (.+)$/.exec(config.headers.get('Authorization'))?.[1],
    pendingCount: Number(config.headers.get('X-Pending-Count') ?? 0),
    body: json ? JSON.parse(json) : undefined,
    byteCount: Buffer.byteLength(json),
    files: config.data instanceof FormData ? await readFiles(config.data) : {},
  };
};

const exchangeMessages = async (state, config) => {
  if (state.isOffline) throw createNetworkError(config);
  const request = { ...(await readRequest(config)), at: state.clock.now(), status: null };
  const fault = consumeFaults(state, request.route);
  state.requests.push(request);
  if (state.latencyMs > 0) {
    await new Promise((resolve) => {
      setTimeout(resolve, state.latencyMs);
    });
  }
  await fault.requestGate;
  if (fault.isRequestDropped || state.isOffline) throw createNetworkError(config);
  const reply = fault.reply ?? handleRequest(state, request);
  request.status = reply.status;
  await fault.responseGate;
  if (fault.isResponseDropped || state.isOffline) throw createNetworkError(config);
  return reply;
};

// As on a real network, the server still processes a request that timed out or was aborted.
const waitForReply = (replyPromise, config) =>
  new Promise((resolve, reject) => {
    const { signal, timeout } = config;
    const rejectAsAborted = () => reject(new CanceledError(null, config, {}));
    const rejectAsTimedOut = () =>
      reject(
        new AxiosError(`timeout of ${timeout}ms exceeded`, AxiosError.ECONNABORTED, config, {}),
      );
    const timer = timeout ? setTimeout(rejectAsTimedOut, timeout) : undefined;
    signal?.addEventListener('abort', rejectAsAborted);
    replyPromise
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', rejectAsAborted);
      })
      .then(resolve, reject);
  });

const encodeBody = (body = '') => {
  if (typeof body === 'string') return { data: body, contentType: 'text/html' };
  if (ArrayBuffer.isView(body)) return { data: Uint8Array.from(body).buffer };
  return { data: JSON.stringify(body), contentType: 'application/json; charset=utf-8' };
};

const settleReply = ({ status, body, headers }, config) => {
  const { data, contentType } = encodeBody(body);
  const responseHeaders = new AxiosHeaders({ 'content-type': contentType, ...headers });
  const response = { status, statusText: '', data, headers: responseHeaders, config, request: {} };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
};

/**
 * @param {import('./state.mjs').State} state
 * @returns {import('axios').AxiosAdapter} Serves every origin.
 */
export const createHttpAdapter = (state) => async (config) =>
  settleReply(await waitForReply(exchangeMessages(state, config), config), config);
