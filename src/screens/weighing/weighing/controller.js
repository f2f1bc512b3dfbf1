import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { takePhoto } from '../../../redux/thunks/capture';
import { deleteDraft } from '../../../redux/thunks/drafts';
import {
  clearUndo,
  editWeighing,
  hasStoredEntry,
  startManualEntry,
  undoChange,
} from '../../../redux/thunks/weighings';
import { useErrorToast } from '../../shared/hooks/useErrorToast';

/**
 * @param {import('@react-navigation/stack').StackNavigationProp<object>} navigation
 * @param {string} draftId
 * @returns {Record<string, (...args: string[]) => unknown>} The bin list's event handlers.
 */
export const useWeighingActions = (navigation, draftId) => {
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();

  return {
    addBin: withErrorToast(() => dispatch(takePhoto(draftId))),
    addBinWithoutPhoto: withErrorToast(() => dispatch(startManualEntry(draftId))),
    editBin: withErrorToast((weighingId) => dispatch(editWeighing(draftId, weighingId))),
    undoChange: withErrorToast(() => dispatch(undoChange(draftId))),
    clearUndo: withErrorToast(() => dispatch(clearUndo(draftId))),
    editStep: (step) => navigation.navigate('EditDraft', { draftId, step }),
    startAnotherReceipt: () => navigation.replace('NewReceipt'),
    openReview: () => navigation.navigate('Review', { draftId }),
    deleteDraft: withErrorToast(async () => {
      await dispatch(deleteDraft(draftId));
      navigation.popToTop();
    }),
  };
};

/**
 * Opens BinEntry whenever the draft has an entry. A press handler could not do it: Android may
 * recreate the navigator while the camera is open.
 * @param {import('@react-navigation/stack').StackNavigationProp<object>} navigation
 * @param {import('../../../redux/draftModel').Draft} draft
 */
export const useEntryNavigation = (navigation, { id: draftId, entry }) => {
  const dispatch = useDispatch();
  const isEntryHidden = useIsFocused() && entry !== null;

  useEffect(() => {
    if (!isEntryHidden) return;
    dispatch(hasStoredEntry(draftId)).then((isStored) => {
      if (isStored && navigation.isFocused()) navigation.navigate('BinEntry', { draftId });
    });
  }, [dispatch, draftId, isEntryHidden, navigation]);
};
