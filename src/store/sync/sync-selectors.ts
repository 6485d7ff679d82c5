import { createSelector } from "@reduxjs/toolkit";

import { matchesDeviceLabel } from "@/exchange/device-file/device-label";

import { selectLastImport } from "../master-data/master-data-slice";
import type { RootState } from "../root-reducer";
import { selectIsFormOpen } from "../session-slice";
import { selectOtherDevices, type OtherDevice } from "./other-devices-slice";
import { selectIsBuildPaused } from "./send-status-slice";
import type { SyncRun } from "./sync-run";

export function selectFailedRun(state: RootState): SyncRun | undefined {
  return state.sendStatus.unstoredRun ?? state.sync.failedRun;
}

/** Building season files blocks the JavaScript thread, so it waits while input is likely. */
export function selectIsBuildAllowed(state: RootState): boolean {
  return !selectIsFormOpen(state) && !selectIsBuildPaused(state);
}

/** Returns the other device whose file has this device's label. */
export function selectConflictingDevice(state: RootState): OtherDevice | undefined {
  return selectOtherDevices(state).find(({ fileName }) =>
    matchesDeviceLabel(fileName, state.settings.deviceLabel),
  );
}

/** True if the latest scan listed another version of masterdata.xlsx than the one last imported. */
export function selectHasMasterDataFileChanged(state: RootState): boolean {
  const importedVersion = selectLastImport(state)?.fileVersion;
  return (
    importedVersion !== undefined && importedVersion === state.sync.directory.outdatedImportVersion
  );
}

export const selectOtherDevicesByLabel = createSelector(
  [selectOtherDevices],
  (devices): OtherDevice[] =>
    [...devices].sort((first, second) => first.deviceLabel.localeCompare(second.deviceLabel)),
);
