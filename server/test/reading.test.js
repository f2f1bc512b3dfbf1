import { hash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { readingSchema } from '@kantari/core';

import { getBody, getOutcome } from './support/apiClient.js';
import { createPhoto, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

// The display shows 520 kg.
const SCALE_PHOTO_URL = new URL('./reader/fixtures/led.jpg', import.meta.url);

// A test that depends on the reader's result needs the same pixels in every run.
const NOISE_SEED = 'no display';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

// Trailing bytes give each copy its own checksum, and so its own reading.
const createScalePhoto = async () => {
  const bytes = Buffer.concat([await readFile(SCALE_PHOTO_URL), randomBytes(8)]);
  return { bytes, checksum: hash('sha256', bytes) };
};

const uploadScalePhoto = async () => admin.uploadPhoto(await createScalePhoto());

describe('a read request', () => {
  it('returns the kilograms on the display', async () => {
    const reading = await getBody(admin.requestReading(await uploadScalePhoto()), readingSchema);

    expect(reading.readKg).toBe(520);
  });

  it.each([
    [640, 480],
    [1, 1],
    [4000, 1],
  ])('returns a refusal for %i by %i pixels of noise', async (width, height) => {
    const photo = await admin.uploadPhoto(await createPhoto({ width, height, seed: NOISE_SEED }));

    const reading = await getBody(admin.requestReading(photo), readingSchema);

    expect(reading.readKg).toBeNull();
  });

  it('is a 404 before the photo is uploaded', async () => {
    expect(await getOutcome(admin.requestReading(await createPhoto()))).toBe('404 not_found');
  });

  it('gets a retryable answer when the reader is overloaded', async () => {
    const photos = await runConcurrently(100, uploadScalePhoto);

    const responses = await Promise.all(photos.map((photo) => admin.requestReading(photo)));

    expect(responses.find(({ status }) => status !== 200)).toMatchObject({
      status: 503,
      body: { code: 'reader_busy' },
      headers: { 'retry-after': '1' },
    });
  });
});

describe('a late reading', () => {
  const issueWithPhoto = ({ checksum }, overrides) =>
    company.issueReceipt({ weighings: [{ grossKg: 300, photoChecksum: checksum, ...overrides }] });

  const getFinalWeighing = async ({ id }) => {
    await harness.waitForJobs();
    return (await admin.getReceipt(id)).weighings[0];
  };

  it('sets only readKg and readConfidence', async () => {
    const receipt = await issueWithPhoto(await uploadScalePhoto());

    expect(await getFinalWeighing(receipt)).toEqual({
      ...receipt.weighings[0],
      readKg: 520,
      readConfidence: expect.any(Number),
    });
  });

  it('follows a photo that arrives after its receipt', async () => {
    const photo = await createScalePhoto();
    const receipt = await issueWithPhoto(photo);

    await admin.uploadPhoto(photo);

    expect((await getFinalWeighing(receipt)).readKg).toBe(520);
  });

  it('records a refusal', async () => {
    const photo = await admin.uploadPhoto(await createPhoto({ seed: NOISE_SEED }));

    const receipt = await issueWithPhoto(photo);

    expect(await getFinalWeighing(receipt)).toMatchObject({
      readKg: null,
      readConfidence: expect.any(Number),
    });
  });

  it('does not replace the reading that the operator saw', async () => {
    const reading = { readKg: 300, readConfidence: 0.5 };

    const receipt = await issueWithPhoto(await uploadScalePhoto(), reading);

    expect(await getFinalWeighing(receipt)).toMatchObject(reading);
  });
});
