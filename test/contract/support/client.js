import { randomUUID } from 'node:crypto';

import {
  producerChangeResultSchema,
  receiptSchema,
  sessionSchema,
  syncPageSchema,
} from '@kantari/core';
import axios from 'axios';

import { waitUntil } from '../../../dev/services/waitUntil.mjs';
import { createTestAdapters } from '../../support/createTestAdapters.mjs';

/** @import { Producer, Receipt, SyncPage } from '@kantari/core' */

/** @typedef {Promise<import('axios').AxiosResponse>} Request */

/**
 * @param {Request} request
 * @returns {Promise<string>} The status and any error code, such as `204` or `404 not_found`.
 */
export const getOutcome = (request) =>
  request.then(
    ({ status }) => String(status),
    (error) =>
      error.response ? `${error.status} ${error.response.data.code}` : Promise.reject(error),
  );

/**
 * @param {import('zod').ZodType} schema
 * @param {Request} request
 * @returns {Promise<object>} The body, which must match the schema and have no other field.
 */
export const parseBody = async (schema, request) => {
  const { status, data } = await request;
  expect({ status, data }).toEqual({ status: 200, data: schema.parse(data) });
  return data;
};

/** One phone's HTTP client, over the same adapters as the app under test. */
export class Client {
  /** @param {import('./targets').Target} target */
  constructor({ url, httpAdapter }) {
    Object.assign(this, createTestAdapters({ httpAdapter }));
    this.http = axios.create({ baseURL: url, adapter: this.adapters.httpAdapter });
  }

  async #requestSession(path, credentials) {
    return this.http.post(path, { ...credentials, ...(await this.adapters.device.getIdentity()) });
  }

  /**
   * @param {{email: string, password: string}} login
   * @returns {Request}
   */
  requestLogin({ email, password }) {
    return this.#requestSession('/auth/login', { email, password });
  }

  /**
   * @param {{email: string, code: string, password: string}} invitation
   * @returns {Request}
   */
  requestActivation({ email, code, password }) {
    return this.#requestSession('/auth/activate', { email, code, newPassword: password });
  }

  async #startSession(request, { email, password }) {
    const session = await parseBody(sessionSchema, request);
    this.http.defaults.headers.Authorization = `Bearer ${session.token}`;
    return Object.assign(this, session, { email, password });
  }

  /**
   * @param {{email: string, password: string}} login
   * @returns {Promise<this>} With the fields of the session and the login.
   */
  logIn(login) {
    return this.#startSession(this.requestLogin(login), login);
  }

  /**
   * @param {{email: string, code: string, password: string}} invitation
   * @returns {Promise<this>}
   */
  activate(invitation) {
    return this.#startSession(this.requestActivation(invitation), invitation);
  }

  /**
   * @param {{user: {uid: string}}} account
   * @param {boolean} active
   * @returns {Request}
   */
  setUserActive({ user }, active) {
    return this.http.patch(`/admin/operators/${user.uid}`, { active });
  }

  /**
   * @param {number} [since]
   * @returns {Promise<SyncPage>}
   */
  pullPage(since = 0) {
    return parseBody(syncPageSchema, this.http.get('/sync', { params: { since } }));
  }

  /**
   * @param {'products' | 'producers' | 'receipts'} table
   * @param {string} id
   * @returns {Promise<object | undefined>} From the first sync page.
   */
  async pullRow(table, id) {
    return (await this.pullPage())[table].find((row) => row.id === id);
  }

  /**
   * @param {{id: string}} receipt
   * @param {Receipt['emailState']} emailState
   * @returns {Promise<Receipt>}
   */
  waitForEmailState({ id }, emailState) {
    const findReceipt = async () => {
      const receipt = await this.pullRow('receipts', id);
      return receipt.emailState === emailState && receipt;
    };
    return waitUntil(findReceipt, { description: `emailState=${emailState}` });
  }

  /**
   * @param {'create' | 'update' | 'delete'} operation
   * @param {string} id
   * @param {Partial<Producer>} [fields]
   * @returns {Promise<Producer[]>}
   */
  async changeProducer(operation, id, fields) {
    const request = this.http.post('/producers', { operation, id, fields });
    return (await parseBody(producerChangeResultSchema, request)).producers;
  }

  /**
   * @param {string} path A route that responds with a receipt.
   * @param {object} body
   * @returns {Promise<Receipt>}
   */
  postForReceipt(path, body) {
    return parseBody(receiptSchema, this.http.post(path, body));
  }

  /**
   * @param {Uint8Array} bytes
   * @returns {Request}
   */
  async uploadPhoto(bytes) {
    this.controls.writeFile('photo.jpg', bytes);
    const form = new FormData();
    form.append('photo', await this.adapters.files.createPhotoPart('photo.jpg'));
    return this.http.post(`/weighings/${randomUUID()}/photo`, form);
  }

  /**
   * @param {string} path
   * @param {string} content
   * @returns {Request}
   */
  async uploadSpreadsheet(path, content) {
    this.controls.queueDocument({ content });
    const form = new FormData();
    form.append('file', (await this.adapters.documentPicker.pickSpreadsheet()).uploadPart);
    return this.http.post(path, form);
  }
}
