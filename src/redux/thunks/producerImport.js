import { LIMITS } from '@kantari/core';

import { AppError } from '../../utils/AppError';
import { syncNow } from './sync';

/** @import { ImportReport } from '@kantari/core' */
/** @import { PickedFile } from '../../adapters/types' */
/** @import { Thunk } from '../store' */

/** @returns {Thunk<PickedFile | null>} Null when the user cancelled. */
export const pickImportFile =
  () =>
  async (dispatch, getState, { documentPicker }) => {
    const file = await documentPicker.pickSpreadsheet();
    if (file?.byteCount > LIMITS.maxImportBytes) {
      throw new AppError(
        'import_too_large',
        `byteCount=${file.byteCount} exceeds ${LIMITS.maxImportBytes}`,
      );
    }
    return file;
  };

/**
 * @param {PickedFile} file
 * @param {{missingVatStatus?: 'special' | 'regular'}} [options]
 * @returns {Thunk<ImportReport>}
 */
export const previewImport =
  (file, options) =>
  (dispatch, getState, { api }) =>
    api.previewImport(file.uploadPart, options);

/**
 * Saves the file's rows on the server, then pulls them.
 * @param {PickedFile} file
 * @param {{missingVatStatus?: 'special' | 'regular'}} [options]
 * @returns {Thunk<ImportReport>}
 */
export const importProducers =
  (file, options) =>
  async (dispatch, getState, { api }) => {
    const report = await api.importProducers(file.uploadPart, options);
    await dispatch(syncNow());
    return report;
  };
