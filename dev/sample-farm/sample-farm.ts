import { createFarmBook, type FarmBook, type FarmBookContent } from "@/domain/farm-book";
import type { FarmProfile } from "@/domain/farm-profile";
import { addCalendarDays, type LocalDate } from "@/domain/local-date";
import type { MasterData } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import { compareNewestFirst } from "@/domain/record-index";
import { createDeviceFile, type DeviceFile } from "@/exchange/device-file/device-file";

import type { DeviceSeed } from "../seed-device";

export const OWN_DEVICE_LABEL = "Orchard";

/** The metadata of an item that came from `masterdata.xlsx`. */
export const IMPORTED_ITEM = { active: true, source: "file", revision: 1 } as const;

const PENDING_RECORD_COUNT = 3;

export type SampleFarm = {
  readonly profile: FarmProfile;
  readonly masterData: MasterData;
  /** The first file belongs to this device. */
  readonly deviceFiles: [DeviceFile, ...DeviceFile[]];
};

type SampleFarmContent = FarmBookContent & {
  readonly otherDeviceLabels: readonly string[];
  readonly today: LocalDate;
};

/** Distributes `records` by `deviceLabel` to device files that were written yesterday evening. */
export function assembleSampleFarm(content: SampleFarmContent): SampleFarm {
  const { profile, masterData, otherDeviceLabels, today } = content;
  const writtenAt = new Date(`${addCalendarDays(today, -1)}T19:05:00`).toISOString();
  const records = content.records.map((record, index) => ({
    ...assignIdentity(record, index),
    // A file that another device wrote yesterday holds no record of today.
    deviceLabel: record.date < today ? record.deviceLabel : OWN_DEVICE_LABEL,
  }));

  function buildDeviceFile(deviceLabel: string): DeviceFile {
    const deviceId = `sample-${deviceLabel.toLowerCase()}`;
    return createDeviceFile(
      { deviceId, deviceLabel, writtenAt, profile, masterData },
      records.filter((record) => record.deviceLabel === deviceLabel),
    );
  }

  return {
    profile,
    masterData,
    deviceFiles: [buildDeviceFile(OWN_DEVICE_LABEL), ...otherDeviceLabels.map(buildDeviceFile)],
  };
}

export function createSampleBook({ profile, masterData, deviceFiles }: SampleFarm): FarmBook {
  const records = deviceFiles.flatMap((file) => Object.values(file.records));
  return createFarmBook({ profile, masterData, records });
}

/** Returns the state of the farm's first device, with its newest records pending. */
export function createDeviceSeed({ profile, masterData, deviceFiles }: SampleFarm): DeviceSeed {
  const [ownFile, ...otherDeviceFiles] = deviceFiles;
  const oldestFirst = Object.values(ownFile.records).sort(compareNewestFirst).reverse();
  return {
    profile,
    masterData,
    settings: {
      deviceLabel: ownFile.deviceLabel,
      defaultOperatorId: masterData.operators[0]?.id,
      tankVolumeL: 800,
    },
    sentRecords: oldestFirst.slice(0, -PENDING_RECORD_COUNT),
    pendingRecords: oldestFirst.slice(-PENDING_RECORD_COUNT),
    otherDeviceFiles,
    isLinked: true,
  };
}

/** The record builders count across calls. This makes a farm equal on every call. */
function assignIdentity(record: FarmRecord, index: number): FarmRecord {
  const creationTime = new Date(Date.parse(`${record.date}T00:00:00Z`) + index);
  const timestamp = creationTime.toISOString();
  return {
    ...record,
    id: `00000000-0000-4000-a000-${String(index).padStart(12, "0")}`,
    revision: creationTime.getTime(),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
