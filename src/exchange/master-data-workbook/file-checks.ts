import { strFromU8, unzipSync, type UnzipFileInfo } from "fflate";

import { sumBy } from "@/domain/collections";

export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
const MAX_UNCOMPRESSED_BYTE_COUNT = 50 * 1024 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b];

/** The container of .xls files, and of .xlsx files that need a password to open. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** A compound file stores the names of its streams in UTF-16LE. */
const ENCRYPTED_STREAM_NAME = "EncryptedPackage".split("").join("\0");

export type FileErrorCode =
  | "empty"
  | "tooLarge"
  | "tooManyRows"
  | "passwordProtected"
  | "legacyFormat"
  | "notAWorkbook"
  | "damaged";

/** Inspects the container without decompressing it. SheetJS itself accepts any text as a workbook. */
export function findFileError(bytes: Uint8Array): FileErrorCode | undefined {
  if (bytes.length === 0) {
    return "empty";
  }
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return "tooLarge";
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    const isEncrypted = strFromU8(bytes, true).includes(ENCRYPTED_STREAM_NAME);
    return isEncrypted ? "passwordProtected" : "legacyFormat";
  }
  return hasSignature(bytes, ZIP_SIGNATURE) ? findArchiveError(bytes) : "notAWorkbook";
}

function findArchiveError(bytes: Uint8Array): FileErrorCode | undefined {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter: (entry) => {
        entries.push(entry);
        return false;
      },
    });
  } catch {
    return "damaged";
  }
  if (!entries.some((entry) => entry.name === "xl/workbook.xml")) {
    return "notAWorkbook";
  }
  const uncompressedByteCount = sumBy(entries, (entry) => entry.originalSize);
  return uncompressedByteCount > MAX_UNCOMPRESSED_BYTE_COUNT ? "tooLarge" : undefined;
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
