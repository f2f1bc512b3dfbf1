import { randomUUID } from 'node:crypto';

import {
  companySchema,
  DEFAULT_TIME_ZONE,
  DEFAULT_TOLERANCE_PCT,
  formatReceiptNumber,
  receiptSchema,
  SETUP_STEPS,
} from '@kantari/core';

import { createJpeg } from '../support/adapters/jpeg.mjs';
import {
  buildCorrectionInput,
  buildProducerFields,
  buildProductInput,
  buildReceiptInput,
  buildVat,
} from './builders.mjs';
import { sendQueuedEmails } from './receiptEmails.mjs';
import { callRoute } from './router.mjs';
import { getTimestamp, incrementCounter, listRows, saveRow } from './state.mjs';

const DISPLAY_NAMES = {
  admin: 'Eleni Markou',
  operator: 'Nikos Pappas',
  accountant: 'Maria Lekka',
};

const DEFAULT_PRODUCTS = [
  { name: 'Olives', sizes: [{ label: 'Standard', crateWeightKg: 2 }] },
  {
    name: 'Oranges',
    sizes: [
      { label: 'Small', crateWeightKg: 1.5 },
      { label: 'Large', crateWeightKg: 1.8 },
    ],
  },
];

const getLatestSeptemberFirst = (timestamp) => {
  const year = Number(timestamp.slice(0, 4));
  return `${timestamp >= `${year}-09-01` ? year : year - 1}-09-01`;
};

const getFirstCompanyId = (state) => state.companies.keys().next().value;

const findUser = (state, companyId, role) =>
  listRows(state, 'users', companyId).find((user) => user.role === role);

const callAsAdmin = (state, companyId, request) =>
  callRoute(state, findUser(state, companyId ?? getFirstCompanyId(state), 'admin'), request);

const addUser = (state, { role = 'operator', ...overrides } = {}) => {
  const user = {
    uid: randomUUID(),
    companyId: getFirstCompanyId(state),
    email: `${role}${incrementCounter(state, role)}@example.com`,
    displayName: DISPLAY_NAMES[role],
    role,
    active: true,
    isInvitationPending: false,
    password: randomUUID(),
    ...overrides,
  };
  state.users.set(user.uid, user);
  return { ...user };
};

const addProduct = (state, { companyId, id = randomUUID(), ...overrides } = {}) =>
  callAsAdmin(state, companyId, {
    route: 'PUT /admin/products/:id',
    params: { id },
    body: buildProductInput(overrides),
  });

const createCompany = (state, { products = DEFAULT_PRODUCTS, ...overrides } = {}) => {
  const companyId = randomUUID();
  const company = saveRow(state, 'companies', {
    id: companyId,
    companyId,
    name: 'Messinia Olive Mill',
    vat: buildVat(99_000_000 + state.companies.size),
    taxOffice: 'Kalamata',
    address: '12 Athinon Street, Kalamata',
    phone: null,
    language: 'en',
    seasonStart: getLatestSeptemberFirst(getTimestamp(state)),
    defaultTolerancePct: DEFAULT_TOLERANCE_PCT,
    timeZone: DEFAULT_TIME_ZONE,
    completedSetupSteps: SETUP_STEPS,
    ...overrides,
  });
  return {
    company: companySchema.parse(company),
    admin: addUser(state, { companyId, role: 'admin' }),
    operator: addUser(state, { companyId, role: 'operator' }),
    accountant: addUser(state, { companyId, role: 'accountant' }),
    products: products.map((product) => addProduct(state, { companyId, ...product })),
  };
};

const changeProducer = (state, companyId, body) =>
  callAsAdmin(state, companyId, { route: 'POST /producers', body }).producers[0];

const addProducer = (state, { companyId, id = randomUUID(), archived, ...overrides } = {}) => {
  const fields = buildProducerFields(overrides, incrementCounter(state, 'producer'));
  const producer = changeProducer(state, companyId, { operation: 'create', id, fields });
  return archived
    ? changeProducer(state, companyId, { operation: 'update', id, fields: { archived } })
    : producer;
};

const updateProducer = (state, id, fields) =>
  changeProducer(state, state.producers.get(id).companyId, { operation: 'update', id, fields });

const deleteProducer = (state, id) =>
  changeProducer(state, state.producers.get(id).companyId, { operation: 'delete', id });

const attachReadPhoto = (state, companyId, { grossKg = 420, ...overrides }) => {
  if ('photoChecksum' in overrides) return { grossKg, ...overrides };
  const { checksum } = callAsAdmin(state, companyId, {
    route: 'POST /weighings/:id/photo',
    files: { photo: { bytes: createJpeg() } },
  });
  const reading = { readKg: grossKg, readConfidence: 0.99, readState: 'read' };
  return { grossKg, photoChecksum: checksum, ...reading, ...overrides };
};

const addReceipt = (
  state,
  { producer = addProducer(state), weighings = [{}], ...overrides } = {},
) => {
  const { companyId } = state.producers.get(producer.id);
  const { operator = findUser(state, companyId, 'operator'), issuedAt = getTimestamp(state) } =
    overrides;
  const body = buildReceiptInput({
    company: state.companies.get(companyId),
    product: listRows(state, 'products', companyId)[0],
    producer,
    operator,
    issuedAt,
    provisionalNumber: formatReceiptNumber({
      prefix: 'ZZZ',
      year: Number(issuedAt.slice(0, 4)),
      number: incrementCounter(state, 'provisionalNumber'),
    }),
    weighings: weighings.map((weighing) => attachReadPhoto(state, companyId, weighing)),
    ...overrides,
  });
  callRoute(state, operator, { route: 'POST /receipts', body });
  sendQueuedEmails(state);
  return state.receipts.get(body.id);
};

const addCorrection = (state, receipt, overrides) => {
  const body = buildCorrectionInput(receipt, { at: getTimestamp(state), ...overrides });
  callRoute(state, state.users.get(body.byUid), { route: 'POST /corrections', body });
  sendQueuedEmails(state);
  return state.receipts.get(receipt.id);
};

/**
 * Writes data as another phone would, without entries in the request log. `companyId` defaults to
 * the first company.
 * @param {import('./state.mjs').State} state
 * @returns {object}
 */
export const createSeeders = (state) => ({
  // Returns `{company, admin, operator, accountant, products}`. Each user has a `password`.
  createCompany: (overrides) => createCompany(state, overrides),
  addUser: (overrides) => addUser(state, overrides),
  updateUser: (uid, fields) => Object.assign(state.users.get(uid), fields),
  // Replaces the product when given its `id`.
  addProduct: (overrides) => addProduct(state, overrides),
  addProducer: (overrides) => addProducer(state, overrides),
  updateProducer: (id, fields) => updateProducer(state, id, fields),
  deleteProducer: (id) => deleteProducer(state, id),
  // Takes the options of `buildReceiptInput`, all optional. A bin has a photo that was read
  // correctly unless it names a `photoChecksum`. The email is sent at once.
  addReceipt: (options) => receiptSchema.parse(addReceipt(state, options)),
  addCorrection: (receipt, overrides) =>
    receiptSchema.parse(addCorrection(state, receipt, overrides)),
  callRouteAs: (user, route, request) => callRoute(state, user, { route, ...request }),
});
