import { randomUUID } from 'node:crypto';

import { getBody, getOutcome } from './support/apiClient.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

describe('derived values', () => {
  it('computes tare and net without floating-point error', async () => {
    const weighings = [{ grossKg: 520.3, crates: 12, crateWeightKg: 1.8 }];

    const receipt = await company.issueReceipt({ weighings });

    expect(receipt.weighings[0]).toMatchObject({ tareKg: 21.6, netKg: 498.7 });
  });

  it('subtracts the pallet and totals the bins', async () => {
    const weighings = [{ grossKg: 520, containerTareKg: 25 }, { grossKg: 120.125 }];

    const receipt = await company.issueReceipt({ weighings });

    expect(receipt.netTotalKg).toBe(575.125);
  });

  it('ignores a total, number and document type that the client sends', async () => {
    const receipt = await company.issueReceipt({
      issuedAt: '2001-06-01T10:00:00.000Z',
      netTotalKg: 900,
      number: 77,
      docType: 'purchase_regular',
    });

    expect(receipt).toMatchObject({ netTotalKg: 500, number: 1, docType: 'purchase_special' });
  });

  it('requires a movement note when the buyer transports for a regular producer', async () => {
    const snapshot = { producer: { vatStatus: 'regular' } };

    const receipt = await company.issueReceipt({ snapshot, transporter: 'buyer' });

    expect(receipt.docType).toBe('purchase_regular_with_delivery');
  });

  it('dates a receipt issued at 22:30 UTC on 31 October in November', async () => {
    const { id } = await company.issueReceipt({ issuedAt: '2026-10-31T22:30:00.000Z' });

    expect((await admin.getReceipt(id)).issuedOn).toBe('2026-11-01');
  });

  it('responds with exactly what sync returns later', async () => {
    const receipt = await company.issueReceipt({
      issuedAt: '2026-11-16T08:42:00Z',
      expectedKg: 1000.5,
      note: "Κορωνέικη 🫒 $1 'quoted' \\ :id",
      weighings: [
        { grossKg: 52.5, readKg: 525, readConfidence: 0.913, photoChecksum: 'a'.repeat(64) },
        { grossKg: 4999.999, crates: 0 },
      ],
    });

    expect(await admin.getReceipt(receipt.id)).toEqual(receipt);
  });

  it('stores a typed 52.5 kg beside the reading of 525 kg that it replaced', async () => {
    const weighing = { grossKg: 52.5, readKg: 525, readConfidence: 0.9, isReadingReplaced: true };

    const { id } = await company.issueReceipt({ weighings: [weighing] });

    expect((await admin.getReceipt(id)).weighings).toMatchObject([{ grossKg: 52.5, readKg: 525 }]);
  });

  it('keeps the snapshot when the producer is renamed', async () => {
    const { id, producerId } = await company.issueReceipt();

    await admin.changeProducer('update', producerId, { name: 'Another Name' });

    expect((await admin.getReceipt(id)).snapshot.producer.name).toBe('Nikos Papadakis');
  });
});

describe('numbering', () => {
  it('assigns the next number and keeps the provisional one when phones collide', async () => {
    const issuedAt = '2002-06-01T10:00:00.000Z';
    await company.issueReceipt({ issuedAt, provisionalNumber: 'K7Q-2002-0001' });

    const receipt = await company.issueReceipt({ issuedAt, provisionalNumber: 'B3X-2002-0001' });

    expect(receipt).toMatchObject({ number: 2, provisionalNumber: 'B3X-2002-0001' });
  });

  it('leaves no gap when the phone proposes a higher number', async () => {
    const receipt = await company.issueReceipt({
      issuedAt: '2003-06-01T10:00:00.000Z',
      provisionalNumber: 'K7Q-2003-0143',
    });

    expect(receipt.number).toBe(1);
  });

  it("starts again at 1 at midnight on 1 January in the company's time zone", async () => {
    await company.issueReceipt({ issuedAt: '2004-12-31T21:59:00.000Z' });

    const receipt = await company.issueReceipt({ issuedAt: '2004-12-31T22:00:00.000Z' });

    expect(receipt).toMatchObject({ year: 2005, number: 1 });
  });

  it('counts each company separately', async () => {
    await company.issueReceipt();
    const otherCompany = await harness.createCompany();

    expect((await otherCompany.issueReceipt()).number).toBe(1);
  });

  it('takes no number for a refused receipt', async () => {
    const issuedAt = '2006-06-01T10:00:00.000Z';
    const input = await company.buildReceiptInput({ issuedAt, productId: randomUUID() });
    await admin.post('/receipts', input).expect(404);

    expect((await company.issueReceipt({ issuedAt })).number).toBe(1);
  });
});

