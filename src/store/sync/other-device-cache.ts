import { mergeByRevision } from "@/domain/revision";
import { matchesDeviceLabel } from "@/exchange/device-file/device-label";

import type { RootState } from "../root-reducer";
import type { ScannedFile } from "./download-device-file";
import { isOwnFile, type FileProblem, type KnownFile } from "./known-file";
import { selectLocalVersions, listNewerVersions } from "./local-entries";
import { selectOtherDevices, type OtherDevice } from "./other-devices-slice";
import type { SyncContext } from "./sync-context";

/** Returns undefined unless the scan downloaded a valid file. */
export function createOtherDevice({
  knownFile,
  content,
  versions = [],
}: ScannedFile): OtherDevice | undefined {
  if (content === undefined || knownFile.version === undefined) {
    return undefined;
  }
  const { deviceId, deviceLabel, writtenAt } = content;
  const { fileName, version: fileVersion } = knownFile;
  return { deviceId, deviceLabel, writtenAt, fileName, fileVersion, versions };
}

/** A cache only advances, so a file that reverted to older content rolls nothing back. */
export function mergeWithCache(state: RootState, device: OtherDevice): OtherDevice {
  const cached = selectOtherDevices(state).find(({ deviceId }) => deviceId === device.deviceId);
  if (cached === undefined) {
    return device;
  }
  const newerVersions = listNewerVersions(device.versions, cached.versions);
  if (newerVersions.length === 0 && device.writtenAt < cached.writtenAt) {
    return cached;
  }
  return { ...device, versions: [...mergeByRevision([cached.versions, newerVersions]).values()] };
}

/** Returns the cached devices without a file whose records all live on, typically after a restore. */
export function listReplacedDevices(
  state: RootState,
  knownFiles: readonly KnownFile[],
): OtherDevice[] {
  const devices = selectOtherDevices(state);

  function isContainedInOtherFiles({ versions }: OtherDevice): boolean {
    const remoteVersions = devices
      .filter((device) => hasFile(device, knownFiles))
      .flatMap((device) => device.versions);
    return (
      listNewerVersions(versions, [...selectLocalVersions(state), ...remoteVersions]).length === 0
    );
  }

  return devices.filter(
    (device) => !hasFile(device, knownFiles) && isContainedInOtherFiles(device),
  );
}

export function listFileProblems(
  state: RootState,
  knownFiles: readonly KnownFile[],
  { deviceId, deviceLabel }: Pick<SyncContext, "deviceId" | "deviceLabel">,
): FileProblem[] {
  const errorCodes = new Map<string, FileProblem["errorCode"]>();
  const replacedDevices = listReplacedDevices(state, knownFiles);
  for (const device of selectOtherDevices(state)) {
    if (!hasFile(device, knownFiles) && !replacedDevices.includes(device)) {
      errorCodes.set(device.fileName, "missing");
    }
  }
  // A send repairs this device's files or fails with their error.
  const otherFiles = knownFiles.filter(
    (file) => !isOwnFile(file, deviceId) && !matchesDeviceLabel(file.fileName, deviceLabel),
  );
  for (const { fileName, status } of otherFiles) {
    if (status !== "valid" && status !== "renamed" && status !== "copy") {
      errorCodes.set(fileName, status);
    }
  }
  return [...errorCodes].map(([fileName, errorCode]) => ({ fileName, errorCode }));
}

function hasFile(device: OtherDevice, knownFiles: readonly KnownFile[]): boolean {
  return knownFiles.some((file) => file.deviceId === device.deviceId);
}
