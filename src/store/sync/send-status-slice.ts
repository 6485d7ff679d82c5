import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecordShard } from "../records/record-shards";
import type { SyncRun } from "./sync-run";
import { errorResolved, linkChanged } from "./sync-slice";

export const SEND_STEPS = ["reading", "writing", "building"] as const;

export type SendStep = (typeof SEND_STEPS)[number];

/** The part of the sync state that a restart resets. */
type SendStatus = {
  /** Absent while no send is running. */
  readonly step?: SendStep;
  /** The latest run, if storage was too full to add it to the history. */
  readonly unstoredRun?: SyncRun;
  /** The records of a send whose season files wait until no form is open. */
  readonly deferredShards?: RecordShard[];
};

const initialState: SendStatus = {};

export const sendStatusSlice = createSlice({
  name: "sendStatus",
  initialState,
  reducers: {
    sendStatusChanged: (state, action: PayloadAction<SendStatus>): SendStatus => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(linkChanged, () => initialState)
      .addCase(errorResolved, (state, action) => {
        if (state.unstoredRun?.errorCode === action.payload) {
          delete state.unstoredRun;
        }
      }),
  selectors: {
    selectSendStep: (state): SendStep | undefined => state.step,
    selectDeferredShards: (state): RecordShard[] | undefined => state.deferredShards,
  },
});

export const { sendStatusChanged } = sendStatusSlice.actions;
export const { selectSendStep, selectDeferredShards } = sendStatusSlice.selectors;
