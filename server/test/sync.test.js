import { getBody } from './support/apiClient.js';
import { buildCorrectionInput, createProducerCsv, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();

// Without an email address no background job changes the receipts.
const createIssuer = async () => {
  const company = await harness.createCompany();
  const producer = await company.admin.addProducer({ email: null });
  const issueReceipt = (overrides) =>
    company.issueReceipt({ producerId: producer.id, ...overrides });
  return { admin: company.admin, issueReceipt };
};

describe('first sync of 205 receipts', () => {
  let admin;
  let pages;

  beforeAll(async () => {
    const issuer = await createIssuer();
    ({ admin } = issuer);
    for (let count = 0; count < 205; count += 5) {
      await runConcurrently(5, () => issuer.issueReceipt());
    }
    pages = await admin.getSyncPages();
  });

  it('has at most 200 receipts in a page', () => {
    expect(pages.map(({ receipts }) => receipts.length)).toEqual([200, 5]);
  });

  it('counts the receipts after each page', () => {
    expect(pages.map(({ remainingReceiptCount }) => remainingReceiptCount)).toEqual([5, 0]);
  });

  it('sends the company, the products and the producers once', () => {
    expect(pages[0]).toMatchObject({ company: { vat: '147258367' }, producers: [{}] });
    expect(pages[1]).toMatchObject({ company: null, products: [], producers: [] });
  });

  it('is followed by an empty page with the same cursor', async () => {
    const { cursor } = pages[1];

    expect(await admin.getSyncPage(cursor)).toEqual({
      cursor,
      hasMore: false,
      remainingReceiptCount: 0,
      serverTime: expect.any(String),
      user: admin.user,
      notices: [],
      company: null,
      products: [],
      producers: [],
      receipts: [],
    });
  });

  it('compresses a page', async () => {
    const { headers } = await admin.get('/sync').set('Accept-Encoding', 'gzip');

    expect(headers['content-encoding']).toBe('gzip');
  });
});

describe('incremental sync', () => {
  let admin;
  let issueReceipt;
  let cursor;

  const getLatestCursor = async () => (await admin.getSyncPages(cursor)).at(-1).cursor;

  beforeAll(async () => {
    ({ admin, issueReceipt } = await createIssuer());
  });

  beforeEach(async () => {
    cursor = await getLatestCursor();
  });

  it('returns a receipt once, at its latest revision', async () => {
    await admin.postForReceipt('/corrections', buildCorrectionInput(await issueReceipt()));

    expect((await admin.getSyncPage(cursor)).receipts).toMatchObject([{ revision: 2 }]);
  });

  it('ends a page at 2,000 bins', async () => {
    await runConcurrently(12, () => issueReceipt({ weighings: Array(200).fill({}) }));

    const pages = await admin.getSyncPages(cursor);

    expect(pages.map(({ receipts }) => receipts.length)).toEqual([10, 2]);
  });

  it('spreads one import of 1,100 producers over several pages', async () => {
    const file = createProducerCsv(1100);
    await getBody(admin.post('/admin/producer-imports').attach('file', file, 'producers.csv'));

    const pages = await admin.getSyncPages(cursor);

    expect(pages.map(({ producers }) => producers.length)).toEqual([400, 400, 300]);
  });

  it("returns the company's version for a cursor above it", async () => {
    expect((await admin.getSyncPage(cursor + 1_000_000)).cursor).toBe(cursor);
  });

  it('delivers changes after a restore has lowered the version', async () => {
    await harness.database.query(
      'UPDATE companies SET sync_version = sync_version - 3600000 WHERE id = $1',
      [admin.user.companyId],
    );

    const { id } = await issueReceipt();

    expect((await admin.getSyncPage(cursor)).receipts).toMatchObject([{ id }]);
  });
});
