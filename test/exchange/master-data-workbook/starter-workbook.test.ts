import { read } from "xlsx/dist/xlsx.mini.min";

import { LANGUAGES } from "@/domain/language";
import { EMPTY_MASTER_DATA } from "@/domain/master-data";
import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import {
  DETAILED_MASTER_DATA,
  DETAILED_WORKBOOK_CONTENT,
} from "@test/support/detailed-master-data";
import { LOWER_MEADOW, MILL_FIELD } from "@test/support/fixtures";

import { parseBytes } from "./parse-helpers";

test.each(LANGUAGES)("the starter in %s imports to the same items", async (language) => {
  const { bytes } = await buildMasterDataWorkbook(DETAILED_MASTER_DATA, language);

  expect(parseBytes(bytes).masterData).toEqual(DETAILED_WORKBOOK_CONTENT);
});

test("the starter of an empty farm is a valid workbook", async () => {
  const { bytes } = await buildMasterDataWorkbook(EMPTY_MASTER_DATA, "en");

  expect(parseBytes(bytes).masterData).toEqual(EMPTY_MASTER_DATA);
});

test("the starter omits inactive items", async () => {
  const plots = [{ ...LOWER_MEADOW, active: false }, MILL_FIELD];
  const { bytes } = await buildMasterDataWorkbook({ ...EMPTY_MASTER_DATA, plots }, "en");

  expect(parseBytes(bytes).masterData.plots).toMatchObject([{ id: MILL_FIELD.id }]);
});

test("the id cells of unused rows have the text format", async () => {
  const { bytes } = await buildMasterDataWorkbook(EMPTY_MASTER_DATA, "en");

  expect(read(bytes, { cellNF: true, sheetStubs: true }).Sheets.Plots.A200.z).toBe("@");
});
