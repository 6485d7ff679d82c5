import { weakMapMemoize } from "@reduxjs/toolkit";
import toCanonicalJson from "fast-json-stable-stringify";

import { sumBy } from "@/domain/collections";
import type { FarmProfile } from "@/domain/farm-profile";
import type { MasterData } from "@/domain/master-data";
import { isFarmRecord, type RecordVersion } from "@/domain/record";
import { hashText } from "@/domain/text-hash";
import { listRecordVersions, type DeviceFile } from "@/exchange/device-file/device-file";

// These hashes detect changes. A collection's hash is the sum of its items' hashes, so it does not
// depend on their order, which differs between devices.

/** The time distinguishes two devices' changes that received the same revision. */
export const hashVersion = weakMapMemoize((version: RecordVersion): number => {
  const changedAt = isFarmRecord(version) ? version.updatedAt : version.deletedAt;
  return hashText(`${version.revision} ${changedAt} ${version.id}`);
});

export const hashObject = weakMapMemoize((value: object): number =>
  hashText(toCanonicalJson(value)),
);

export function hashSharedData(
  profile: FarmProfile,
  { plots, products, operators }: MasterData,
): number {
  return sumBy([profile, ...plots, ...products, ...operators], hashObject);
}

/** Ignores `writtenAt`. */
export function hashDeviceFile(file: DeviceFile): number {
  return (
    hashText(`${file.deviceLabel} ${file.deviceId}`) +
    hashSharedData(file.profile, file.masterData) +
    sumBy(listRecordVersions(file), hashVersion)
  );
}
