import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecordType } from "@/domain/record";

/** The field values of a new record's open form. They survive the termination of the process. */
export type RecordDraft = {
  readonly recordId: string;
  readonly values: Readonly<Record<string, unknown>>;
};

const initialState: Partial<Record<RecordType, RecordDraft>> = {};

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftStored(state, action: PayloadAction<{ type: RecordType; draft: RecordDraft }>) {
      state[action.payload.type] = action.payload.draft;
    },
    draftRemoved(state, action: PayloadAction<RecordType>) {
      delete state[action.payload];
    },
  },
});

export const { draftStored, draftRemoved } = draftsSlice.actions;
