import { toLocalDate } from "@/domain/local-date";
import { applyLocalChange } from "@/domain/sync-state";
import { listRecordVersions, type DeviceFile } from "@/exchange/device-file/device-file";
import {
  MAX_DEVICE_FILE_BYTE_COUNT,
  parseDeviceFile,
  serializeDeviceFile,
  type DeviceFileResult,
} from "@/exchange/device-file/device-file-codec";
import { MIME_TYPES, type ExchangeFile } from "@/exchange/exchange-file";
import type { PickedFile } from "@/services/app-services";

import { masterDataMerged } from "../master-data/master-data-slice";
import { runTransaction } from "../persistence/transaction";
import { entriesStored, selectLocalEntry } from "../records/records-slice";
import { profileMerged } from "../settings/profile-slice";
import type { AppThunk } from "../types";
import { getDeviceId } from "./device-id";
import { createLocalDeviceFile, selectLocalVersions, listNewerVersions } from "./local-entries";

/** A backup is the device file, under a name that no scan takes for a device. */
export function createBackup(): AppThunk<Promise<ExchangeFile>> {
  return async (dispatch, _getState, services) => {
    const deviceId = await getDeviceId(services);
    const state = await dispatch(runTransaction((_commit, getState) => getState()));
    const { deviceLabel } = state.settings;
    const now = services.getCurrentTime();
    const file = createLocalDeviceFile(state, {
      deviceId,
      deviceLabel,
      writtenAt: now.toISOString(),
    });
    return {
      fileName: `espalier-backup-${deviceLabel}-${toLocalDate(now)}.json`,
      mimeType: MIME_TYPES.json,
      bytes: serializeDeviceFile(file),
    };
  };
}

export async function readBackup({ byteCount, readBytes }: PickedFile): Promise<DeviceFileResult> {
  return byteCount > MAX_DEVICE_FILE_BYTE_COUNT
    ? { isValid: false, errorCode: "tooLarge" }
    : parseDeviceFile(await readBytes());
}

/** Merges by revision, so an old backup undoes no later edit or deletion. */
export function restoreBackup(file: DeviceFile): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState) => {
    const state = getState();
    const entries = listNewerVersions(listRecordVersions(file), selectLocalVersions(state)).map(
      (version) => ({
        ...applyLocalChange(selectLocalEntry(state, version.id), version),
        // The device that made the backup may have sent the record.
        wasSendAttempted: true,
      }),
    );
    dispatch(entriesStored(entries));
    dispatch(masterDataMerged(file.masterData));
    dispatch(profileMerged(file.profile));
  });
}