describe('replay', () => {
  it('leaves one receipt, one number and one email after a lost response', async () => {
    const producer = await admin.addProducer();
    const overrides = { producerId: producer.id, issuedAt: '2007-06-01T10:00:00.000Z' };
    const input = await company.buildReceiptInput(overrides);
    await admin.postForReceipt('/receipts', input);

    await admin.postForReceipt('/receipts', input);

    await harness.waitForJobs();
    const receipts = (await admin.listReceipts()).filter(({ year }) => year === 2007);
    expect(receipts).toMatchObject([{ number: 1, netTotalKg: 500 }]);
    expect(harness.getMailbox(producer.email).emails).toHaveLength(1);
  });

  it('returns the receipt as it is now', async () => {
    const input = await company.buildReceiptInput();
    await admin.postForReceipt('/receipts', input);
    await admin.waitForEmailState(input.id, 'sent');

    expect((await admin.postForReceipt('/receipts', input)).status).toBe('sent');
  });

  it('does not depend on the order of the JSON keys', async () => {
    const input = await company.buildReceiptInput();
    await admin.postForReceipt('/receipts', input);

    const reorderedInput = Object.fromEntries(Object.entries(input).reverse());

    expect(await getOutcome(admin.post('/receipts', reorderedInput))).toBe('200');
  });

  it('refuses the same id with other content', async () => {
    const input = await company.buildReceiptInput();
    await admin.postForReceipt('/receipts', input);

    const request = admin.post('/receipts', { ...input, note: 'changed' });

    expect(await getOutcome(request)).toBe('409 id_conflict');
  });
});

describe('a receipt that was valid when issued', () => {
  it('is accepted after its product was deactivated and its size removed', async () => {
    const product = company.products[1];
    const [removedSize, ...sizes] = product.sizes;
    await getBody(admin.put(`/admin/products/${product.id}`, { ...product, active: false, sizes }));

    const receipt = await company.issueReceipt({ productId: product.id, sizeId: removedSize.id });

    expect(receipt.sizeId).toBe(removedSize.id);
  });

  it('is flagged, with its sender, when its author has been disabled', async () => {
    const operator = await company.addUser();
    await admin.setUserActive(operator, false).expect(200);

    const receipt = await company.issueReceipt({ operatorUid: operator.user.uid });

    expect(receipt).toMatchObject({
      operatorName: 'Maria Lekka',
      senderName: 'Eleni Karra',
      isAuthorDisabled: true,
    });
  });

  it('is accepted after its author became an accountant', async () => {
    const { user } = await company.inviteUser({ role: 'accountant' });

    const receipt = await company.issueReceipt({ operatorUid: user.uid });

    expect(receipt).toMatchObject({ operatorName: 'Maria Lekka', isAuthorDisabled: false });
  });

  it('names no sender when its author sends it', async () => {
    expect((await company.issueReceipt()).senderName).toBeNull();
  });

  it.each(['1900-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z'])(
    'keeps the phone time %s',
    async (issuedAt) => {
      const { id } = await company.issueReceipt({ issuedAt });

      expect((await admin.waitForEmailState(id, 'sent')).issuedAt).toBe(issuedAt);
    },
  );
});

describe('refusals', () => {
  it.each(['producerId', 'productId', 'operatorUid'])('refuses an unknown %s', async (field) => {
    const input = await company.buildReceiptInput({ [field]: randomUUID() });

    expect(await getOutcome(admin.post('/receipts', input))).toBe('404 not_found');
  });

  it('names the bin whose net weight is not positive', async () => {
    const input = await company.buildReceiptInput({ weighings: [{}, { grossKg: 20 }] });

    const { body } = await admin.post('/receipts', input);

    expect(body).toEqual({
      statusCode: 400,
      code: 'invalid_input',
      message: 'weighings.1: netKg must be greater than 0',
      issues: [{ path: 'weighings.1', message: 'netKg must be greater than 0' }],
    });
  });
});

describe('review and share', () => {
  const buildReview = (revision) => ({
    revision,
    reasons: ['no_photo'],
    byUid: admin.user.uid,
    at: '2026-11-16T10:00:00.000Z',
  });

  it('records who reviewed which revision, and when', async () => {
    const { id } = await company.issueReceipt();

    await admin.postForReceipt(`/receipts/${id}/review`, buildReview(1));

    const { review } = await admin.getReceipt(id);
    expect(review).toEqual({ ...buildReview(1), byName: 'Eleni Karra' });
  });

  it('ignores a review of another revision', async () => {
    const { id } = await company.issueReceipt();

    const receipt = await admin.postForReceipt(`/receipts/${id}/review`, buildReview(2));

    expect(receipt.review).toBeNull();
  });

  it('records the shared revision', async () => {
    const { id } = await company.issueReceipt();

    await admin.postForReceipt(`/receipts/${id}/share`, { revision: 1 });

    expect((await admin.getReceipt(id)).sharedRevision).toBe(1);
  });
});
