import { assertRowCountIsAllowed, buildExport } from '../../exports';
import { filterDays, selectDays } from '../selectors/receipts';
import { selectCompany, selectLanguage } from '../selectors/session';
import { loadReceipts } from './records';

/** @import { Thunk } from '../store' */

/**
 * @param {{fileName: string, mimeType: string, content: Uint8Array | string}} file
 * @returns {Thunk<boolean>} False when the user cancelled.
 */
export const shareFile =
  ({ fileName, mimeType, content }) =>
  async (dispatch, getState, { files, shareSheet }) =>
    shareSheet.shareFile({
      uri: await files.writeTemporaryFile(fileName, content),
      fileName,
      mimeType,
    });

/**
 * Builds the export of a range of days from what the phone has, and opens the share sheet.
 * @param {{format: string, range: {from: string, to: string}, onProgress?: (fraction: number) => void}} options
 * @returns {Thunk<boolean>} False when the user cancelled.
 */
export const exportReceipts = (options) => async (dispatch, getState) => {
  const state = getState();
  const rows = filterDays(selectDays(state), options.range).flatMap((day) => day.rows);
  const weighingCount = rows.reduce((sum, row) => sum + row.weighingCount, 0);
  assertRowCountIsAllowed(options.format, weighingCount);
  const file = await buildExport({
    ...options,
    receiptIds: rows.map(({ id }) => id).reverse(),
    loadReceipts: (receiptIds) => dispatch(loadReceipts(receiptIds)),
    company: selectCompany(state),
    language: selectLanguage(state),
  });
  return dispatch(shareFile(file));
};
