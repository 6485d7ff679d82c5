import { combineReducers, createAction, type UnknownAction } from "@reduxjs/toolkit";

import { masterDataSlice } from "./master-data/master-data-slice";
import { draftsSlice } from "./records/drafts-slice";
import { recordsSlice } from "./records/records-slice";
import { sessionSlice } from "./session-slice";
import { profileSlice } from "./settings/profile-slice";
import { settingsSlice } from "./settings/settings-slice";
import { otherDevicesSlice } from "./sync/other-devices-slice";
import { sendStatusSlice } from "./sync/send-status-slice";
import { syncSlice } from "./sync/sync-slice";

const persistedReducers = {
  records: recordsSlice.reducer,
  masterData: masterDataSlice.reducer,
  profile: profileSlice.reducer,
  otherDevices: otherDevicesSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
  drafts: draftsSlice.reducer,
};

const combinedReducer = combineReducers({
  ...persistedReducers,
  session: sessionSlice.reducer,
  sendStatus: sendStatusSlice.reducer,
});

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers);

export type RootState = ReturnType<typeof combinedReducer>;
export type PersistedState = Pick<RootState, keyof typeof persistedReducers>;

export const storedStateRestored = createAction<PersistedState>("storedStateRestored");

export function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  return state !== undefined && storedStateRestored.match(action)
    ? { ...state, ...action.payload }
    : combinedReducer(state, action);
}
