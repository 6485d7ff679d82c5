import { readFileSync } from "node:fs";

import { parseDeviceFile, serializeDeviceFile } from "@/exchange/device-file/device-file-codec";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";

import {
  formatDeviceFileJsonSchema,
  JSON_SCHEMA_PATH,
} from "../../../scripts/device-file-json-schema";

const SPRAY = createSpray({ target: "Blattläuse" });
const FILE = createOtherDeviceFile([SPRAY]);

function encodeFile(overrides: object) {
  return Buffer.from(JSON.stringify({ ...FILE, ...overrides }));
}

// Growers' folders hold files of this version, so the fixture must never change.
test("a released version 1 file opens with every field", () => {
  const bytes = readFileSync("test/fixtures/device-file-v1.json");

  expect(parseDeviceFile(bytes)).toEqual({ isValid: true, file: JSON.parse(bytes.toString()) });
});

test("the JSON Schema equals the output of npm run build:device-file-schema", () => {
  expect(JSON.parse(readFileSync(JSON_SCHEMA_PATH, "utf8"))).toEqual(
    JSON.parse(formatDeviceFileJsonSchema()),
  );
});

test("parseDeviceFile reads what serializeDeviceFile wrote", () => {
  expect(parseDeviceFile(serializeDeviceFile(FILE))).toEqual({ isValid: true, file: FILE });
});

test("parseDeviceFile accepts a byte order mark", () => {
  expect(parseDeviceFile(Buffer.from(`\uFEFF${JSON.stringify(FILE)}`))).toEqual({
    isValid: true,
    file: FILE,
  });
});

test.each([
  ["an empty file", "malformed", new Uint8Array()],
  ["a truncated file", "malformed", serializeDeviceFile(FILE).slice(0, -1)],
  ["an HTML page", "malformed", Buffer.from("<html>Wi-Fi login</html>")],
  ["a file saved as Latin-1", "malformed", Buffer.from(JSON.stringify(FILE), "latin1")],
  ["other JSON", "invalid", Buffer.from("null")],
  ["a key that differs from its id", "invalid", encodeFile({ records: { other: SPRAY } })],
  [
    "a record without plots",
    "invalid",
    encodeFile({ records: { [SPRAY.id]: { ...SPRAY, plotIds: [] } } }),
  ],
  ["a newer schemaVersion", "newerVersion", encodeFile({ schemaVersion: 2, records: [] })],
])("parseDeviceFile rejects %s as %s", (_name, errorCode, bytes) => {
  expect(parseDeviceFile(bytes)).toMatchObject({ isValid: false, errorCode });
});
