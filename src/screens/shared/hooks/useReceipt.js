import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectReceiptRow } from '../../../redux/selectors/receipts';
import { loadReceipt } from '../../../redux/thunks/records';
import { useThunkResult } from './useThunkResult';

// A receipt gets a new row whenever it changes, and so a new thunk.
const selectLoadThunk = createSelector([selectReceiptRow], (row) =>
  row ? loadReceipt(row.id) : null,
);

/**
 * Loads a whole receipt and keeps it current. An unknown id gives no value and no error.
 * @param {string} receiptId
 * @returns {ReturnType<typeof useThunkResult<import('@kantari/core').Receipt>>}
 */
export const useReceipt = (receiptId) =>
  useThunkResult(useSelector((state) => selectLoadThunk(state, receiptId)));
