import { getReceiptNumber, hasPhoto } from '@kantari/core';
import { FONT_FILE_NAMES, renderReceiptPdf } from '@kantari/core/pdf';

import { selectHasPermission } from '../selectors/session';
import { ensurePhotoFile } from './photos';
import { markShared } from './receipts';

/** @import { Receipt } from '@kantari/core' */
/** @import { Thunk } from '../store' */

/**
 * @typedef {object} ReceiptPdf
 * @property {string} uri
 * @property {string} fileName
 * @property {number} pageCount
 * @property {number} photoCount
 * @property {number} missingPhotoCount Photos that could not be downloaded; the PDF marks them.
 */

const readPhoto =
  (checksum) =>
  async (dispatch, getState, { files }) => [
    checksum,
    await files.readFile(await dispatch(ensurePhotoFile(checksum))),
  ];

/**
 * Builds the PDF on the phone, offline too.
 * @param {Receipt} receipt
 * @returns {Thunk<ReceiptPdf>}
 */
export const createReceiptPdf =
  (receipt) =>
  async (dispatch, getState, { files }) => {
    const checksums = receipt.weighings.filter(hasPhoto).map(({ photoChecksum }) => photoChecksum);
    const results = await Promise.allSettled(
      checksums.map((checksum) => dispatch(readPhoto(checksum))),
    );
    const photos = results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
    const fonts = {
      regular: await files.readFont(FONT_FILE_NAMES.regular),
      bold: await files.readFont(FONT_FILE_NAMES.bold),
    };
    const { bytes, pageCount } = await renderReceiptPdf({
      receipt,
      photos: new Map(photos),
      fonts,
    });
    const revisionSuffix = receipt.revision > 1 ? `-rev${receipt.revision}` : '';
    const fileName = `${getReceiptNumber(receipt)}${revisionSuffix}.pdf`;
    return {
      uri: await files.writeTemporaryFile(fileName, bytes),
      fileName,
      pageCount,
      photoCount: photos.length,
      missingPhotoCount: checksums.length - photos.length,
    };
  };

/**
 * Opens the share sheet. Sharing counts as delivery for a receipt that no email delivered.
 * @param {Receipt} receipt
 * @param {ReceiptPdf} pdf
 * @returns {Thunk}
 */
export const shareReceiptPdf =
  (receipt, { uri, fileName }) =>
  async (dispatch, getState, { shareSheet }) => {
    const isShared = await shareSheet.shareFile({ uri, fileName, mimeType: 'application/pdf' });
    const isDelivered = receipt.status === 'sent' || receipt.sharedRevision === receipt.revision;
    if (isShared && !isDelivered && selectHasPermission(getState(), 'weigh')) {
      await dispatch(markShared(receipt));
    }
  };
