import { buildCorrectionInput, createPhoto, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let clients;

beforeAll(async () => {
  company = await harness.createCompany();
  clients = [company.admin, company.admin.connectTo(await harness.addServer())];
});

const runOnBothServers = (count, task) =>
  runConcurrently(count, (index) => task(clients[index % clients.length]));

describe('8 writers of 30 receipts each, on two server processes', () => {
  const issuedReceipts = [];
  const pulledIds = [];

  beforeAll(async () => {
    const producer = await company.admin.addProducer({ email: null });
    const issueReceipts = async (client) => {
      for (let count = 0; count < 30; count += 1) {
        const overrides = { producerId: producer.id, issuedAt: '2001-06-01T10:00:00.000Z' };
        const input = await company.buildReceiptInput(overrides);
        issuedReceipts.push(await client.postForReceipt('/receipts', input));
      }
    };
    let { cursor } = await company.admin.getSyncPage();
    const pullChanges = async () => {
      const pages = await company.admin.getSyncPages(cursor);
      pulledIds.push(...pages.flatMap(({ receipts }) => receipts.map(({ id }) => id)));
      ({ cursor } = pages.at(-1));
    };

    let isWriting = true;
    const writers = runOnBothServers(8, issueReceipts).finally(() => {
      isWriting = false;
    });
    while (isWriting) await pullChanges();
    await writers;
    await pullChanges();
  });

  it('get the numbers 1 to 240, without a gap or a duplicate', () => {
    const numbers = issuedReceipts.map(({ number }) => number).sort((a, b) => a - b);

    expect(numbers).toEqual(Array.from({ length: 240 }, (_, index) => index + 1));
  });

  it('reach a phone that pulls meanwhile, each receipt exactly once', () => {
    expect(pulledIds.sort()).toEqual(issuedReceipts.map(({ id }) => id).sort());
  });
});

it('gives 8 concurrent replays of a receipt one number', async () => {
  const input = await company.buildReceiptInput({ issuedAt: '2002-06-01T10:00:00.000Z' });

  const receipts = await runOnBothServers(8, (client) => client.postForReceipt('/receipts', input));

  expect(receipts.map(({ number }) => number)).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
});

it('gives 8 concurrent replays of a correction one revision', async () => {
  const input = buildCorrectionInput(await company.issueReceipt());

  const receipts = await runOnBothServers(8, (client) =>
    client.postForReceipt('/corrections', input),
  );

  expect(receipts.map(({ revision }) => revision)).toEqual([2, 2, 2, 2, 2, 2, 2, 2]);
});

it('sends each of 40 queued emails once', async () => {
  const producer = await company.admin.addProducer();

  await runConcurrently(40, () => company.issueReceipt({ producerId: producer.id }));
  await harness.waitForJobs();

  const { emails } = harness.getMailbox(producer.email);
  expect(emails).toHaveLength(40);
  expect(new Set(emails.map(({ subject }) => subject)).size).toBe(40);
});

it('serves a photo that the other process stored', async () => {
  const { photoUrl } = await clients[0].uploadPhoto(await createPhoto());

  expect((await clients[1].get(photoUrl)).status).toBe(200);
});
