import { isDeviceFileName, matchesDeviceLabel } from "@/exchange/device-file/device-label";
import { hasSyncErrorCode } from "@/services/sync-folder";

import { downloadDeviceFile, type ScannedFile } from "./download-device-file";
import { isOwnFile, type KnownFile } from "./known-file";
import { listFiles, type FileEntry } from "./linked-directory";
import { selectOtherDevices } from "./other-devices-slice";
import type { SyncContext } from "./sync-context";

export type DirectoryScan = {
  readonly entries: readonly FileEntry[];
  readonly deviceFiles: readonly ScannedFile[];
  /** The failed download of another device's file. It does not keep this device from sending. */
  readonly downloadError?: unknown;
};

/** Lists the directory and downloads the device files that differ from `knownFiles`. */
export async function scanDirectory(
  context: SyncContext,
  knownFiles: readonly KnownFile[],
): Promise<DirectoryScan> {
  const entries = await listFiles(context);
  const deviceFiles: ScannedFile[] = [];
  let downloadError: unknown;

  for (const entry of entries.filter(({ name }) => isDeviceFileName(name))) {
    const previous = knownFiles.find(({ fileName }) => fileName === entry.name);
    if (previous?.version === entry.version && isMerged(context, previous)) {
      deviceFiles.push({ knownFile: previous });
      continue;
    }
    try {
      deviceFiles.push(await downloadDeviceFile(context, entry, previous));
    } catch (error) {
      if (
        isOwnFile(previous, context.deviceId) ||
        matchesDeviceLabel(entry.name, context.deviceLabel)
      ) {
        throw error;
      }
      if (hasSyncErrorCode(error, "forbidden")) {
        // Retrying will not help, so the file is reported instead of blocking the season files.
        deviceFiles.push({
          knownFile: { fileName: entry.name, status: "forbidden", deviceId: previous?.deviceId },
        });
      } else {
        downloadError = error;
        deviceFiles.push({ knownFile: previous ?? { fileName: entry.name, status: "valid" } });
      }
    }
  }
  return { entries, deviceFiles, downloadError };
}

/** False if the file's cache is gone, or if the file was this device's under an earlier id. */
function isMerged({ deviceId, getState }: SyncContext, file: KnownFile): boolean {
  return (
    file.status !== "valid" ||
    isOwnFile(file, deviceId) ||
    selectOtherDevices(getState()).some((device) => device.deviceId === file.deviceId)
  );
}
