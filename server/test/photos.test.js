import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getOutcome } from './support/apiClient.js';
import { createNoiseImage, createPhoto, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';
import { countPdfPhotos } from './support/pdf.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

const issueWithPhotos = (photos) =>
  company.issueReceipt({
    weighings: photos.map(({ checksum }) => ({ photoChecksum: checksum, readConfidence: 0 })),
  });

const getStoredMetadata = async (image) => {
  const { checksum } = await admin.uploadPhoto({ bytes: await image.toBuffer() });
  const filePath = path.join(harness.mediaDirectory, company.id, `${checksum}.jpg`);
  return sharp(await readFile(filePath)).metadata();
};

const listEmails = async ({ id }) => {
  await harness.waitForJobs();
  return harness.getMailbox((await admin.getReceipt(id)).sentTo).emails;
};

describe('upload', () => {
  it('confirms the checksum of the bytes as uploaded', async () => {
    const { bytes, checksum } = await createPhoto();

    expect(await admin.uploadPhoto({ bytes })).toEqual({
      checksum,
      photoUrl: `/photos/${checksum}`,
    });
  });

  it('makes the photo available at photoUrl', async () => {
    const { photoUrl } = await admin.uploadPhoto(await createPhoto());

    const { body } = await admin.get(photoUrl).expect('Content-Type', 'image/jpeg');

    expect(await sharp(body).metadata()).toMatchObject({ width: 64, height: 48 });
  });

  it('leaves one file after concurrent replays', async () => {
    const photo = await createPhoto();

    await runConcurrently(4, () => admin.uploadPhoto(photo));

    const fileNames = await readdir(path.join(harness.mediaDirectory, company.id));
    expect(fileNames.filter((name) => name.startsWith(photo.checksum))).toHaveLength(1);
  });

  it('stores no location metadata', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '37/1 2/1 20/1' };
    const image = createNoiseImage().withExif({ IFD3: location }).jpeg();
    expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();

    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  it('stores a rotated photo upright', async () => {
    const image = createNoiseImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });

    expect(await getStoredMetadata(image.jpeg())).toMatchObject({ width: 48, height: 64 });
  });

  it('stores a PNG as a JPEG', async () => {
    expect((await getStoredMetadata(createNoiseImage().png())).format).toBe('jpeg');
  });

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['a text file', () => Buffer.from('not an image')],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createPhoto()).bytes.subarray(0, -500)],
  ])('refuses %s', async (_, createBytes) => {
    expect(await getOutcome(admin.requestUpload(await createBytes()))).toBe('422 invalid_photo');
  });
});

describe("a receipt's photo set", () => {
  it('is complete at once when the photos arrived first', async () => {
    const photo = await admin.uploadPhoto(await createPhoto());

    expect(await issueWithPhotos([photo])).toMatchObject({
      emailState: 'queued',
      weighings: [{ photoUrl: photo.photoUrl }],
    });
  });

  it('defers the email while the second of three photos is missing', async () => {
    const photos = await runConcurrently(3, () => createPhoto());
    const { id } = await issueWithPhotos(photos);

    await admin.uploadPhoto(photos[0]);
    await admin.uploadPhoto(photos[2]);
    await harness.waitForJobs();

    expect((await admin.getReceipt(id)).emailState).toBe('waiting_for_photos');
  });

  it('sends one email with all three photos after concurrent uploads', async () => {
    const photos = await runConcurrently(3, () => createPhoto());

    const [receipt] = await Promise.all([
      issueWithPhotos(photos),
      ...[...photos, ...photos].map((photo) => admin.uploadPhoto(photo)),
    ]);

    const emails = await listEmails(receipt);
    expect(emails.map(({ attachments }) => countPdfPhotos(attachments[0].content))).toEqual([3]);
  });

  it("syncs each photo's arrival", async () => {
    const photos = await runConcurrently(2, () => createPhoto());
    const { id } = await issueWithPhotos(photos);
    await harness.waitForJobs();
    const { cursor } = await admin.getSyncPage();

    const { photoUrl } = await admin.uploadPhoto(photos[1]);

    expect((await admin.getSyncPage(cursor)).receipts).toMatchObject([
      { id, weighings: [{ photoUrl: null }, { photoUrl }] },
    ]);
  });

  it('is completed in each receipt that shares the photo', async () => {
    const photo = await createPhoto();
    const receipts = await runConcurrently(2, () => issueWithPhotos([photo]));

    await admin.uploadPhoto(photo);

    expect(await listEmails(receipts[0])).toHaveLength(1);
    expect(await listEmails(receipts[1])).toHaveLength(1);
  });
});

describe('a lost photo', () => {
  const markLost = ({ id }, { checksum }) =>
    admin.postForReceipt(`/receipts/${id}/lost-photo`, { checksum });

  it('lets the receipt be sent without it', async () => {
    const photo = await createPhoto();
    const receipt = await issueWithPhotos([photo]);

    await markLost(receipt, photo);

    const { weighings } = await admin.waitForEmailState(receipt.id, 'sent');
    expect(weighings).toMatchObject([{ isPhotoLost: true, photoUrl: null }]);
  });

  it('is not marked when the server has it', async () => {
    const photo = await admin.uploadPhoto(await createPhoto());

    const { weighings } = await markLost(await issueWithPhotos([photo]), photo);

    expect(weighings[0].isPhotoLost).toBe(false);
  });

  it('is attached without a second email when it arrives after all', async () => {
    const photo = await createPhoto();
    const receipt = await markLost(await issueWithPhotos([photo]), photo);
    await harness.waitForJobs();

    const { photoUrl } = await admin.uploadPhoto(photo);

    const { weighings } = await admin.getReceipt(receipt.id);
    expect(weighings).toMatchObject([{ isPhotoLost: false, photoUrl }]);
    expect(await listEmails(receipt)).toHaveLength(1);
  });
});
