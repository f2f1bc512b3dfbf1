import { randomUUID } from 'node:crypto';

import { receiptSchema, sessionSchema, syncPageSchema } from '@kantari/core';
import supertest from 'supertest';

import { buildProducerFields, createEmailAddress, createPassword, createVat } from './fixtures.js';
import { waitUntil } from './waitUntil.js';

/** @import { Producer, ProducerFields, Receipt, SyncPage } from '@kantari/core' */
/** @import { Test } from 'supertest' */

/**
 * @param {Test} request
 * @param {import('zod').ZodType} [schema] The body must match it and have no other field.
 * @returns {Promise<object>} The body. Rejects unless the status is 200.
 */
export const getBody = async (request, schema) => {
  const { status, text, body } = await request;
  if (status !== 200) throw new Error(`Expected status 200, received ${status}: ${text}`);
  if (schema) expect(body).toEqual(schema.parse(body));
  return body;
};

/**
 * @param {Test} request
 * @returns {Promise<string>} The status and the error code, such as `404 not_found` or `200`.
 */
export const getOutcome = async (request) => {
  const { status, body } = await request;
  return [status, body.code].filter(Boolean).join(' ');
};

/** One phone. It sends a bearer token once it has signed in. */
export class ApiClient {
  device = { deviceId: randomUUID(), deviceName: 'Galaxy A15' };

  /** @param {() => string} getServerUrl */
  constructor(getServerUrl) {
    this.getServerUrl = getServerUrl;
  }

  /**
   * @param {{url: string}} server
   * @returns {ApiClient} The same session on another server process.
   */
  connectTo(server) {
    return Object.assign(new ApiClient(), this, { getServerUrl: () => server.url });
  }

  /**
   * @param {string} method In lower case.
   * @param {string} path
   * @param {unknown} [body]
   * @returns {Test}
   */
  request(method, path, body) {
    const request = supertest(this.getServerUrl())[method](path);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  }

  /**
   * @param {string} path
   * @returns {Test}
   */
  get(path) {
    return this.request('get', path);
  }

  /**
   * @param {string} path
   * @param {unknown} [body]
   * @returns {Test}
   */
  post(path, body) {
    return this.request('post', path, body);
  }

  /**
   * @param {string} path
   * @param {unknown} body
   * @returns {Test}
   */
  put(path, body) {
    return this.request('put', path, body);
  }

  /**
   * @param {{email: string, password: string}} credentials
   * @returns {Test}
   */
  requestLogin({ email, password }) {
    return this.post('/auth/login', { email, password, ...this.device });
  }

  /**
   * @param {{email: string, code: string, newPassword?: string}} input
   * @returns {Test}
   */
  requestActivation({ email, code, newPassword = createPassword() }) {
    return this.post('/auth/activate', { email, code, newPassword, ...this.device });
  }

  /**
   * @param {{email: string, password: string}} credentials
   * @returns {Promise<this>} With the fields of the session and the credentials.
   */
  async logIn({ email, password }) {
    const session = await getBody(this.requestLogin({ email, password }), sessionSchema);
    return Object.assign(this, session, { email, password });
  }

  /**
   * @param {{email: string, code: string}} invitation
   * @returns {Promise<this>} Signed in, with a generated password.
   */
  async activate({ email, code }) {
    const password = createPassword();
    const request = this.requestActivation({ email, code, newPassword: password });
    return Object.assign(this, await getBody(request, sessionSchema), { email, password });
  }

  /**
   * @param {{user: {uid: string}}} account
   * @param {boolean} active
   * @returns {Test}
   */
  setUserActive({ user }, active) {
    return this.request('patch', `/admin/operators/${user.uid}`, { active });
  }

  /**
   * @param {number} [since]
   * @returns {Promise<SyncPage>}
   */
  getSyncPage(since = 0) {
    return getBody(this.get(`/sync?since=${since}`), syncPageSchema);
  }

  /**
   * @param {number} [since]
   * @returns {Promise<SyncPage[]>}
   */
  async getSyncPages(since = 0) {
    const page = await this.getSyncPage(since);
    return page.hasMore ? [page, ...(await this.getSyncPages(page.cursor))] : [page];
  }

  /** @returns {Promise<Receipt[]>} */
  async listReceipts() {
    return (await this.getSyncPages()).flatMap(({ receipts }) => receipts);
  }

  /**
   * @param {string} id
   * @returns {Promise<Receipt | undefined>}
   */
  async getReceipt(id) {
    return (await this.listReceipts()).findLast((receipt) => receipt.id === id);
  }

  /**
   * @param {string} id
   * @returns {Promise<Producer | undefined>} From the first sync page.
   */
  async getProducer(id) {
    return (await this.getSyncPage()).producers.find((producer) => producer.id === id);
  }

  /**
   * @param {string} receiptId
   * @param {Receipt['emailState']} emailState
   * @returns {Promise<Receipt>}
   */
  waitForEmailState(receiptId, emailState) {
    return waitUntil(async () => {
      const receipt = await this.getReceipt(receiptId);
      return receipt?.emailState === emailState && receipt;
    });
  }

  /**
   * @param {'create' | 'update' | 'delete'} operation
   * @param {string} id
   * @param {Partial<Producer>} [fields]
   * @returns {Promise<Producer[]>}
   */
  async changeProducer(operation, id, fields) {
    return (await getBody(this.post('/producers', { operation, id, fields }))).producers;
  }

  /**
   * @param {Partial<ProducerFields>} [overrides]
   * @returns {Promise<Producer>}
   */
  async addProducer(overrides) {
    const fields = { vat: createVat(), email: createEmailAddress(), ...overrides };
    const [producer] = await this.changeProducer(
      'create',
      randomUUID(),
      buildProducerFields(fields),
    );
    return producer;
  }

  /**
   * @param {string} path A route that responds with a receipt.
   * @param {object} body
   * @returns {Promise<Receipt>}
   */
  postForReceipt(path, body) {
    return getBody(this.post(path, body), receiptSchema);
  }

  /**
   * @param {Buffer} bytes
   * @returns {Test}
   */
  requestUpload(bytes) {
    return this.post(`/weighings/${randomUUID()}/photo`).attach('photo', bytes, 'photo.jpg');
  }

  /**
   * @param {{bytes: Buffer}} photo
   * @returns {Promise<{checksum: string, photoUrl: string}>}
   */
  uploadPhoto({ bytes }) {
    return getBody(this.requestUpload(bytes));
  }

  /**
   * @param {{checksum: string}} photo
   * @returns {Test}
   */
  requestReading({ checksum }) {
    return this.post(`/weighings/${randomUUID()}/read`, { checksum });
  }
}
