import { getReceiptNumber, hasPhoto } from '@kantari/core';

import { createReceiptPdf } from '../../../redux/thunks/pdf';
import { loadReceipt } from '../../../redux/thunks/records';

/** @import { Receipt } from '@kantari/core' */
/** @import { Thunk } from '../../../redux/store' */
/** @import { ReceiptPdf } from '../../../redux/thunks/pdf' */

/**
 * @param {Receipt} receipt
 * @returns {string} A key that changes with the PDF's content, and not with the send status.
 */
export const getPdfKey = (receipt) =>
  [getReceiptNumber(receipt), receipt.revision, receipt.weighings.filter(hasPhoto).length].join();

/**
 * @typedef {object} PdfCache
 * @property {() => Thunk<{receipt: Receipt, pdf: ReceiptPdf}>} loadCurrentPdf
 * @property {() => void} evictPdf
 * @property {() => void} evictIncompletePdf Makes the next load retry the missing photos.
 */

/**
 * Keeps a receipt's PDF, since building one blocks the JavaScript thread.
 * @param {string} receiptId
 * @returns {PdfCache}
 */
export const createPdfCache = (receiptId) => {
  let entry = null;

  const loadCurrentPdf = () => async (dispatch) => {
    let receipt = await dispatch(loadReceipt(receiptId));
    // A sync can deliver the final number or another revision while the PDF is being built.
    while (entry?.key !== getPdfKey(receipt)) {
      entry = { key: getPdfKey(receipt), pdf: await dispatch(createReceiptPdf(receipt)) };
      receipt = await dispatch(loadReceipt(receiptId));
    }
    return { receipt, pdf: entry.pdf };
  };

  const evictPdf = () => {
    entry = null;
  };

  const evictIncompletePdf = () => {
    if (entry?.pdf.missingPhotoCount > 0) evictPdf();
  };

  return { loadCurrentPdf, evictPdf, evictIncompletePdf };
};
