import { strFromU8, unzipSync, type UnzipFileInfo } from "fflate";

import { sumBy } from "@/domain/collections";

export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
const MAX_UNCOMPRESSED_BYTE_COUNT = 50 * 1024 * 1024;

/** A sheet that far exceeds `MAX_ROW_COUNT` is refused unparsed, because parsing blocks the thread. */
const MAX_PARSED_ROW_COUNT = 2 * MAX_ROW_COUNT;

const CELL_VALUE_PATTERN = /<v>[^<]|<is>/;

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

/** Runs before SheetJS, which has no size limits and accepts any text as a workbook. */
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
  if (!hasSignature(bytes, ZIP_SIGNATURE)) {
    return "notAWorkbook";
  }
  try {
    return findArchiveError(bytes);
  } catch {
    return "damaged";
  }
}

function findArchiveError(bytes: Uint8Array): FileErrorCode | undefined {
  const entries = listArchiveEntries(bytes);
  if (!entries.some((entry) => entry.name === "xl/workbook.xml")) {
    return "notAWorkbook";
  }
  if (sumBy(entries, (entry) => entry.originalSize) > MAX_UNCOMPRESSED_BYTE_COUNT) {
    return "tooLarge";
  }
  const sheetFiles = unzipSync(bytes, { filter: ({ name }) => name.startsWith("xl/worksheets/") });
  const hasOversizeSheet = Object.values(sheetFiles).some(
    (sheetFile) => countRowsWithValues(sheetFile) > MAX_PARSED_ROW_COUNT,
  );
  return hasOversizeSheet ? "tooManyRows" : undefined;
}

/** Reads the archive's directory and decompresses nothing. */
function listArchiveEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function countRowsWithValues(sheetFile: Uint8Array): number {
  const rowMarkups = strFromU8(sheetFile, true).split("</row>");
  return rowMarkups.filter((markup) => CELL_VALUE_PATTERN.test(markup)).length;
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
