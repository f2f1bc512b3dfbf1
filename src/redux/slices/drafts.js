import { createSlice } from '@reduxjs/toolkit';

import { receiptIssued, receiptReopened } from '../actions';
import { createEntry, toDraftWeighing, toEntry } from '../draftModel';

// Changing one of these recomputes every bin with the draft's crate weight.
const CRATE_WEIGHT_SOURCES = ['productId', 'sizeId', 'crateWeightKg'];

// A reading or a repeated tap can arrive after its draft was issued or deleted.
const createDraftReducer =
  (reduceDraft) =>
  (state, { payload }) => {
    if (state[payload.draftId]) reduceDraft(state[payload.draftId], payload);
  };

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftCreated: (state, { payload: draft }) => {
      state[draft.id] = draft;
    },
    draftDeleted: (state, { payload: { draftId } }) => {
      delete state[draftId];
    },
    draftUpdated: createDraftReducer((draft, { changes }) => {
      if (CRATE_WEIGHT_SOURCES.some((name) => name in changes && changes[name] !== draft[name])) {
        [...draft.weighings, draft.entry, draft.undo?.weighing]
          .filter(Boolean)
          .forEach((weighing) => Object.assign(weighing, { crateWeightKg: null }));
      }
      Object.assign(draft, changes);
    }),
    entryOpened: createDraftReducer((draft, { weighingId }) => {
      // The photo that is still being compressed would be attached to this bin.
      if (draft.isCapturing) return;
      const weighing = draft.weighings.find(({ id }) => id === weighingId);
      draft.entry ??= weighing ? toEntry(weighing) : createEntry(draft, weighingId);
    }),
    entryUpdated: createDraftReducer((draft, { changes }) => {
      if (draft.entry) Object.assign(draft.entry, changes);
    }),
    photoAttached: createDraftReducer((draft, { newWeighingId, photoChecksum }) => {
      draft.entry ??= createEntry(draft, newWeighingId);
      Object.assign(draft.entry, { photoChecksum, readKg: null, readConfidence: null });
      draft.isCapturing = false;
    }),
    readingReceived: createDraftReducer((draft, { photoChecksum, readKg, confidence }) => {
      [draft.entry, ...draft.weighings]
        .filter((weighing) => weighing?.photoChecksum === photoChecksum)
        .forEach((weighing) => Object.assign(weighing, { readKg, readConfidence: confidence }));
    }),
    entryConfirmed: createDraftReducer((draft, { values, confirmedAt }) => {
      if (!draft.entry) return;
      const weighing = toDraftWeighing(draft.entry, values, confirmedAt);
      const index = draft.weighings.findIndex(({ id }) => id === weighing.id);
      if (index === -1) {
        draft.undo = null;
        draft.weighings.push(weighing);
      } else {
        draft.undo = { kind: 'edited', index, weighing: draft.weighings[index] };
        draft.weighings[index] = weighing;
      }
      draft.entry = null;
    }),
    weighingRemoved: createDraftReducer((draft, { weighingId }) => {
      const index = draft.weighings.findIndex(({ id }) => id === weighingId);
      if (index === -1) return;
      const [weighing] = draft.weighings.splice(index, 1);
      draft.undo = { kind: 'removed', index, weighing };
      if (draft.entry?.id === weighingId) draft.entry = null;
    }),
    changeUndone: createDraftReducer((draft) => {
      if (!draft.undo) return;
      const { kind, index, weighing } = draft.undo;
      draft.weighings.splice(index, kind === 'edited' ? 1 : 0, weighing);
      draft.undo = null;
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(receiptIssued, (state, { payload: { receipt } }) => {
        delete state[receipt.id];
      })
      .addCase(receiptReopened, (state, { payload: { draft } }) => {
        state[draft.id] = draft;
      }),
});

export const {
  changeUndone,
  draftCreated,
  draftDeleted,
  draftUpdated,
  entryConfirmed,
  entryOpened,
  entryUpdated,
  photoAttached,
  readingReceived,
  weighingRemoved,
} = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;
