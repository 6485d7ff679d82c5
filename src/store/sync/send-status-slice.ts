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
  /** True shortly after the app entered the foreground or a form closed. */
  readonly isBuildPaused?: boolean;
  /** The records of a send whose season files wait for `selectIsBuildAllowed`. */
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
    buildPaused(state) {
      state.isBuildPaused = true;
    },
    buildResumed(state) {
      delete state.isBuildPaused;
    },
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
    selectIsBuildPaused: (state): boolean => state.isBuildPaused ?? false,
    selectDeferredShards: (state): RecordShard[] | undefined => state.deferredShards,
  },
});

export const { sendStatusChanged, buildPaused, buildResumed } = sendStatusSlice.actions;
export const { selectSendStep, selectIsBuildPaused, selectDeferredShards } =
  sendStatusSlice.selectors;
