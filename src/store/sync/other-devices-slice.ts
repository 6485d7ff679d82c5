import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import type { Timestamp } from "@/domain/local-date";
import type { RecordVersion } from "@/domain/record";

import { destinationChanged } from "./sync-slice";

/** The read-only cache of another device's file. Its master data and profile are merged instead. */
export type OtherDevice = {
  readonly deviceId: string;
  readonly deviceLabel: string;
  readonly writtenAt: Timestamp;
  readonly fileName: string;
  readonly fileVersion: string;
  readonly versions: RecordVersion[];
};

const initialState: OtherDevice[] = [];

export const otherDevicesSlice = createSlice({
  name: "otherDevices",
  initialState,
  reducers: {
    otherDeviceCached: (state, action: PayloadAction<OtherDevice>): OtherDevice[] => [
      ...state.filter((device) => device.deviceId !== action.payload.deviceId),
      // A shallow freeze stops Immer from traversing every record.
      freeze(action.payload),
    ],
    otherDeviceRemoved: (state, action: PayloadAction<string>): OtherDevice[] =>
      state.filter((device) => device.deviceId !== action.payload),
  },
  extraReducers: (builder) => builder.addCase(destinationChanged, () => initialState),
  selectors: { selectOtherDevices: (state): readonly OtherDevice[] => state },
});

export const { otherDeviceCached, otherDeviceRemoved } = otherDevicesSlice.actions;
export const { selectOtherDevices } = otherDevicesSlice.selectors;
