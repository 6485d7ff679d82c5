import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The exchange directory that this device is linked to. It holds no credentials. */
export type SyncLink = { readonly providerId: string; readonly directoryPath: string };

type SyncSliceState = { readonly link?: SyncLink };

const initialState: SyncSliceState = {};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    linkChanged(state, action: PayloadAction<SyncLink | undefined>) {
      state.link = action.payload;
    },
  },
  selectors: {
    selectSyncLink: (state): SyncLink | undefined => state.link,
  },
});

export const { linkChanged } = syncSlice.actions;
export const { selectSyncLink } = syncSlice.selectors;
