import { randomUUID } from 'node:crypto';

import { getBody, getOutcome } from './support/apiClient.js';
import { buildCorrectionInput, createPhoto } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';
import { createRouteRecords, OPENAPI_OPERATIONS, requestRoute, ROUTES } from './support/routes.js';

const PUBLIC_ROUTES = Object.entries(ROUTES).filter(([, { roles }]) => roles === null);
const PROTECTED_ROUTES = Object.entries(ROUTES).filter(([, { roles }]) => roles !== null);

const harness = setUpHarness();
let records;
let clientsByRole;
let otherCompany;

beforeAll(async () => {
  const company = await harness.createCompany();
  records = await createRouteRecords(company);
  clientsByRole = {
    admin: company.admin,
    operator: await company.addUser({ role: 'operator' }),
    accountant: await company.addUser({ role: 'accountant' }),
  };
  otherCompany = await harness.createCompany();
});

const callRoute = async (client, routeName) => {
  const routeRequest = await ROUTES[routeName].buildRequest(records, client);
  const outcome = await getOutcome(requestRoute(client, routeName, routeRequest));
  if (routeName === 'POST /auth/logout' && outcome === '204') await client.logIn(client);
  return outcome;
};

// Every write transaction of a company raises its version.
const getCompanyVersion = async () => {
  await harness.waitForJobs();
  return (await clientsByRole.admin.getSyncPage()).cursor;
};

it('has a row for each route in openapi.json', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(OPENAPI_OPERATIONS).sort());
});

it.each(PUBLIC_ROUTES)('%s needs no token', async (routeName) => {
  expect(await callRoute(harness.createClient(), routeName)).toBe('200');
});

describe.each(PROTECTED_ROUTES)('%s', (routeName, route) => {
  const { roles, successOutcome = '200', otherCompanyOutcome = successOutcome } = route;

  it('refuses a request without a token', async () => {
    expect(await callRoute(harness.createClient(), routeName)).toBe('401 unauthenticated');
  });

  it('refuses an unknown token', async () => {
    const client = Object.assign(harness.createClient(), { token: randomUUID() });

    expect(await callRoute(client, routeName)).toBe('401 unauthenticated');
  });

  it('refuses a disabled admin', async () => {
    expect(await callRoute(records.disabledAdmin, routeName)).toBe('403 access_revoked');
  });

  it("gives another company's admin no access to this company's records", async () => {
    const version = await getCompanyVersion();

    expect(await callRoute(otherCompany.admin, routeName)).toBe(otherCompanyOutcome);
    expect(await getCompanyVersion()).toBe(version);
  });

  it.each(
    ['operator', 'admin', 'accountant'].map((role) => [
      role,
      roles.includes(role) ? successOutcome : '403 forbidden',
    ]),
  )('answers an %s with %s', async (role, expectedOutcome) => {
    expect(await callRoute(clientsByRole[role], routeName)).toBe(expectedOutcome);
  });
});

describe('another company', () => {
  it("syncs none of this company's records", async () => {
    const { company, producer, receipt, notice } = records;
    const ids = [company, company.products[0], producer, receipt, notice].map(({ id }) => id);

    const { text } = await otherCompany.admin.get('/sync').expect(200);

    expect(ids.filter((id) => text.includes(id))).toEqual([]);
  });

  it('lists only its own users', async () => {
    const { users } = await getBody(otherCompany.admin.get('/admin/operators'));

    expect(users).toEqual([otherCompany.admin.user]);
  });

  it.each(['producerId', 'productId', 'operatorUid'])(
    "cannot issue a receipt with this company's %s",
    async (field) => {
      const input = await otherCompany.buildReceiptInput({ [field]: records.receipt[field] });

      expect(await getOutcome(otherCompany.admin.post('/receipts', input))).toBe('404 not_found');
    },
  );

  it("cannot replay this company's receipt", async () => {
    const request = otherCompany.admin.post('/receipts', records.receipt);

    expect(await getOutcome(request)).toBe('409 id_conflict');
  });

  it("cannot reuse this company's producer id", async () => {
    const { producer } = records;
    const change = { operation: 'create', id: producer.id, fields: producer };

    expect(await getOutcome(otherCompany.admin.post('/producers', change))).toBe('409 id_conflict');
  });

  it("cannot name this company's user as the author of a correction", async () => {
    const byUid = records.receipt.operatorUid;
    const input = buildCorrectionInput(await otherCompany.issueReceipt(), { byUid });

    expect(await getOutcome(otherCompany.admin.post('/corrections', input))).toBe('404 not_found');
  });

  it('has its own producer for the same VAT number', async () => {
    const producer = await otherCompany.admin.addProducer({ vat: records.producer.vat });

    expect(producer.aliasOfId).toBeNull();
  });

  it("does not get this company's photo by naming its checksum", async () => {
    const { checksum } = await clientsByRole.admin.uploadPhoto(await createPhoto());

    const receipt = await otherCompany.issueReceipt({ weighings: [{ photoChecksum: checksum }] });

    expect(receipt.weighings[0].photoUrl).toBeNull();
  });
});
