import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Language } from "@/domain/language";
import type { ExchangeFormat } from "@/exchange/exchange-file";

/** The settings of this device. `FarmProfile` holds those that all devices share. */
export type DeviceSettings = {
  readonly deviceLabel: string;
  readonly format: ExchangeFormat;
  readonly isAutoSendEnabled: boolean;
  readonly isOnboardingComplete: boolean;
  /** If absent, the app follows the system language. */
  readonly language?: Language;
  readonly defaultOperatorId?: string;
  readonly tankVolumeL?: number;
};

// `openAppStore` replaces the empty `deviceLabel` with a unique one.
const initialState: DeviceSettings = {
  deviceLabel: "",
  format: "spreadsheet",
  isAutoSendEnabled: true,
  isOnboardingComplete: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<DeviceSettings>>): DeviceSettings => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: (state): DeviceSettings => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
