import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalRecord, RecordKind } from './localRecord';

export type RecordTable<Kind extends RecordKind> = Record<string, LocalRecord<Kind>>;

type RecordsState = { [Kind in RecordKind]: RecordTable<Kind> };

const initialState: RecordsState = {
  exercise: {},
  workout: {},
  session: {},
  body_entry: {},
  post: {},
};

function putRecord<Kind extends RecordKind>(state: RecordsState, record: LocalRecord<Kind>): void {
  const table: RecordTable<Kind> = state[record.kind];
  table[record.data.id] = record;
}

/** Mirrors the records in local storage, tombstones included. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsStored(state, { payload: records }: PayloadAction<readonly LocalRecord[]>) {
      records.forEach((record) => putRecord(state, record));
    },
    recordRemoved(state, { payload }: PayloadAction<{ kind: RecordKind; id: string }>) {
      delete state[payload.kind][payload.id];
    },
  },
});

export const { recordsStored, recordRemoved } = recordsSlice.actions;
