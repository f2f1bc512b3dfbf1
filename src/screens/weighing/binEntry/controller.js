import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createEntry, toEntry } from '../../../redux/draftModel';
import { selectReadStatus } from '../../../redux/selectors/drafts';
import { selectIsOnline } from '../../../redux/selectors/sync';
import { readEntryPhoto, takePhoto } from '../../../redux/thunks/capture';
import {
  confirmEntry,
  discardEntry,
  removeWeighing,
  updateEntry,
} from '../../../redux/thunks/weighings';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { useDraftDetails } from '../useDraftDetails';
import { useKeypad } from './useKeypad';

const hasEntry = (draft) => draft.entry !== null;

const hasEntryChanges = (draft, confirmedWeighing) => {
  const initialEntry = confirmedWeighing
    ? toEntry(confirmedWeighing)
    : createEntry(draft, draft.entry.id);
  return Object.keys(initialEntry).some((name) => draft.entry[name] !== initialEntry[name]);
};

/**
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 * @returns {object} The entry's values and state, and the screen's event handlers.
 */
export const useBinEntry = ({ navigation, route }) => {
  const { draftId } = route.params;
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const details = useDraftDetails(draftId, hasEntry);
  const { draft } = details;
  const saveEntry = withErrorToast((changes) => dispatch(updateEntry(draftId, changes)));
  const keypad = useKeypad(draft, saveEntry);
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);

  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    if (isOnline) dispatch(readEntryPhoto(draftId));
  }, [dispatch, draftId, isOnline]);

  const closeAfter = withErrorToast(async (thunk) => {
    await dispatch(thunk);
    navigation.popTo('Weighing', { draftId });
  });

  const confirmBin = async () => {
    const { grossKg, crates, error } = keypad.values;
    setHasTriedToConfirm(true);
    if (error) keypad.activateField(error.fieldName);
    else await closeAfter(confirmEntry(draftId, { grossKg, crates }));
  };

  const saveContainerTare = (kg) => {
    const isDraftWeight = kg === (draft.containerTareKg ?? 0);
    return dispatch(updateEntry(draftId, { containerTareKg: isDraftWeight ? null : kg }));
  };

  const index = draft.weighings.findIndex(({ id }) => id === draft.entry.id);
  return {
    ...keypad,
    details,
    seq: index === -1 ? draft.weighings.length + 1 : index + 1,
    isEditing: index !== -1,
    hasChanges: hasEntryChanges(draft, draft.weighings[index]),
    readStatus: useSelector((state) => selectReadStatus(state, draft.entry)),
    shownError: hasTriedToConfirm ? keypad.values.error : null,
    confirmBin,
    saveContainerTare,
    retakePhoto: withErrorToast(() => dispatch(takePhoto(draftId))),
    discardChanges: () => closeAfter(discardEntry(draftId)),
    removeBin: () => closeAfter(removeWeighing(draftId, draft.entry.id)),
  };
};
