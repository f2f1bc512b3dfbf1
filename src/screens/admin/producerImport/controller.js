import { useState } from 'react';
import { useDispatch } from 'react-redux';

import {
  importProducers,
  pickImportFile,
  previewImport,
} from '../../../redux/thunks/producerImport';
import { useAsyncPress } from '../../../utils/useAsyncPress';

/** @import { ImportReport } from '@kantari/core' */

/**
 * @param {ImportReport} report
 * @returns {number} How many producers saving adds or changes.
 */
export const countImportedRows = ({ newRows, changedRows }) => newRows.length + changedRows.length;

/**
 * @param {ImportReport} report
 * @returns {{kind: 'rejected' | 'changed' | 'new' | 'padded', rows: object[]}[]} The groups that
 *   have rows, starting with those that most need a check.
 */
export const listRowGroups = ({ newRows, changedRows, rejectedRows }) => {
  const paddedRows = newRows
    .concat(changedRows)
    .filter(({ isVatPadded }) => isVatPadded)
    .sort((a, b) => a.rowNumber - b.rowNumber);
  return [
    { kind: 'rejected', rows: rejectedRows },
    { kind: 'changed', rows: changedRows },
    { kind: 'new', rows: newRows },
    { kind: 'padded', rows: paddedRows },
  ].filter(({ rows }) => rows.length > 0);
};

/**
 * @typedef {object} ProducerImport
 * @property {import('../../../adapters/types').PickedFile} [file]
 * @property {ImportReport} [report] The preview, or the result once `isSaved`.
 * @property {boolean} [isSaved]
 * @property {'special' | 'regular'} [missingVatStatus]
 * @property {Error | null} [error] Why the last step failed.
 * @property {boolean} isChecking
 * @property {boolean} isSaving
 * @property {() => Promise<void>} chooseFile
 * @property {(status: 'special' | 'regular') => void} setMissingVatStatus
 * @property {() => Promise<void>} saveImport
 */

/** @returns {ProducerImport} */
export const useProducerImport = () => {
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
  const setError = (error) => updateState({ error });

  const previewPickedFile = async () => {
    const file = await dispatch(pickImportFile());
    if (!file) return;
    setState({ file });
    updateState({ report: await dispatch(previewImport(file)) });
  };

  const saveFile = async () => {
    const { file, missingVatStatus } = state;
    setError(null);
    const report = await dispatch(importProducers(file, { missingVatStatus }));
    setState({ file, report, isSaved: true });
  };

  const fileSelection = useAsyncPress(() => previewPickedFile().catch(setError));
  const importSubmission = useAsyncPress(() => saveFile().catch(setError));

  return {
    ...state,
    isChecking: Boolean(state.file) && !state.report && !state.error,
    isSaving: importSubmission.isPending,
    chooseFile: fileSelection.handlePress,
    setMissingVatStatus: (missingVatStatus) => updateState({ missingVatStatus }),
    saveImport: importSubmission.handlePress,
  };
};
