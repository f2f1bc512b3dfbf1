import { CONFIDENCE_THRESHOLD } from '@kantari/core';
import { useState } from 'react';

import { getEntryValues } from './entryValues';
import { applyKey, BACKSPACE_KEY } from './keypadInput';

// After a confident reading, the first bin's crate count is all that is left to type.
const getDefaultFieldName = (entry, { isTyped, cratesText }) =>
  !isTyped &&
  cratesText === '' &&
  entry.readKg !== null &&
  entry.readConfidence >= CONFIDENCE_THRESHOLD
    ? 'cratesText'
    : 'grossText';

/**
 * The texts are local state, so that a key press never waits for the previous write.
 * @param {import('../../../redux/draftModel').Draft} draft With an open entry.
 * @param {(changes: object) => unknown} saveEntry
 * @returns {{values: import('./entryValues').EntryValues, activeFieldName: string, activateField: (fieldName: string) => void, pressKey: (key: string) => void, addCrates: (count: number) => void}}
 */
export const useKeypad = (draft, saveEntry) => {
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
