import { strToU8, unzipSync, zipSync } from "fflate";
import { CFB, read, write } from "xlsx";

import { buildWorkbook } from "@test/support/workbook-builder";

import { parseBytes, parseSheets } from "./parse-helpers";

const MEGABYTE = 1024 * 1024;

function convertWorkbook(bookType) {
  return new Uint8Array(write(read(buildWorkbook()), { type: "array", bookType }));
}

function buildEncryptedContainer() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "EncryptedPackage", [1, 2, 3]);
  return new Uint8Array(CFB.write(container, { type: "buffer" }));
}

function buildWorkbookWithoutSheetFile() {
  return zipSync(
    unzipSync(buildWorkbook(), { filter: ({ name }) => !name.endsWith("sheet1.xml") }),
  );
}

function buildWorkbookWithPadding(byteCount: number) {
  return zipSync(
    { ...unzipSync(buildWorkbook()), "padding.bin": new Uint8Array(byteCount) },
    { level: 1 },
  );
}

function createOperatorRows(rowCount: number) {
  return [["ID", "Name"], ...Array.from({ length: rowCount }, (_, index) => [index, "Operator"])];
}

test.each([
  ["an empty file", "empty", () => new Uint8Array()],
  ["a truncated file", "damaged", () => buildWorkbook().slice(0, 2000)],
  ["an archive that lacks a sheet", "damaged", buildWorkbookWithoutSheetFile],
  ["a password-protected file", "passwordProtected", buildEncryptedContainer],
  ["an .xls file", "legacyFormat", () => convertWorkbook("xls")],
  ["an .ods file", "notAWorkbook", () => convertWorkbook("ods")],
  ["a CSV file", "notAWorkbook", () => strToU8("ID,Name\nP01,Lower Meadow")],
  ["a file above 5 MB", "tooLarge", () => new Uint8Array(5 * MEGABYTE + 1)],
  ["a file above 50 MB uncompressed", "tooLarge", () => buildWorkbookWithPadding(50 * MEGABYTE)],
])("%s is rejected as %s", (_description, errorCode, buildFile) => {
  expect(parseBytes(buildFile())).toEqual({ status: "invalidFile", errorCode });
});

test("a sheet with 10,000 items is accepted", () => {
  expect(parseSheets({ Operators: createOperatorRows(10_000) }).status).toBe("valid");
});

test("a sheet with 10,001 items is rejected", () => {
  expect(parseSheets({ Operators: createOperatorRows(10_001) }).errorCode).toBe("tooManyRows");
});

test("an extra sheet above 20,000 rows is rejected", () => {
  expect(parseSheets({ Register: createOperatorRows(20_000) }).errorCode).toBe("tooManyRows");
});
