import { useDispatch } from 'react-redux';

import { takePhoto } from '../../../redux/thunks/capture';
import { deleteDraft } from '../../../redux/thunks/drafts';
import {
  clearUndo,
  editWeighing,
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
  const openEntry = () => navigation.navigate('BinEntry', { draftId });

  return {
    addBin: withErrorToast(async () => {
      if (await dispatch(takePhoto(draftId))) openEntry();
    }),
    addBinWithoutPhoto: withErrorToast(async () => {
      await dispatch(startManualEntry(draftId));
      openEntry();
    }),
    editBin: withErrorToast(async (weighingId) => {
      await dispatch(editWeighing(draftId, weighingId));
      openEntry();
    }),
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
