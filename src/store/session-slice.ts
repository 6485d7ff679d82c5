import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getSeason, toLocalDate, type LocalDate } from "@/domain/local-date";

import type { AppThunk } from "./types";

/** State that a restart resets. */
type SessionState = {
  readonly today: LocalDate;
  /** If absent, the season follows `today`. */
  readonly selectedSeason?: number;
  readonly openFormCount: number;
};

// `openAppStore` sets `today` before it returns the store.
const initialState: SessionState = { today: "1970-01-01", openFormCount: 0 };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    todayChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
    seasonSelected(state, action: PayloadAction<number>) {
      state.selectedSeason = action.payload;
    },
    formOpened(state) {
      state.openFormCount += 1;
    },
    formClosed(state) {
      state.openFormCount -= 1;
    },
  },
  selectors: {
    selectToday: (state): LocalDate => state.today,
    selectSeason: (state): number => state.selectedSeason ?? getSeason(state.today),
    selectIsFormOpen: (state): boolean => state.openFormCount > 0,
  },
});

export const { seasonSelected, formOpened, formClosed } = sessionSlice.actions;
export const { selectToday, selectSeason, selectIsFormOpen } = sessionSlice.selectors;

export function refreshToday(): AppThunk<void> {
  return (dispatch, _getState, { getCurrentTime }) => {
    dispatch(sessionSlice.actions.todayChanged(toLocalDate(getCurrentTime())));
  };
}
