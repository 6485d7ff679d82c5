import { isValidDeviceLabel } from "@/exchange/device-file/device-label";

import { commitAction, runTransaction } from "../persistence/transaction";
import { entriesStored } from "../records/records-slice";
import { settingsChanged } from "../settings/settings-slice";
import type { AppThunk } from "../types";
import { createSentEntries } from "./local-entries";
import { mergeWithCache } from "./other-device-cache";
import { otherDeviceRemoved, type OtherDevice } from "./other-devices-slice";
import { errorResolved, knownFileStored, remoteSeasonsFound } from "./sync-slice";

/** Needs no connection. The next send writes the new file and empties the previous one. */
export function renameDevice(deviceLabel: string): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState) => {
    if (!isValidDeviceLabel(deviceLabel)) {
      throw new Error(`deviceLabel "${deviceLabel}" is not valid in a file name`);
    }
    if (deviceLabel !== getState().settings.deviceLabel) {
      dispatch(settingsChanged({ deviceLabel }));
      dispatch(errorResolved("labelConflict"));
    }
  });
}

/**
 * Continues as `device`: this device takes its label and adds its records to the local ones. The
 * next send replaces its file, after which that device, if still in use, gets a label conflict.
 */
export function restoreDevice(device: OtherDevice): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncMutex }) =>
    syncMutex.runExclusive(() => dispatch(storeRestoredDevice(device)));
}

/** The caller holds `syncMutex`. */
export function storeRestoredDevice(device: OtherDevice): AppThunk<Promise<void>> {
  const { deviceId, deviceLabel, fileName, writtenAt } = device;
  return async (dispatch) => {
    await dispatch(
      runTransaction((commit, getState) => {
        const { versions } = mergeWithCache(getState(), device);
        commit(entriesStored(createSentEntries(getState(), versions, writtenAt)));
        commit(settingsChanged({ deviceLabel }));
        commit(knownFileStored({ fileName, status: "valid", deviceId, isRestored: true }));
        commit(remoteSeasonsFound(versions.map((version) => version.season)));
        commit(errorResolved("labelConflict"));
      }),
    );
    // A second transaction, so that the cache is removed only after its records were stored.
    await dispatch(commitAction(otherDeviceRemoved(deviceId)));
  };
}
