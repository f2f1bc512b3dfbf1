import { randomUUID } from 'node:crypto';

import { LIMITS, readingSchema } from '@kantari/core';

import { computeSha256, createJpeg } from '../support/adapters/jpeg.mjs';
import { getOutcome, parseBody } from './support/client';
import { describeContract } from './support/describeContract';

describeContract('photos', (fixture) => {
  const uploadPhoto = async (bytes) => (await fixture.operator.uploadPhoto(bytes)).data;
  const pullReceipt = ({ id }) => fixture.operator.pullRow('receipts', id);
  const requestReading = ({ checksum }) =>
    fixture.operator.http.post(`/weighings/${randomUUID()}/read`, { checksum });
  const issueWithPhotos = (...photos) =>
    fixture.issueReceipt({
      weighings: photos.map((bytes) => ({ photoChecksum: computeSha256(bytes) })),
    });
  const markPhotoLost = ({ id }, bytes) =>
    fixture.operator.postForReceipt(`/receipts/${id}/lost-photo`, {
      checksum: computeSha256(bytes),
    });

  describe('an upload', () => {
    it('is acknowledged with the checksum of its bytes', async () => {
      const bytes = createJpeg();
      const checksum = computeSha256(bytes);

      expect(await uploadPhoto(bytes)).toEqual({ checksum, photoUrl: `/photos/${checksum}` });
    });

    it('is served at photoUrl', async () => {
      const { photoUrl } = await uploadPhoto(createJpeg());

      const { headers, data } = await fixture.accountant.http.get(photoUrl, {
        responseType: 'arraybuffer',
      });

      expect(headers['content-type']).toBe('image/jpeg');
      expect(Buffer.from(data).toString('hex', 0, 3)).toBe('ffd8ff');
    });

    it('is refused when it is not an image', async () => {
      expect(await getOutcome(uploadPhoto(Buffer.from('text')))).toBe('422 invalid_photo');
    });

    it('is refused above 10 MB', async () => {
      expect(await getOutcome(uploadPhoto(Buffer.alloc(LIMITS.maxPhotoBytes + 1)))).toBe(
        '413 photo_too_large',
      );
    });

    it('is refused without a file', async () => {
      const request = fixture.operator.http.post(`/weighings/${randomUUID()}/photo`);

      expect(await getOutcome(request)).toBe('400 invalid_input');
    });
  });

  describe('a reading', () => {
    it('has no readKg for a photo without a display', async () => {
      const request = requestReading(await uploadPhoto(createJpeg()));

      expect((await parseBody(readingSchema, request)).readKg).toBeNull();
    });

    it('needs an uploaded photo', async () => {
      expect(await getOutcome(requestReading({ checksum: '0'.repeat(64) }))).toBe('404 not_found');
    });
  });

  describe("a receipt's email", () => {
    it('is queued at once when the photos arrived first', async () => {
      const bytes = createJpeg();
      const { photoUrl } = await uploadPhoto(bytes);

      expect(await issueWithPhotos(bytes)).toMatchObject({
        emailState: 'queued',
        weighings: [{ photoUrl }],
      });
    });

    it('waits while one photo is missing', async () => {
      const bytes = createJpeg();
      const receipt = await issueWithPhotos(bytes, createJpeg());

      const { photoUrl } = await uploadPhoto(bytes);

      expect(await pullReceipt(receipt)).toMatchObject({
        emailState: 'waiting_for_photos',
        weighings: [{ photoUrl }, { photoUrl: null }],
      });
    });

    it('is sent once the last photo has arrived', async () => {
      const bytes = createJpeg();
      const receipt = await issueWithPhotos(bytes);

      await uploadPhoto(bytes);

      expect((await fixture.operator.waitForEmailState(receipt, 'sent')).status).toBe('sent');
    });

    it('is not queued again by a repeated upload', async () => {
      const bytes = createJpeg();
      await uploadPhoto(bytes);
      const receipt = await fixture.operator.waitForEmailState(
        await issueWithPhotos(bytes),
        'sent',
      );

      await uploadPhoto(bytes);

      expect(await pullReceipt(receipt)).toMatchObject({
        emailState: 'sent',
        sentAt: receipt.sentAt,
      });
    });

    it('stops waiting for a photo that is reported lost', async () => {
      const bytes = createJpeg();

      expect(await markPhotoLost(await issueWithPhotos(bytes), bytes)).toMatchObject({
        emailState: 'queued',
        weighings: [{ isPhotoLost: true }],
      });
    });
  });

  it('attaches a lost photo that arrives after the email, and queues no second email', async () => {
    const bytes = createJpeg();
    const receipt = await markPhotoLost(await issueWithPhotos(bytes), bytes);
    const { sentAt } = await fixture.operator.waitForEmailState(receipt, 'sent');

    const { photoUrl } = await uploadPhoto(bytes);

    expect(await pullReceipt(receipt)).toMatchObject({
      sentAt,
      weighings: [{ photoUrl, isPhotoLost: false }],
    });
  });

  it('does not mark a photo as lost once it has arrived', async () => {
    const bytes = createJpeg();
    await uploadPhoto(bytes);

    const { weighings } = await markPhotoLost(await issueWithPhotos(bytes), bytes);

    expect(weighings).toMatchObject([{ isPhotoLost: false }]);
  });
});
