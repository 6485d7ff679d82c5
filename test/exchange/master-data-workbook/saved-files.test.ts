import { readFileSync } from "node:fs";
import path from "node:path";

import { parseBytes } from "./parse-helpers";

// LibreOffice saved these workbooks.
function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, "fixtures", fileName));
}

/** In the file, null stands for an absent value. */
const EXPECTED_MASTER_DATA = JSON.parse(
  readFixture("expected.json").toString(),
  (_key, value) => value ?? undefined,
);

test.each([
  "masterdata.xlsx",
  "title-and-empty-rows.xlsx",
  "decimal-comma-text.xlsx",
  "number-formats.xlsx",
  "letter-case.xlsx",
  "german.xlsx",
  "italian.xlsx",
])("%s imports as the expected master data", (fileName) => {
  const { masterData } = parseBytes(readFixture(fileName));

  // Only some of the files name species.
  const plots = masterData.plots.map((plot) => ({ ...plot, eppoCode: undefined }));
  expect({ ...masterData, plots }).toEqual(EXPECTED_MASTER_DATA);
});

test.each([
  ["error-text-in-area.xlsx", "Plots", 3, "E", "large"],
  ["error-formula.xlsx", "Products", 3, "F", "#DIV/0!"],
  ["error-duplicate-id.xlsx", "Plots", 5, "A", "P01"],
])("%s is rejected at %s, row %d, column %s", (fileName, sheetName, rowNumber, letter, value) => {
  expect(parseBytes(readFixture(fileName)).errors).toMatchObject([
    { sheetName, rowNumber, column: { letter }, value },
  ]);
});
