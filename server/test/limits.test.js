import sharp from 'sharp';

import { getOutcome } from './support/apiClient.js';
import { buildCorrectionInput, createPhoto } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const MEGABYTE = 1024 * 1024;

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

// A decoder ignores the bytes after the end of the image.
const createPaddedJpeg = async (byteCount) =>
  Buffer.concat([(await createPhoto()).bytes], byteCount);

it('accepts a photo of exactly 10 MB', async () => {
  expect(await getOutcome(admin.requestUpload(await createPaddedJpeg(10 * MEGABYTE)))).toBe('200');
});

it('refuses a photo above 10 MB', async () => {
  const { body } = await admin.requestUpload(await createPaddedJpeg(10 * MEGABYTE + 1));

  expect(body).toEqual({
    statusCode: 413,
    code: 'photo_too_large',
    message: 'photo exceeds the limit of 10 MB',
  });
});

it('refuses a small file whose header declares huge dimensions', async () => {
  const { bytes } = await createPhoto();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(60_000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(60_000, frameHeaderOffset + 7);

  const { body } = await admin.requestUpload(bytes);

  expect(body).toEqual({
    statusCode: 413,
    code: 'photo_too_large',
    message: 'photo of 60000x60000 exceeds 40 megapixels',
  });
});

it('accepts a photo of exactly 40 megapixels', async () => {
  const create = { width: 8000, height: 5000, channels: 3, background: 'gray' };
  const bytes = await sharp({ create }).jpeg().toBuffer();

  expect(await getOutcome(admin.requestUpload(bytes))).toBe('200');
});

it('accepts 200 bins of 5,000 kg', async () => {
  const weighings = Array(200).fill({ grossKg: 5000, crates: 0 });

  const { id } = await company.issueReceipt({ weighings, expectedKg: 1_000_000 });

  expect((await admin.getReceipt(id)).netTotalKg).toBe(1_000_000);
});

it.each([
  ['201 bins', { weighings: Array(201).fill({}) }, /^weighings: .*<=200 items/],
  ['5,000.001 kg', { weighings: [{ grossKg: 5000.001 }] }, /^weighings.0.grossKg: .*<=5000/],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, /^note: .*<=500 characters/],
  [
    'a name of 201 characters',
    { snapshot: { producer: { name: 'a'.repeat(201) } } },
    /^snapshot.producer.name: .*<=200 characters/,
  ],
])('refuses a receipt with %s and names the limit', async (_, overrides, expectedMessage) => {
  const input = await company.buildReceiptInput(overrides);

  const { body } = await admin.post('/receipts', input).expect(400);

  expect(body.message).toMatch(expectedMessage);
});

it('refuses a reason of 501 characters and names the limit', async () => {
  const input = buildCorrectionInput(await company.issueReceipt(), { reason: 'a'.repeat(501) });

  const { body } = await admin.post('/corrections', input).expect(400);

  expect(body.message).toMatch(/^reason: .*<=500 characters/);
});

it('refuses an address of 201 characters and names the limit', async () => {
  const { id } = await admin.addProducer();
  const change = { operation: 'update', id, fields: { address: 'a'.repeat(201) } };

  const { body } = await admin.post('/producers', change).expect(400);

  expect(body.message).toMatch(/^fields.address: .*<=200 characters/);
});

it('refuses a JSON body above 1 MB', async () => {
  const { body } = await admin.post('/receipts', { note: 'a'.repeat(MEGABYTE) });

  expect(body).toEqual({
    statusCode: 413,
    code: 'body_too_large',
    message: 'JSON body exceeds 1048576 bytes',
  });
});
