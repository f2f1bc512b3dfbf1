import { CONFIDENCE_THRESHOLD } from '@kantari/core';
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
import { getEntryValues } from './entryValues';
import { applyKey, BACKSPACE_KEY } from './keypadInput';

const hasEntry = (draft) => draft.entry !== null;

const hasEntryChanges = (draft, confirmedWeighing) => {
  const initialEntry = confirmedWeighing
    ? toEntry(confirmedWeighing)
    : createEntry(draft, draft.entry.id);
  return Object.keys(initialEntry).some((name) => draft.entry[name] !== initialEntry[name]);
};

// After a confident reading, the first bin's crate count is all that is left to type.
const getDefaultFieldName = (entry, { isTyped, cratesText }) =>
  !isTyped &&
  cratesText === '' &&
  entry.readKg !== null &&
  entry.readConfidence >= CONFIDENCE_THRESHOLD
    ? 'cratesText'
    : 'grossText';

// The texts are local state, so that a key press never waits for the previous write.
const useKeypad = (draft, saveEntry) => {
  const { entry } = draft;
  const [texts, setTexts] = useState({ grossText: entry.grossText, cratesText: entry.cratesText });
  const [cursor, setCursor] = useState({ fieldName: null, isAppending: false });
  const values = getEntryValues(draft, texts);
  const activeFieldName = cursor.fieldName ?? getDefaultFieldName(entry, values);

  const setText = (fieldName, text) => {
    setTexts({ ...texts, [fieldName]: text });
    saveEntry({ [fieldName]: text });
  };

  return {
    values,
    activeFieldName,
    activateField: (fieldName) => setCursor({ fieldName, isAppending: false }),
    pressKey: (key) => {
      // As on a calculator, the first digit replaces what the field shows.
      const text = cursor.isAppending || key === BACKSPACE_KEY ? values[activeFieldName] : '';
      setText(activeFieldName, applyKey(activeFieldName, text, key));
      setCursor({ fieldName: activeFieldName, isAppending: true });
    },
    addCrates: (count) => setText('cratesText', String(Math.max(0, values.crates + count))),
  };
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
    saveEntry,
    retakePhoto: withErrorToast(() => dispatch(takePhoto(draftId))),
    discardChanges: () => closeAfter(discardEntry(draftId)),
    removeBin: () => closeAfter(removeWeighing(draftId, draft.entry.id)),
  };
};
