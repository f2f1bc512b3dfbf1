import { createSlice, original } from '@reduxjs/toolkit';

import {
  correctionsRequeued,
  receiptChanged,
  receiptIssued,
  receiptReopened,
  recordsReceived,
} from '../actions';

// An item that already has a sequence replaces the stored one and keeps its position.
const storeItems = (state, items) => {
  const lastSequence = Object.values(original(state)).reduce(
    (maximum, { sequence }) => Math.max(maximum, sequence),
    0,
  );
  items.forEach((item, index) => {
    state[item.id] = { sequence: lastSequence + index + 1, ...item };
  });
};

const removeItems = (state, itemIds) => {
  for (const itemId of itemIds) delete state[itemId];
};

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    itemsQueued: (state, { payload: items }) => storeItems(state, items),
    itemFailed: (state, { payload: { itemId, ...failure } }) => {
      if (state[itemId]) Object.assign(state[itemId], failure);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(receiptIssued, (state, { payload }) => storeItems(state, payload.items))
      .addCase(receiptChanged, (state, { payload }) => storeItems(state, [payload.item]))
      .addCase(correctionsRequeued, (state, { payload }) => storeItems(state, payload.items))
      .addCase(recordsReceived, (state, { payload }) =>
        removeItems(state, payload.acknowledgedItemIds),
      )
      .addCase(receiptReopened, (state, { payload: { receiptId } }) => {
        const itemIds = Object.keys(state).filter((itemId) => state[itemId].recordId === receiptId);
        removeItems(state, itemIds);
      }),
});

export const { itemFailed, itemsQueued } = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;
