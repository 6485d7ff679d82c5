import { z } from "zod";

import { recordSchema, tombstoneSchema, type RecordVersion } from "@/domain/record";

import { DEVICE_FILE_SCHEMA_VERSION, deviceFileSchema, type DeviceFile } from "./device-file";

/** Callers compare this with the listed size, so that a larger file is never read. */
export const MAX_DEVICE_FILE_BYTE_COUNT = 50 * 1024 * 1024;

/** "malformed" is not JSON, such as a truncated file. "invalid" is JSON that violates the schema. */
export type DeviceFileErrorCode = "malformed" | "invalid" | "newerVersion" | "tooLarge";

export type DeviceFileResult =
  | { readonly isValid: true; readonly file: DeviceFile }
  | {
      readonly isValid: false;
      readonly errorCode: DeviceFileErrorCode;
      /** The parts of an "invalid" file that are valid on their own. */
      readonly recovered?: { readonly deviceId: string; readonly versions: RecordVersion[] };
    };

const newerFileSchema = z.object({ schemaVersion: z.number().gt(DEVICE_FILE_SCHEMA_VERSION) });

const recoverableVersionsSchema = z
  .record(z.string(), z.union([recordSchema, tombstoneSchema]).optional().catch(undefined))
  .catch({})
  .transform((versions) => Object.values(versions).filter((version) => version !== undefined));

const recoverableFileSchema = z
  .object({
    deviceId: deviceFileSchema.shape.deviceId,
    records: recoverableVersionsSchema,
    tombstones: recoverableVersionsSchema,
  })
  .transform(({ deviceId, records, tombstones }) => ({
    deviceId,
    versions: [...records, ...tombstones],
  }));

export function serializeDeviceFile(file: DeviceFile): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(file));
}

export function parseDeviceFile(bytes: Uint8Array): DeviceFileResult {
  let json: unknown;
  try {
    // The decoder removes a byte order mark.
    json = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    return { isValid: false, errorCode: "malformed" };
  }
  if (newerFileSchema.safeParse(json).success) {
    return { isValid: false, errorCode: "newerVersion" };
  }
  const file = deviceFileSchema.safeParse(json).data;
  return file === undefined
    ? {
        isValid: false,
        errorCode: "invalid",
        recovered: recoverableFileSchema.safeParse(json).data,
      }
    : { isValid: true, file };
}
