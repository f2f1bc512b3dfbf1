import { LIMITS, photoReferenceSchema, readingSchema } from '@kantari/core';

import { computeSha256 } from '../../support/adapters/jpeg.mjs';
import { ApiError } from '../errors.mjs';
import { attachPhotos, scheduleEmail } from '../receiptEmails.mjs';
import { saveRow } from '../state.mjs';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const REFUSAL = { readKg: null, confidence: 0 };

const getPhoto = (state, companyId, checksum) => {
  const photo = state.photos.get(`${companyId}/${checksum}`);
  if (!photo) throw new ApiError(404, 'not_found', `No photo with checksum=${checksum}`);
  return photo;
};

const listReceiptsAwaitingPhoto = (state, companyId, checksum) => {
  const isAwaiting = ({ photoChecksum, photoUrl }) => photoChecksum === checksum && !photoUrl;
  return [...new Set([...state.unsentReceiptIds, ...state.receiptIdsWithLostPhoto])]
    .map((id) => state.receipts.get(id))
    .filter((receipt) => receipt.companyId === companyId && receipt.weighings.some(isAwaiting));
};

/** @type {import('../router.mjs').Route['handle']} */
const uploadPhoto = (state, { file, companyId }) => {
  const { bytes } = file;
  if (bytes.length > LIMITS.maxPhotoBytes) {
    throw new ApiError(413, 'photo_too_large', `photo exceeds ${LIMITS.maxPhotoBytes} bytes`);
  }
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ApiError(422, 'invalid_photo', 'photo is not a JPEG');
  }
  const checksum = computeSha256(bytes);
  state.photos.set(`${companyId}/${checksum}`, { companyId, checksum, bytes });
  for (const receipt of listReceiptsAwaitingPhoto(state, companyId, checksum)) {
    if (receipt.emailState === 'waiting_for_photos') scheduleEmail(state, receipt);
    else saveRow(state, 'receipts', attachPhotos(state, receipt));
  }
  return { checksum, photoUrl: `/photos/${checksum}` };
};

/** @type {import('../router.mjs').Route['handle']} */
const readPhoto = (state, { input, companyId }) => {
  getPhoto(state, companyId, input.checksum);
  const reading = state.queuedReadings.shift() ?? REFUSAL;
  if (reading.isUnreachable) throw new ApiError(503, 'reader_busy', 'The reader queue is full');
  return reading;
};

/** @type {Record<string, import('../router.mjs').Route>} */
export const photoRoutes = {
  'POST /weighings/:id/photo': { permission: 'weigh', fileField: 'photo', handle: uploadPhoto },
  'POST /weighings/:id/read': {
    permission: 'weigh',
    inputSchema: photoReferenceSchema,
    outputSchema: readingSchema,
    handle: readPhoto,
  },
  'GET /photos/:checksum': {
    permission: 'view',
    contentType: 'image/jpeg',
    handle: (state, { params, companyId }) => getPhoto(state, companyId, params.checksum).bytes,
  },
};
