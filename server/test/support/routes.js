import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  buildCompany,
  buildCorrectionInput,
  createPassword,
  createPhoto,
  createProducerCsv,
} from './fixtures.js';

const OPENAPI_DOCUMENT = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Each operation of openapi.json under a name such as `GET /photos/{checksum}`. */
export const OPENAPI_OPERATIONS = Object.fromEntries(
  Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, value]) => [`${method.toUpperCase()} ${path}`, value]),
  ),
);

const ALL_ROLES = ['operator', 'admin', 'accountant'];
const WEIGHING_ROLES = ['operator', 'admin'];
const ADMIN_ROLES = ['admin'];
const NOT_FOUND = '404 not_found';

/**
 * @typedef {object} RouteRequest
 * @property {string} [id] The value of the path parameter.
 * @property {unknown} [body]
 * @property {[fieldName: string, bytes: Buffer]} [file]
 */

/**
 * @typedef {object} Route
 * @property {string[] | null} roles Null for a public route.
 * @property {string} [successOutcome] For a permitted caller, `200` by default.
 * @property {string} [otherCompanyOutcome] For another company's admin, if it is not a success.
 * @property {(records: object, client: object) => RouteRequest | Promise<RouteRequest>} buildRequest
 */

const defineReceiptChange = (buildBody) => ({
  roles: WEIGHING_ROLES,
  otherCompanyOutcome: NOT_FOUND,
  buildRequest: (records) => ({ id: records.receipt.id, body: buildBody(records) }),
});

const IMPORT_ROUTE = {
  roles: ADMIN_ROLES,
  buildRequest: () => ({ file: ['file', createProducerCsv(1)] }),
};

/** @type {Record<string, Route>} A valid request for every route, and who may send it. */
export const ROUTES = {
  'GET /health': { roles: null, buildRequest: () => ({}) },
  'POST /auth/login': {
    roles: null,
    buildRequest: ({ company: { admin } }) => ({
      body: { email: admin.email, password: admin.password, ...admin.device },
    }),
  },
  'POST /auth/activate': {
    roles: null,
    buildRequest: async ({ company }, { device }) => {
      const { email, code } = await company.inviteUser();
      return { body: { email, code, newPassword: createPassword(), ...device } };
    },
  },
  'POST /auth/password': {
    roles: ALL_ROLES,
    successOutcome: '204',
    buildRequest: (_, { password }) => ({
      body: { currentPassword: password, newPassword: password },
    }),
  },
  'POST /auth/logout': { roles: ALL_ROLES, successOutcome: '204', buildRequest: () => ({}) },
  'GET /sync': { roles: ALL_ROLES, buildRequest: () => ({}) },
  'POST /producers': {
    roles: WEIGHING_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ producer }) => ({
      body: { operation: 'update', id: producer.id, fields: producer },
    }),
  },
  'POST /receipts': {
    roles: WEIGHING_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ receipt }) => ({ body: { ...receipt, id: randomUUID() } }),
  },
  'POST /corrections': {
    roles: WEIGHING_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ receipt }) => ({ body: buildCorrectionInput(receipt) }),
  },
  'POST /receipts/{id}/resend': defineReceiptChange(() => ({ id: randomUUID() })),
  'POST /receipts/{id}/review': defineReceiptChange(({ receipt }) => ({
    revision: 1,
    reasons: ['no_email'],
    byUid: receipt.operatorUid,
    at: receipt.issuedAt,
  })),
  'POST /receipts/{id}/share': defineReceiptChange(() => ({ revision: 1 })),
  'POST /receipts/{id}/lost-photo': defineReceiptChange(({ photo }) => ({
    checksum: photo.checksum,
  })),
  'GET /receipts/{id}/pdf': {
    roles: ALL_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ receipt }) => ({ id: receipt.id }),
  },
  'POST /weighings/{id}/photo': {
    roles: WEIGHING_ROLES,
    buildRequest: ({ receipt, photo }) => ({
      id: receipt.weighings[0].id,
      file: ['photo', photo.bytes],
    }),
  },
  'POST /weighings/{id}/read': {
    roles: WEIGHING_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ receipt, storedPhoto: { checksum } }) => ({
      id: receipt.weighings[0].id,
      body: { checksum },
    }),
  },
  'GET /photos/{checksum}': {
    roles: ALL_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ storedPhoto }) => ({ id: storedPhoto.checksum }),
  },
  'PUT /admin/company': {
    roles: ADMIN_ROLES,
    buildRequest: ({ company }) => ({ body: buildCompany({ id: company.id }) }),
  },
  'POST /admin/company/setup-steps': {
    roles: ADMIN_ROLES,
    buildRequest: () => ({ body: { steps: ['crate_weights'] } }),
  },
  'PUT /admin/products/{id}': {
    roles: ADMIN_ROLES,
    otherCompanyOutcome: '409 id_conflict',
    buildRequest: ({ company: { products } }) => ({ id: products[0].id, body: products[0] }),
  },
  'GET /admin/operators': { roles: ADMIN_ROLES, buildRequest: () => ({}) },
  'POST /admin/operators': {
    roles: ADMIN_ROLES,
    otherCompanyOutcome: '409 email_taken',
    buildRequest: ({ invitee }) => ({ body: invitee }),
  },
  'PATCH /admin/operators/{uid}': {
    roles: ADMIN_ROLES,
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ invitee }) => ({ id: invitee.uid, body: { active: false } }),
  },
  'DELETE /admin/notices/{id}': {
    roles: ADMIN_ROLES,
    successOutcome: '204',
    otherCompanyOutcome: NOT_FOUND,
    buildRequest: ({ notice }) => ({ id: notice.id }),
  },
  'POST /admin/producer-imports/preview': IMPORT_ROUTE,
  'POST /admin/producer-imports': IMPORT_ROUTE,
};

/**
 * Creates the records that the requests of {@link ROUTES} name. The receipt's only photo, `photo`,
 * has not been uploaded.
 * @param {import('./testCompany.js').TestCompany} company
 * @returns {Promise<object>}
 */
export const createRouteRecords = async (company) => {
  const { admin } = company;
  const producer = await admin.addProducer();
  const photo = await createPhoto();
  const storedPhoto = await admin.uploadPhoto(await createPhoto());
  const receipt = await company.buildReceiptInput({
    producerId: producer.id,
    weighings: [{ photoChecksum: photo.checksum }],
  });
  await admin.postForReceipt('/receipts', receipt);

  const { user: invitee } = await company.inviteUser();
  const disabledAdmin = await company.addUser({ role: 'admin' });
  await admin.setUserActive(disabledAdmin, false).expect(200);
  await disabledAdmin.get('/sync').set('X-Pending-Count', '1');
  const [notice] = (await admin.getSyncPage()).notices;

  return { company, producer, photo, storedPhoto, receipt, invitee, disabledAdmin, notice };
};

/**
 * @param {import('./apiClient.js').ApiClient} client
 * @param {string} routeName
 * @param {RouteRequest} routeRequest
 * @returns {import('supertest').Test}
 */
export const requestRoute = (client, routeName, { id, body, file }) => {
  const [method, template] = routeName.split(' ');
  const request = client.request(method.toLowerCase(), template.replace(/\{\w+\}/, id), body);
  return file ? request.attach(...file, 'upload') : request;
};
