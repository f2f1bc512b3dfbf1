import { randomUUID } from 'node:crypto';

import { getOutcome } from './support/apiClient.js';
import { setUpHarness } from './support/harness.js';
import { createRouteRecords, OPENAPI_OPERATIONS, requestRoute, ROUTES } from './support/routes.js';

const ROUTE_NAMES = Object.keys(OPENAPI_OPERATIONS);
const UNEXPECTED_VALUES = [null, '', 'a\u0000b', '\ud800', -1, 1e300, 0.0001, true, [[]], { a: 1 }];

const listRoutesAccepting = (mimeType) =>
  ROUTE_NAMES.filter((name) => OPENAPI_OPERATIONS[name].requestBody?.content[mimeType]);

const JSON_ROUTE_NAMES = listRoutesAccepting('application/json');
const UPLOAD_ROUTE_NAMES = listRoutesAccepting('multipart/form-data');

const harness = setUpHarness();
let admin;
let records;

beforeAll(async () => {
  records = await createRouteRecords(await harness.createCompany());
  ({ admin } = records.company);
});

const buildRequest = (routeName) => ROUTES[routeName].buildRequest(records, admin);

const callRoute = async (routeName, overrides) =>
  getOutcome(requestRoute(admin, routeName, { ...(await buildRequest(routeName)), ...overrides }));

// Each variant has one unexpected value, at any depth.
const listVariants = (value) => {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [...UNEXPECTED_VALUES, ...listVariants(child)].map((variant) =>
      Array.isArray(value) ? value.with(key, variant) : { ...value, [key]: variant },
    ),
  );
};

describe('schemas', () => {
  it('constrain every path and query parameter', () => {
    const unconstrainedRoutes = ROUTE_NAMES.filter((name) =>
      OPENAPI_OPERATIONS[name].parameters.some(
        ({ schema }) => !(schema?.pattern || schema?.enum || schema?.type === 'integer'),
      ),
    );

    expect(unconstrainedRoutes).toEqual([]);
  });

  it('describe the body of every write but sign-out', () => {
    const routesWithoutBody = ROUTE_NAMES.filter(
      (name) => /^(POST|PUT|PATCH)/.test(name) && !OPENAPI_OPERATIONS[name].requestBody,
    );

    expect(routesWithoutBody).toEqual(['POST /auth/logout']);
  });
});

it.each(ROUTE_NAMES.filter((name) => name.includes('{')))(
  '%s refuses a malformed path parameter',
  async (routeName) => {
    expect(await callRoute(routeName, { id: '..%2F1' })).toBe('400 invalid_input');
  },
);

describe.each(JSON_ROUTE_NAMES)('%s', (routeName) => {
  it.each([[undefined], [{}]])('refuses the body %p', async (body) => {
    expect(await callRoute(routeName, { body })).toBe('400 invalid_input');
  });

  it('gives no server error for an unexpected value in any field', async () => {
    const { id, body: validBody } = await buildRequest(routeName);
    const isCreation = ['POST /receipts', 'POST /corrections'].includes(routeName);
    const failedBodies = [];

    for (const variant of listVariants(validBody)) {
      // With a used id, the replay check would refuse the variant before it is stored.
      const needsNewId = isCreation && variant.id === validBody.id;
      const body = needsNewId ? { ...variant, id: randomUUID() } : variant;
      const { status } = await requestRoute(admin, routeName, { id, body });
      if (status >= 500) failedBodies.push(body);
    }

    expect(failedBodies).toEqual([]);
  });
});

describe.each(UPLOAD_ROUTE_NAMES)('%s', (routeName) => {
  const sendRawBody = (contentType, body) =>
    getOutcome(requestRoute(admin, routeName, { id: randomUUID() }).type(contentType).send(body));

  it('refuses a request without a file', async () => {
    expect(await callRoute(routeName, { file: undefined })).toBe('400 invalid_input');
  });

  it('refuses a file in another field', async () => {
    const file = ['attachment', Buffer.from('content')];

    expect(await callRoute(routeName, { file })).toBe('400 invalid_input');
  });

  it.each([
    ['without a boundary', 'multipart/form-data'],
    ['that ends early', 'multipart/form-data; boundary=x'],
    ['of another subtype', 'multipart/mixed; boundary=x'],
  ])('refuses a multipart body %s', async (_, contentType) => {
    expect(await sendRawBody(contentType, '--x\r\nContent-Disp')).toBe('400 invalid_input');
  });
});

describe('a malformed request', () => {
  it.each([
    ['broken JSON', '{"id":'],
    ['a JSON scalar', 'null'],
    ['deeply nested JSON', `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`],
    ['a large array of invalid items', `{"weighings":[${Array(300_000).fill('{}')}]}`],
  ])('with %s is a 400', async (_, text) => {
    const request = admin.post('/receipts').type('json').send(text);

    expect(await getOutcome(request)).toBe('400 invalid_input');
  });

  it.each([
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=latin9'],
  ])('with %s: %s is a 400', async (header, value) => {
    const request = admin.post('/receipts', {}).set(header, value);

    expect(await getOutcome(request)).toBe('400 invalid_input');
  });

  it.each([
    '/sync?since=yesterday',
    '/sync?since=-1',
    '/sync?since=1e30',
    '/sync?since=1&since=2',
    '/photos/%E0%A4%A',
  ])('for %s is a 400', async (path) => {
    expect(await getOutcome(admin.get(path))).toBe('400 invalid_input');
  });

  it('for an unknown route is a 404', async () => {
    expect(await getOutcome(admin.post('/auth/register', {}))).toBe('404 not_found');
  });
});
