import { randomUUID } from 'node:crypto';

import { buildCorrectionInput, buildProductInput } from '../fakeApi/builders.mjs';
import { createJpeg } from '../support/adapters/jpeg.mjs';
import { getOutcome } from './support/client';
import { describeContract } from './support/describeContract';

describeContract('GET /sync', (fixture) => {
  let otherCompany;

  const pullToEnd = async (since) => {
    const { cursor, hasMore } = await fixture.operator.pullPage(since);
    return hasMore ? pullToEnd(cursor) : cursor;
  };

  beforeAll(async () => {
    otherCompany = await fixture.createOtherCompany();
  });

  it('starts with the company, its products and the caller', async () => {
    expect(await fixture.operator.pullPage()).toMatchObject({
      company: { id: fixture.company.id },
      products: fixture.products,
      user: fixture.operator.user,
    });
  });

  it('returns an empty page with the same cursor when nothing changed', async () => {
    const cursor = await pullToEnd();

    expect(await fixture.operator.pullPage(cursor)).toMatchObject({
      cursor,
      hasMore: false,
      company: null,
      products: [],
      producers: [],
      receipts: [],
    });
  });

  it('returns a receipt again after its correction', async () => {
    const producer = await fixture.addProducer({ email: null });
    const input = buildCorrectionInput(await fixture.issueReceipt({ producer }), { newKg: 380 });
    const cursor = await pullToEnd();

    const receipt = await fixture.operator.postForReceipt('/corrections', input);

    expect((await fixture.accountant.pullPage(cursor)).receipts).toEqual([receipt]);
  });

  it('puts at most 200 receipts in a page', async () => {
    const producer = await fixture.addProducer({ email: null });
    const cursor = await pullToEnd();
    for (let count = 0; count < 203; count += 1) await fixture.issueReceipt({ producer });

    const firstPage = await fixture.operator.pullPage(cursor);
    const secondPage = await fixture.operator.pullPage(firstPage.cursor);

    expect(firstPage).toMatchObject({
      receipts: { length: 200 },
      hasMore: true,
      remainingReceiptCount: 3,
    });
    expect(secondPage).toMatchObject({
      receipts: { length: 3 },
      hasMore: false,
      remainingReceiptCount: 0,
    });
  });

  it('puts at most 500 producers in a page', async () => {
    const cursor = await pullToEnd();
    for (let count = 0; count < 501; count += 1) await fixture.addProducer();

    const { producers, hasMore } = await fixture.operator.pullPage(cursor);

    expect(producers.length).toBeLessThanOrEqual(500);
    expect(hasMore).toBe(true);
  });

  it.each(['-1', 'yesterday'])('refuses since=%s', async (since) => {
    expect(await getOutcome(fixture.operator.pullPage(since))).toBe('400 invalid_input');
  });

  describe("another company's data", () => {
    const requestAsAdmin = (method, url, data) =>
      getOutcome(fixture.admin.http.request({ method, url, data }));

    it('is not in a page', async () => {
      const cursor = await pullToEnd();

      await otherCompany.issueReceipt();

      expect(await fixture.operator.pullPage(cursor)).toMatchObject({
        producers: [],
        receipts: [],
      });
    });

    it('has no downloadable PDF', async () => {
      const { pdfUrl } = await otherCompany.issueReceipt();

      expect(await requestAsAdmin('GET', pdfUrl)).toBe('404 not_found');
    });

    it('has no downloadable photo', async () => {
      const { data } = await otherCompany.operator.uploadPhoto(createJpeg());

      expect(await requestAsAdmin('GET', data.photoUrl)).toBe('404 not_found');
    });

    it('cannot be resent', async () => {
      const { id } = await otherCompany.issueReceipt();

      expect(await requestAsAdmin('POST', `/receipts/${id}/resend`, { id: randomUUID() })).toBe(
        '404 not_found',
      );
    });

    it('keeps its receipt ids', async () => {
      const { id } = await otherCompany.issueReceipt();

      expect(await getOutcome(fixture.issueReceipt({ id }))).toBe('409 id_conflict');
    });

    it('keeps its producer ids', async () => {
      const { id, ...fields } = await otherCompany.addProducer();

      expect(await getOutcome(fixture.admin.changeProducer('create', id, fields))).toBe(
        '409 id_conflict',
      );
    });

    it('keeps its product ids', async () => {
      const path = `/admin/products/${otherCompany.products[0].id}`;

      expect(await requestAsAdmin('PUT', path, buildProductInput())).toBe('409 id_conflict');
    });

    it('keeps its users active', async () => {
      expect(await getOutcome(fixture.admin.setUserActive(otherCompany.operator, false))).toBe(
        '404 not_found',
      );
    });

    it("keeps its users' emails", async () => {
      const { email } = otherCompany.operator;

      expect(await getOutcome(fixture.inviteUser({ email }))).toBe('409 email_taken');
    });
  });
});
