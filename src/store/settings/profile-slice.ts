import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_FARM_PROFILE, type FarmProfile } from "@/domain/farm-profile";
import { isNewerRevision } from "@/domain/revision";

export const profileSlice = createSlice({
  name: "profile",
  initialState: DEFAULT_FARM_PROFILE,
  reducers: {
    profileMerged: (state, action: PayloadAction<FarmProfile>): FarmProfile =>
      isNewerRevision(action.payload, state) ? action.payload : state,
  },
  selectors: { selectProfile: (state): FarmProfile => state },
});

export const { profileMerged } = profileSlice.actions;
export const { selectProfile } = profileSlice.selectors;
