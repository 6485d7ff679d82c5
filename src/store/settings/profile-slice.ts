import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_FARM_PROFILE, type FarmProfile } from "@/domain/farm-profile";
import { mergeFields } from "@/domain/field-revisions";

export const profileSlice = createSlice({
  name: "profile",
  initialState: DEFAULT_FARM_PROFILE,
  reducers: {
    profileMerged: (state, action: PayloadAction<FarmProfile>): FarmProfile =>
      mergeFields(current(state), action.payload),
  },
  selectors: { selectProfile: (state): FarmProfile => state },
});

export const { profileMerged } = profileSlice.actions;
export const { selectProfile } = profileSlice.selectors;
