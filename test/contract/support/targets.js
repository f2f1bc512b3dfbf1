import { findOneTimeCode } from '../../../dev/api/accounts.mjs';
import { createFakeApi } from '../../fakeApi/createFakeApi.mjs';
import { startBackend } from '../../support/harness/backend.mjs';
import { createCompany } from '../../support/harness/company.mjs';

/**
 * What the suite needs from an implementation of the API, besides its routes.
 * @typedef {object} Target
 * @property {string} url
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @property {() => Promise<object>} createCompany With its products and a login of each role.
 * @property {(address: string) => object[]} listEmails
 * @property {(email: object) => string} getOneTimeCode
 * @property {(isFailing: boolean) => void} setSmtpFailing
 * @property {(report: object) => void} [setImportReport] The fake API parses no file.
 * @property {() => Promise<void>} [stop]
 */

/** @returns {Promise<Target>} */
export const startFakeApi = async () => {
  const api = createFakeApi();
  return {
    url: 'https://kantari.example',
    httpAdapter: api.httpAdapter,
    createCompany: async () => api.createCompany({ completedSetupSteps: [] }),
    listEmails: (address) => api.listEmails().filter(({ to }) => to === address),
    getOneTimeCode: ({ code }) => code,
    setSmtpFailing: api.setSmtpFailing,
    setImportReport: api.setImportReport,
  };
};

/** @returns {Promise<Target>} */
export const startRealServer = async () => {
  const backend = await startBackend();
  return {
    url: backend.url,
    httpAdapter: 'http',
    createCompany: () => createCompany(backend),
    listEmails: backend.mailbox.getMessagesTo,
    getOneTimeCode: ({ text }) => findOneTimeCode(text),
    setSmtpFailing: backend.mailbox.setRefusing,
    stop: backend.stop,
  };
};
