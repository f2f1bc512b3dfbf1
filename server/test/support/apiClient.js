import { randomUUID } from 'node:crypto';

import { receiptSchema, sessionSchema, syncPageSchema } from '@kantari/core';
import supertest from 'supertest';

import { buildProducerFields, createEmailAddress, createPassword, createVat } from './fixtures.js';
import { waitUntil } from './waitUntil.js';

/**
 * @param {import('supertest').Test} request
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
 * @param {import('supertest').Test} request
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

  request(method, path, body) {
    const request = supertest(this.getServerUrl())[method](path);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  }

  get(path) {
    return this.request('get', path);
  }

  post(path, body) {
    return this.request('post', path, body);
  }

  put(path, body) {
    return this.request('put', path, body);
  }

  requestLogin({ email, password }) {
    return this.post('/auth/login', { email, password, ...this.device });
  }

  requestActivation({ email, code, newPassword = createPassword() }) {
    return this.post('/auth/activate', { email, code, newPassword, ...this.device });
  }

  async logIn({ email, password }) {
    const session = await getBody(this.requestLogin({ email, password }), sessionSchema);
    return Object.assign(this, session, { email, password });
  }

  async activate({ email, code }) {
    const password = createPassword();
    const request = this.requestActivation({ email, code, newPassword: password });
    return Object.assign(this, await getBody(request, sessionSchema), { email, password });
  }

  setUserActive({ user }, active) {
    return this.request('patch', `/admin/operators/${user.uid}`, { active });
  }

  getSyncPage(since = 0) {
    return getBody(this.get(`/sync?since=${since}`), syncPageSchema);
  }

  async getSyncPages(since = 0) {
    const page = await this.getSyncPage(since);
    return page.hasMore ? [page, ...(await this.getSyncPages(page.cursor))] : [page];
  }

  async listReceipts() {
    return (await this.getSyncPages()).flatMap(({ receipts }) => receipts);
  }

  async getReceipt(id) {
    return (await this.listReceipts()).findLast((receipt) => receipt.id === id);
  }

  async getProducer(id) {
    return (await this.getSyncPage()).producers.find((producer) => producer.id === id);
  }

  waitForEmailState(receiptId, emailState) {
    return waitUntil(async () => {
      const receipt = await this.getReceipt(receiptId);
      return receipt?.emailState === emailState && receipt;
    });
  }

  async changeProducer(operation, id, fields) {
    return (await getBody(this.post('/producers', { operation, id, fields }))).producers;
  }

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
   * @returns {Promise<import('@kantari/core').Receipt>}
   */
  submit(path, body) {
    return getBody(this.post(path, body), receiptSchema);
  }

  requestUpload(bytes) {
    return this.post(`/weighings/${randomUUID()}/photo`).attach('photo', bytes, 'photo.jpg');
  }

  uploadPhoto({ bytes }) {
    return getBody(this.requestUpload(bytes));
  }

  requestReading({ checksum }) {
    return this.post(`/weighings/${randomUUID()}/read`, { checksum });
  }
}
