import type { DeviceFile } from "@/exchange/device-file/device-file";
import {
  MAX_DEVICE_FILE_BYTE_COUNT,
  serializeDeviceFile,
} from "@/exchange/device-file/device-file-codec";
import { joinPath } from "@/services/remote-path";

import { describeDeviceFile } from "./download-device-file";
import type { KnownFile } from "./known-file";
import { listFiles } from "./linked-directory";
import type { SyncContext } from "./sync-context";
import { SendError } from "./sync-run";
import { knownFileStored } from "./sync-slice";

/** Replaces `target` with `file`, and records its version so that no scan downloads it again. */
export async function uploadDeviceFile(
  context: SyncContext,
  target: KnownFile,
  file: DeviceFile,
): Promise<void> {
  const { syncFolder, services, tryCommit } = context;
  const filePath = joinPath(context.directoryPath, target.fileName);
  const bytes = serializeDeviceFile(file);
  if (bytes.length > MAX_DEVICE_FILE_BYTE_COUNT) {
    throw new SendError("tooLarge", `${filePath} would have ${bytes.length} bytes`);
  }
  if (target.status === "invalid") {
    // The invalid parts were not merged, so they are kept for a repair by hand.
    const copyPath = `${filePath}.${services.getCurrentTime().getTime()}.bak`;
    await syncFolder.write(copyPath, await syncFolder.read(filePath));
  }

  // Stored first, so that a truncated result is recognized as this device's own file.
  await tryCommit((dispatch) => dispatch(knownFileStored({ ...target, version: undefined })));
  await syncFolder.write(filePath, bytes);

  // After a storage failure the file can hold records that the stored state lacks. Without a
  // recorded version, the next scan merges them again.
  const version = context.hasStorageFailed()
    ? undefined
    : await findUploadedVersion(context, target.fileName, bytes.length);
  const knownFile = describeDeviceFile(file, target.fileName, version);
  await tryCommit((dispatch) => dispatch(knownFileStored(knownFile)));
}

/** Returns undefined if the listing fails, or if the size shows that the file has changed again. */
async function findUploadedVersion(
  context: SyncContext,
  fileName: string,
  byteCount: number,
): Promise<string | undefined> {
  try {
    const entries = await listFiles(context);
    return entries.find((entry) => entry.name === fileName && entry.byteCount === byteCount)
      ?.version;
  } catch (error) {
    context.services.logger.logError(`Listing the version of ${fileName} failed`, error);
    return undefined;
  }
}
