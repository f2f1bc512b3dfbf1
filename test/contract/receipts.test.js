import { randomUUID } from 'node:crypto';

import { buildCorrectionInput } from '../fakeApi/builders.mjs';
import { getOutcome } from './support/client';
import { describeContract } from './support/describeContract';

describeContract('receipts', (fixture) => {
  const post = (path, body) => fixture.operator.postForReceipt(path, body);
  const waitUntilSent = (receipt) => fixture.operator.waitForEmailState(receipt, 'sent');
  const issueSentReceipt = async () => waitUntilSent(await fixture.issueReceipt());
  const correctReceipt = (receipt, overrides) =>
    post('/corrections', buildCorrectionInput(receipt, overrides));

  afterEach(() => fixture.target.setSmtpFailing(false));

  describe('POST /receipts', () => {
    it('derives the weights and the document type', async () => {
      const weighings = [
        { grossKg: 520.3, crates: 12, crateWeightKg: 1.8 },
        { containerTareKg: 25 },
      ];

      expect(await fixture.issueReceipt({ weighings })).toMatchObject({
        weighings: [
          { seq: 1, tareKg: 21.6, netKg: 498.7 },
          { seq: 2, tareKg: 45, netKg: 375 },
        ],
        netTotalKg: 873.7,
        docType: 'purchase_special',
      });
    });

    it('returns each field of the input unchanged', async () => {
      const input = await fixture.buildReceiptInput({ note: 'Κορωνέικη', expectedKg: 410.5 });

      expect(await post('/receipts', input)).toMatchObject(input);
    });

    it("numbers from 1 in each year of the company's time zone", async () => {
      const receipts = [
        await fixture.issueReceipt({ issuedAt: '2030-12-31T21:30:00.000Z' }),
        await fixture.issueReceipt({ issuedAt: '2030-12-31T22:30:00.000Z' }),
        await fixture.issueReceipt({ issuedAt: '2031-01-05T08:00:00.000Z' }),
      ];

      expect(receipts.map(({ year, number }) => `${year}/${number}`)).toEqual([
        '2030/1',
        '2031/1',
        '2031/2',
      ]);
    });

    it('answers a replay with the receipt as it is now', async () => {
      const input = await fixture.buildReceiptInput();
      const sentReceipt = await waitUntilSent(await post('/receipts', input));

      expect(await post('/receipts', input)).toEqual(sentReceipt);
    });

    it('refuses the same id with other content', async () => {
      const input = await fixture.buildReceiptInput();
      await post('/receipts', input);

      expect(await getOutcome(post('/receipts', { ...input, note: 'Other' }))).toBe(
        '409 id_conflict',
      );
    });

    it.each(['producerId', 'productId', 'operatorUid'])('refuses an unknown %s', async (field) => {
      expect(await getOutcome(fixture.issueReceipt({ [field]: randomUUID() }))).toBe(
        '404 not_found',
      );
    });

    it('accepts a size that has been removed', async () => {
      const sizeId = randomUUID();

      expect(await fixture.issueReceipt({ sizeId })).toMatchObject({ sizeId });
    });

    it("keeps a disabled author's name and records the sender", async () => {
      const author = await fixture.addUser({ displayName: 'Sofia Rigou' });
      await fixture.admin.setUserActive(author, false);

      expect(await fixture.issueReceipt({ operator: author.user })).toMatchObject({
        operatorName: 'Sofia Rigou',
        senderName: fixture.operator.user.displayName,
        isAuthorDisabled: true,
      });
    });

    it('returns a pdfUrl that serves a PDF', async () => {
      const { pdfUrl } = await fixture.issueReceipt();

      const { headers, data } = await fixture.accountant.http.get(pdfUrl, {
        responseType: 'arraybuffer',
      });

      expect(headers['content-type']).toBe('application/pdf');
      expect(Buffer.from(data).toString('latin1', 0, 5)).toBe('%PDF-');
    });
  });

  describe('the email', () => {
    it('is queued at issue', async () => {
      expect(await fixture.issueReceipt()).toMatchObject({
        status: 'issued',
        emailState: 'queued',
        sentAt: null,
      });
    });

    it("goes to the producer's current address", async () => {
      const input = await fixture.buildReceiptInput();
      await fixture.operator.changeProducer('update', input.producerId, {
        email: 'new@example.com',
      });

      const receipt = await waitUntilSent(await post('/receipts', input));

      expect(receipt).toMatchObject({ status: 'sent', sentTo: 'new@example.com' });
      expect(fixture.target.listEmails('new@example.com')).toHaveLength(1);
    });

    it('is not queued for a producer without an address', async () => {
      const producer = await fixture.addProducer({ email: null });

      expect(await fixture.issueReceipt({ producer })).toMatchObject({
        status: 'issued',
        emailState: 'no_address',
      });
    });

    it('ends as send_failed while SMTP fails', async () => {
      fixture.target.setSmtpFailing(true);

      const receipt = await fixture.operator.waitForEmailState(
        await fixture.issueReceipt(),
        'failed',
      );

      expect(receipt).toMatchObject({ status: 'send_failed', sentTo: null });
    });

    it('is queued again by a resend', async () => {
      const { id } = await issueSentReceipt();

      const receipt = await post(`/receipts/${id}/resend`, { id: randomUUID() });

      expect(receipt).toMatchObject({
        status: 'issued',
        emailState: 'queued',
        sentAt: null,
        sentTo: null,
      });
    });

    it('is not queued again by a replayed resend', async () => {
      const path = `/receipts/${(await issueSentReceipt()).id}/resend`;
      const input = { id: randomUUID() };
      await waitUntilSent(await post(path, input));

      expect((await post(path, input)).emailState).toBe('sent');
    });

    it('is sent again after a correction', async () => {
      const receipt = await issueSentReceipt();

      await waitUntilSent(await correctReceipt(receipt, { newKg: 380 }));

      expect(fixture.target.listEmails(receipt.sentTo)).toHaveLength(2);
    });
  });

  describe('POST /corrections', () => {
    it('applies two corrections of one revision in order', async () => {
      const receipt = await fixture.issueReceipt();
      await correctReceipt(receipt, { newKg: 380 });

      expect(await correctReceipt(receipt, { newKg: 390 })).toMatchObject({
        revision: 3,
        netTotalKg: 390,
        weighings: [{ grossKg: 410 }],
        corrections: [
          { oldKg: 400, newKg: 380, fromRevision: 1 },
          { oldKg: 380, newKg: 390, fromRevision: 2 },
        ],
      });
    });

    it('keeps the number of a void receipt and counts 0 kg', async () => {
      const receipt = await fixture.issueReceipt();

      const voidReceipt = await correctReceipt(receipt, { kind: 'void' });

      expect(voidReceipt).toMatchObject({ number: receipt.number, isVoid: true, netTotalKg: 0 });
    });

    it('applies a replay once', async () => {
      const input = buildCorrectionInput(await fixture.issueReceipt(), { newKg: 380 });
      await post('/corrections', input);

      expect((await post('/corrections', input)).revision).toBe(2);
    });

    it('refuses the same id with other content', async () => {
      const input = buildCorrectionInput(await fixture.issueReceipt(), { newKg: 380 });
      await post('/corrections', input);

      expect(await getOutcome(post('/corrections', { ...input, newKg: 390 }))).toBe(
        '409 id_conflict',
      );
    });

    it.each(['receiptId', 'weighingId', 'byUid'])('refuses an unknown %s', async (field) => {
      const request = correctReceipt(await fixture.issueReceipt(), { [field]: randomUUID() });

      expect(await getOutcome(request)).toBe('404 not_found');
    });
  });

  describe('review and share', () => {
    const reviewFirstRevision = ({ id, operatorUid: byUid, issuedAt: at }) =>
      post(`/receipts/${id}/review`, { revision: 1, reasons: ['no_photo'], byUid, at });

    it('records who reviewed which reasons', async () => {
      const { review } = await reviewFirstRevision(await fixture.issueReceipt());

      expect(review).toMatchObject({
        reasons: ['no_photo'],
        byName: fixture.operator.user.displayName,
      });
    });

    it('ignores the review of an older revision', async () => {
      const receipt = await correctReceipt(await fixture.issueReceipt(), { newKg: 380 });

      expect((await reviewFirstRevision(receipt)).review).toBeNull();
    });

    it('records the shared revision', async () => {
      const { id } = await fixture.issueReceipt();

      expect((await post(`/receipts/${id}/share`, { revision: 1 })).sharedRevision).toBe(1);
    });
  });
});
