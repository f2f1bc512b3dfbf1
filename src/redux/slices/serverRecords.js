import { recordsReceived } from '../actions';
import { mergeRows, toReceiptRow } from '../receiptRows';

// These slices mirror the server. They bypass Immer, which would traverse and freeze a whole season.
const createMirrorReducer = (initialState, mergeRecords) => (state, action) => {
  const currentState = state ?? initialState;
  return recordsReceived.match(action) ? mergeRecords(currentState, action.payload) : currentState;
};

// An admin's save can overtake a sync page that was read before it.
const isUpToDate = (record, storedRecord) => record.version >= (storedRecord?.version ?? 0);

const mergeById = (recordsById, records) => {
  if (records.length === 0) return recordsById;
  const mergedRecords = { ...recordsById };
  for (const record of records) {
    if (isUpToDate(record, recordsById[record.id])) mergedRecords[record.id] = record;
  }
  return mergedRecords;
};

export const companyReducer = createMirrorReducer(null, (state, { company }) =>
  company && isUpToDate(company, state) ? company : state,
);

export const productsReducer = createMirrorReducer({}, (state, { products }) =>
  mergeById(state, products),
);

export const producersReducer = createMirrorReducer({}, (state, { producers }) =>
  mergeById(state, producers),
);

export const historyReducer = createMirrorReducer({}, (state, { receipts }) =>
  mergeRows(state, receipts.map(toReceiptRow)),
);
