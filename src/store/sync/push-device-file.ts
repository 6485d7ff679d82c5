import { DEFAULT_FARM_PROFILE } from "@/domain/farm-profile";
import { EMPTY_MASTER_DATA } from "@/domain/master-data";
import { createDeviceFile, type DeviceFile } from "@/exchange/device-file/device-file";
import {
  getDeviceFileName,
  matchesDeviceLabel,
  parseDeviceFileName,
} from "@/exchange/device-file/device-label";

import { selectUnsentEntries } from "../records/queue-selectors";
import { entriesStored } from "../records/records-slice";
import type { RootState } from "../root-reducer";
import { hashDeviceFile } from "./content-hash";
import { isOwnFile, type KnownFile } from "./known-file";
import { createLocalDeviceFile } from "./local-entries";
import type { SyncContext } from "./sync-context";
import { SendError } from "./sync-run";
import { seasonHashesInvalidated, selectKnownFiles, uploadStarted } from "./sync-slice";
import { uploadDeviceFile } from "./upload-device-file";

/** Makes this device's remote file equal to `state`. Returns its content hash. */
export async function pushDeviceFile(context: SyncContext, state: RootState): Promise<number> {
  const target = findTargetFile(context, selectKnownFiles(state));
  const file = createLocalDeviceFile(state, createHeader(context, context.deviceLabel));
  const contentHash = hashDeviceFile(file);
  if (target.contentHash === contentHash) {
    return contentHash;
  }
  // Stored first: if the process ends during the upload, a later deletion must still be queued.
  await context.tryCommit((dispatch, getState) => {
    const newEntries = selectUnsentEntries(getState()).filter((entry) => !entry.wasSendAttempted);
    dispatch(entriesStored(newEntries.map((entry) => ({ ...entry, wasSendAttempted: true }))));
    dispatch(uploadStarted({ previousHash: target.contentHash, contentHash }));
    // Other devices can export this upload, so its seasons need a rebuild even if a later edit
    // returns their hashes to the stored values.
    const seasons = new Set(selectUnsentEntries(state).map((entry) => entry.version.season));
    dispatch(seasonHashesInvalidated({ firstSeason: Math.min(...seasons) }));
  });
  await uploadDeviceFile(context, target, file);
  return contentHash;
}

/** Empties the files of this device's earlier labels. `pushDeviceFile` must have succeeded. */
export async function markRenamedFiles(context: SyncContext, state: RootState): Promise<void> {
  const { deviceId, deviceLabel } = context;
  const previousFiles = selectKnownFiles(state).filter(
    (file) => isOwnFile(file, deviceId) && !matchesDeviceLabel(file.fileName, deviceLabel),
  );
  for (const file of previousFiles) {
    assertReplaceable(file);
    const header = {
      ...createHeader(context, parseDeviceFileName(file.fileName)),
      renamedTo: deviceLabel,
      profile: DEFAULT_FARM_PROFILE,
      masterData: EMPTY_MASTER_DATA,
    };
    await uploadDeviceFile(context, file, createDeviceFile(header, []));
  }
}

/** Throws if the label's file must not be replaced. A "renamed" file has released its label. */
function findTargetFile(
  { deviceId, deviceLabel }: SyncContext,
  knownFiles: readonly KnownFile[],
): KnownFile {
  const labelFiles = knownFiles.filter(({ fileName }) => matchesDeviceLabel(fileName, deviceLabel));
  const occupiedFiles = labelFiles.filter((file) => file.status !== "renamed");
  for (const file of occupiedFiles) {
    assertReplaceable(file);
    if (!isOwnFile(file, deviceId)) {
      throw new SendError(
        "labelConflict",
        `${file.fileName} has deviceId ${file.deviceId}; expected ${deviceId}`,
      );
    }
  }
  const fileName = labelFiles[0]?.fileName ?? getDeviceFileName(deviceLabel);
  return occupiedFiles[0] ?? { fileName, status: "valid", deviceId };
}

function assertReplaceable({ fileName, status }: KnownFile): void {
  if (status === "newerVersion" || status === "tooLarge") {
    throw new SendError(status, `${fileName} has status "${status}" and cannot be merged`);
  }
}

function createHeader(
  { deviceId, services }: SyncContext,
  deviceLabel: string,
): Pick<DeviceFile, "deviceId" | "deviceLabel" | "writtenAt"> {
  return { deviceId, deviceLabel, writtenAt: services.getCurrentTime().toISOString() };
}
