import axios from 'axios';

import { AppError } from '../utils/AppError';

const TIMEOUT_MS = 15_000;

const toAppError = (error) => {
  const { response } = error;
  if (!response?.status) return new AppError('server_unreachable', error.message, { cause: error });
  const { status, data } = response;
  const code = status >= 500 ? 'server_error' : (data?.code ?? 'invalid_response');
  return new AppError(code, data?.message ?? error.message, { status });
};

/**
 * @typedef {object} HttpClient
 * @property {(config: import('axios').AxiosRequestConfig, schema?: import('zod').ZodType) => Promise<unknown>} sendRequest
 *   Resolves to the response body, or rejects with an `AppError`.
 * @property {() => void} abortRequests
 */

/**
 * @param {object} options
 * @param {import('../adapters/types').Adapters['httpAdapter']} options.httpAdapter
 * @param {() => string} options.getServerUrl
 * @param {() => Promise<Record<string, string>>} options.getHeaders
 * @returns {HttpClient}
 */
export const createHttpClient = ({ httpAdapter, getServerUrl, getHeaders }) => {
  const instance = axios.create({ adapter: httpAdapter, timeout: TIMEOUT_MS });
  const activeControllers = new Set();

  const sendRequest = async (config, schema) => {
    const controller = new AbortController();
    activeControllers.add(controller);
    let response;
    try {
      const baseURL = getServerUrl();
      const headers = { ...(await getHeaders()), ...config.headers };
      response = await instance.request({ baseURL, ...config, headers, signal: controller.signal });
    } catch (error) {
      throw toAppError(error);
    } finally {
      activeControllers.delete(controller);
    }

    // A captive portal answers 200 with HTML, which must not count as an acknowledgement.
    const cause = schema?.safeParse(response.data).error;
    if (cause) {
      throw new AppError('invalid_response', `The response of ${config.url} is invalid`, { cause });
    }
    return response.data;
  };

  const abortRequests = () => activeControllers.forEach((controller) => controller.abort());

  return { sendRequest, abortRequests };
};
