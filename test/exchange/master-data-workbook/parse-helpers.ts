import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { parseMasterDataWorkbook } from "@/exchange/master-data-workbook/parse-master-data-workbook";
import { getLocalization } from "@/i18n/localization";
import { buildWorkbook } from "@test/support/workbook-builder";

const PLOT_CELLS = {
  ID: "P01",
  Name: "Lower Meadow",
  Crop: "Apple",
  Variety: "Gala",
  "Area (ha)": 1.2,
  "Planting year": 2015,
};
const PRODUCT_CELLS = {
  ID: "101",
  Name: "Captan 80 WG",
  Kind: "Pesticide",
  Unit: "kg",
  "Waiting days": 21,
};

export function parseBytes(bytes: Uint8Array) {
  return parseMasterDataWorkbook(bytes, getLocalization("en"), 2026);
}

export function parseSheets(sheets) {
  return parseBytes(buildWorkbook(sheets));
}

/** Returns the plot, or the first error. `cells` are by header; `undefined` removes a column. */
export function parsePlot(cells) {
  const { masterData, errors } = parseSheets({ Plots: createRows({ ...PLOT_CELLS, ...cells }) });
  return masterData?.plots[0] ?? errors[0];
}

export function parseProduct(cells) {
  const { masterData, errors } = parseSheets({
    Products: createRows({ ...PRODUCT_CELLS, ...cells }),
  });
  return masterData?.products[0] ?? errors[0];
}

/** Returns the default workbook with markup in its Plots sheet that SheetJS does not write. */
export function replacePlotMarkup(pattern: string | RegExp, replacement: string) {
  const files = unzipSync(buildWorkbook());
  const sheetPath = "xl/worksheets/sheet1.xml";
  const markup = strFromU8(files[sheetPath]);
  expect(markup).toMatch(pattern);
  return zipSync({ ...files, [sheetPath]: strToU8(markup.replace(pattern, replacement)) });
}

function createRows(cells) {
  const entries = Object.entries(cells).filter(([, value]) => value !== undefined);
  return [entries.map(([header]) => header), entries.map(([, value]) => value)];
}
