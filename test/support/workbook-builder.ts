import { utils, write } from "xlsx/dist/xlsx.mini.min";

export const PLOT_HEADERS = ["ID", "Name", "Crop", "Variety", "Area (ha)", "Planting year"];
export const PRODUCT_HEADERS = ["ID", "Name", "Kind", "Unit", "Waiting days"];

/** These rows equal `MASTER_DATA` in the columns that a workbook must have. */
export const LOWER_MEADOW_ROW = ["P01", "Lower Meadow", "Apple", "Gala", 1.2, 2015];
export const MILL_FIELD_ROW = ["P02", "Mill Field", "Apple", "Golden Delicious", 0.8, 2009];
export const CHURCH_SLOPE_ROW = ["P03", "Church Slope", "Wine", "Lagrein", 0.65, 1998];

const DEFAULT_SHEETS = {
  Plots: [PLOT_HEADERS, LOWER_MEADOW_ROW, MILL_FIELD_ROW, CHURCH_SLOPE_ROW],
  Products: [
    PRODUCT_HEADERS,
    ["101", "Captan 80 WG", "Pesticide", "kg", 21],
    ["102", "Sulphur 80 WG", "Pesticide", "kg", 14],
    ["103", "Granulosis Virus", "Pesticide", "l", 0],
    ["104", "Calcium Foliar", "Foliar fertilizer", "l"],
    ["105", "Calcium Nitrate", "Fertilizer", "kg"],
  ],
  Operators: [
    ["ID", "Name"],
    ["O1", "Operator One"],
  ],
};

/** Each entry of `sheets` is rows or a SheetJS worksheet. `undefined` removes a default sheet. */
export function buildWorkbook(sheets = {}) {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries({ ...DEFAULT_SHEETS, ...sheets })) {
    if (sheet !== undefined) {
      utils.book_append_sheet(
        workbook,
        Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
        name,
      );
    }
  }
  return new Uint8Array(write(workbook, { type: "array", bookSST: true, compression: true }));
}

export function createFormattedCell(value: number, format: string) {
  return { t: "n", v: value, z: format };
}
