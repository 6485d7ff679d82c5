import {
  isDeviceFileName,
  isValidDeviceLabel,
  matchesDeviceLabel,
} from "@/exchange/device-file/device-label";

test.each(["Phone-4F2A", "Mühle 2", "Grower’s phone", "x".repeat(30)])(
  "isValidDeviceLabel accepts %j",
  (deviceLabel) => {
    expect(isValidDeviceLabel(deviceLabel)).toBe(true);
  },
);

test.each([
  "",
  " Barn",
  "../Barn",
  "a\\b",
  "a:b",
  "Barn (2)",
  "Barn.",
  "a\nb",
  "🚜",
  "x".repeat(31),
])("isValidDeviceLabel rejects %j", (deviceLabel) => {
  expect(isValidDeviceLabel(deviceLabel)).toBe(false);
});

test.each([
  "records-.json",
  "records-Barn.json.1786336920000.bak",
  "._records-Barn.json",
  "espalier-backup-Barn-2026-08-10.json",
])("isDeviceFileName rejects %s", (fileName) => {
  expect(isDeviceFileName(fileName)).toBe(false);
});

test("matchesDeviceLabel ignores letter case and Unicode normalization", () => {
  expect(matchesDeviceLabel("records-MÜHLE.json".normalize("NFD"), "Mühle")).toBe(true);
});
