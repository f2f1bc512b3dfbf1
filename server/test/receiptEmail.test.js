import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import {
  buildCorrectionInput,
  buildVoidInput,
  createEmailAddress,
  createPhoto,
} from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';
import { extractPdfText } from './support/pdf.js';
import { waitUntil } from './support/waitUntil.js';

const harness = setUpHarness();
let company;
let admin;
let producer;
let mailbox;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

beforeEach(async () => {
  producer = await admin.addProducer();
  mailbox = harness.getMailbox(producer.email);
});

const issueReceipt = (overrides) => company.issueReceipt({ producerId: producer.id, ...overrides });
const issueSentReceipt = async () => admin.waitForEmailState((await issueReceipt()).id, 'sent');
const issueWithPhoto = ({ checksum }) => issueReceipt({ weighings: [{ photoChecksum: checksum }] });

const resendReceipt = (receipt, id = randomUUID()) =>
  admin.postForReceipt(`/receipts/${receipt.id}/resend`, { id });

describe('an issued receipt', () => {
  it("is emailed in the company's name, with its PDF", async () => {
    await issueReceipt({ issuedAt: '2001-06-01T10:00:00.000Z' });

    const [email] = await mailbox.waitForEmails(1);

    expect(email).toMatchObject({
      from: { value: [{ name: 'Messinia Olive Mill', address: 'receipts@mill.example' }] },
      subject: 'Weighing receipt R-2001-0001 – Messinia Olive Mill',
      attachments: [{ filename: 'R-2001-0001.pdf', contentType: 'application/pdf' }],
    });
  });

  it('syncs as sent once SMTP has accepted it', async () => {
    const release = mailbox.holdNext();
    await issueReceipt();
    const { cursor } = await admin.getSyncPage();

    release();
    await harness.waitForJobs();

    expect((await admin.getSyncPage(cursor)).receipts.at(-1)).toMatchObject({
      status: 'sent',
      sentTo: producer.email,
      sentAt: expect.any(String),
    });
  });

  it('keeps a line break in the company name out of the headers', async () => {
    await issueReceipt({ snapshot: { company: { name: 'Mill"\r\nBcc: other@example.com' } } });

    const [email] = await mailbox.waitForEmails(1);

    expect(email.from.value).toEqual([
      { name: 'Mill" Bcc: other@example.com', address: 'receipts@mill.example' },
    ]);
    expect(email.headers.has('bcc')).toBe(false);
  });
});

describe("the producer's address", () => {
  it('is the current one, not the one at issue', async () => {
    const photo = await createPhoto();
    const { id } = await issueWithPhoto(photo);
    const email = createEmailAddress();
    await admin.changeProducer('update', producer.id, { email });

    await admin.uploadPhoto(photo);

    expect((await admin.waitForEmailState(id, 'sent')).sentTo).toBe(email);
  });

  it('is required for sending', async () => {
    await admin.changeProducer('update', producer.id, { email: null });

    expect(await issueReceipt()).toMatchObject({ status: 'issued', emailState: 'no_address' });
  });

  it('can be removed between two attempts', async () => {
    mailbox.rejectNext(1);
    const release = mailbox.holdNext();
    const { id } = await issueReceipt();
    await mailbox.waitForAttempts(1);

    await admin.changeProducer('update', producer.id, { email: null });
    release();
    await harness.waitForJobs();

    expect((await admin.getReceipt(id)).emailState).toBe('no_address');
  });
});

describe('a correction', () => {
  it('returns the receipt to issued', async () => {
    const receipt = await issueSentReceipt();

    const corrected = await admin.postForReceipt('/corrections', buildCorrectionInput(receipt));

    expect(corrected).toMatchObject({ status: 'issued', sentAt: null, sentTo: null });
  });

  it.each([
    ['Revision 2', buildCorrectionInput],
    ['Void', buildVoidInput],
  ])('sends a PDF marked "%s"', async (mark, buildInput) => {
    await admin.postForReceipt('/corrections', buildInput(await issueSentReceipt()));

    const [, email] = await mailbox.waitForEmails(2);

    expect(await extractPdfText(email.attachments[0].content)).toContain(mark);
  });

  it('is not marked as sent by the late success of the previous revision', async () => {
    const release = mailbox.holdNext();
    const receipt = await issueReceipt();
    await mailbox.waitForAttempts(1);
    mailbox.rejectNext(5);

    await admin.postForReceipt('/corrections', buildCorrectionInput(receipt));
    release();
    await harness.waitForJobs();

    expect((await admin.getReceipt(receipt.id)).status).toBe('send_failed');
  });
});

describe('attempts', () => {
  it('succeed after 4 SMTP failures, all with one Message-ID', async () => {
    mailbox.rejectNext(4);

    await issueSentReceipt();

    expect(mailbox.attempts).toHaveLength(5);
    expect(new Set(mailbox.attempts.map(({ messageId }) => messageId)).size).toBe(1);
  });

  it('end in send_failed after 5 SMTP failures', async () => {
    mailbox.rejectNext(Infinity);

    const { id } = await issueReceipt();
    await harness.waitForJobs();

    expect((await admin.getReceipt(id)).status).toBe('send_failed');
    expect(mailbox.attempts).toHaveLength(5);
  });

  it('do not include a failure to read the media directory', async () => {
    const photo = await createPhoto();
    await admin.uploadPhoto(photo);
    const directory = path.join(harness.mediaDirectory, company.id);
    await rename(directory, `${directory}.unmounted`);
    mailbox.rejectNext(4);
    const weighing = { photoChecksum: photo.checksum, readConfidence: 0 };
    const { id } = await issueReceipt({ weighings: [weighing] });
    await waitUntil(() => harness.server.getOutput().includes('Job failed'));

    await rename(`${directory}.unmounted`, directory);
    await harness.advanceJobClock();
    await harness.waitForJobs();

    expect((await admin.getReceipt(id)).status).toBe('sent');
  });
});

describe('resend', () => {
  it('returns a failed receipt to issued', async () => {
    mailbox.rejectNext(5);
    const receipt = await admin.waitForEmailState((await issueReceipt()).id, 'failed');

    expect(await resendReceipt(receipt)).toMatchObject({ status: 'issued', emailState: 'queued' });
  });

  it('uses a new Message-ID', async () => {
    await resendReceipt(await issueSentReceipt());

    const [first, second] = await mailbox.waitForEmails(2);

    expect(second.messageId).not.toBe(first.messageId);
  });

  it('sends nothing when it is replayed', async () => {
    const receipt = await issueSentReceipt();
    const resendId = randomUUID();
    await resendReceipt(receipt, resendId);
    await harness.waitForJobs();

    await resendReceipt(receipt, resendId);
    await harness.waitForJobs();

    expect(mailbox.emails).toHaveLength(2);
  });
});
