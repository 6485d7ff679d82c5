import { z } from "zod";

import { farmProfileSchema } from "@/domain/farm-profile";
import { timestampSchema } from "@/domain/local-date";
import { masterDataSchema } from "@/domain/master-data";
import { isFarmRecord, recordSchema, tombstoneSchema, type RecordVersion } from "@/domain/record";
import { requiredTextSchema } from "@/domain/text";

export const DEVICE_FILE_SCHEMA_VERSION = 1;

/** The content of `records-<deviceLabel>.json`: a complete snapshot of one device. */
export const deviceFileSchema = z.object({
  schemaVersion: z.literal(DEVICE_FILE_SCHEMA_VERSION),
  deviceId: requiredTextSchema,
  deviceLabel: requiredTextSchema,
  writtenAt: timestampSchema,
  /** The device's new label. A file with this field has no records. */
  renamedTo: requiredTextSchema.optional(),
  profile: farmProfileSchema,
  masterData: masterDataSchema,
  records: z.record(z.string(), recordSchema).refine(isKeyedById, "each key must equal its id"),
  tombstones: z
    .record(z.string(), tombstoneSchema)
    .refine(isKeyedById, "each key must equal its id"),
});

export type DeviceFile = z.infer<typeof deviceFileSchema>;

export type DeviceFileHeader = Omit<DeviceFile, "schemaVersion" | "records" | "tombstones">;

export function createDeviceFile(
  header: DeviceFileHeader,
  versions: Iterable<RecordVersion>,
): DeviceFile {
  const records: DeviceFile["records"] = {};
  const tombstones: DeviceFile["tombstones"] = {};
  for (const version of versions) {
    if (isFarmRecord(version)) {
      records[version.id] = version;
    } else {
      tombstones[version.id] = version;
    }
  }
  return { schemaVersion: DEVICE_FILE_SCHEMA_VERSION, ...header, records, tombstones };
}

export function listRecordVersions(file: DeviceFile): RecordVersion[] {
  return [...Object.values(file.records), ...Object.values(file.tombstones)];
}

function isKeyedById(items: Record<string, { readonly id: string }>): boolean {
  return Object.entries(items).every(([key, item]) => key === item.id);
}
