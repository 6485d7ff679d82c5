import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecordType } from "@/domain/record";

/** The field values of a new record's open form. They survive the termination of the process. */
export type RecordDraft = {
  readonly recordId: string;
  readonly type: RecordType;
  /** JSON, because the store freezes objects that the form library goes on to mutate. */
  readonly valuesJson: string;
};

const initialState: Record<string, RecordDraft> = {};

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftStored(state, action: PayloadAction<RecordDraft>) {
      state[action.payload.recordId] = action.payload;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { draftStored, draftRemoved } = draftsSlice.actions;
