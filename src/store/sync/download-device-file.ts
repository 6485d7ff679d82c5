import type { RecordVersion } from "@/domain/record";
import { listRecordVersions, type DeviceFile } from "@/exchange/device-file/device-file";
import {
  MAX_DEVICE_FILE_BYTE_COUNT,
  parseDeviceFile,
} from "@/exchange/device-file/device-file-codec";
import { matchesDeviceLabel } from "@/exchange/device-file/device-label";
import { joinPath } from "@/services/remote-path";

import { hashDeviceFile } from "./content-hash";
import type { KnownFile } from "./known-file";
import type { FileEntry, LinkedDirectory } from "./linked-directory";

export type ScannedFile = {
  readonly knownFile: KnownFile;
  /** Present if this scan downloaded the file and its status is "valid". */
  readonly content?: DeviceFile;
  /** The downloaded versions. Those of an "invalid" file are the ones that are valid on their own. */
  readonly versions?: RecordVersion[];
};

export async function downloadDeviceFile(
  { syncFolder, directoryPath }: LinkedDirectory,
  { name: fileName, version, byteCount }: FileEntry,
  previous: KnownFile | undefined,
): Promise<ScannedFile> {
  if (byteCount > MAX_DEVICE_FILE_BYTE_COUNT) {
    return { knownFile: { fileName, version, status: "tooLarge", ...getOwner(previous) } };
  }
  const bytes = await syncFolder.read(joinPath(directoryPath, fileName));
  const result = parseDeviceFile(bytes);
  if (!result.isValid) {
    // The same version can become readable: after an app update, or with a complete download.
    const isPermanent = result.errorCode !== "newerVersion" && bytes.length === byteCount;
    return {
      knownFile: {
        fileName,
        version: isPermanent ? version : undefined,
        status: result.errorCode,
        ...getOwner(previous, result.recovered?.deviceId),
      },
      versions: result.recovered?.versions,
    };
  }
  const knownFile = describeDeviceFile(result.file, fileName, version);
  if (knownFile.status !== "valid") {
    return { knownFile };
  }
  return {
    knownFile: { ...knownFile, ...getOwner(previous, result.file.deviceId) },
    content: result.file,
    versions: listRecordVersions(result.file),
  };
}

export function describeDeviceFile(
  file: DeviceFile,
  fileName: string,
  version: string | undefined,
): KnownFile {
  if (!matchesDeviceLabel(fileName, file.deviceLabel)) {
    return { fileName, version, status: "copy" };
  }
  if (file.renamedTo !== undefined) {
    return { fileName, version, status: "renamed" };
  }
  return {
    fileName,
    version,
    status: "valid",
    deviceId: file.deviceId,
    contentHash: hashDeviceFile(file),
  };
}

/** The permission to replace a restored file ends when the file changes its owner. */
function getOwner(
  previous: KnownFile | undefined,
  deviceId = previous?.deviceId,
): Pick<KnownFile, "deviceId" | "isRestored"> {
  return {
    deviceId,
    isRestored: deviceId === previous?.deviceId ? previous?.isRestored : undefined,
  };
}
