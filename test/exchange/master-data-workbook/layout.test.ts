import { utils } from "xlsx/dist/xlsx.mini.min";

import {
  LOWER_MEADOW_ROW,
  MILL_FIELD_ROW,
  PLOT_HEADERS,
  PRODUCT_HEADERS,
} from "@test/support/workbook-builder";

import {
  parseBytes,
  parsePlot,
  parseProduct,
  parseSheets,
  replacePlotMarkup,
} from "./parse-helpers";

const PLOT_ROWS = [PLOT_HEADERS, LOWER_MEADOW_ROW, MILL_FIELD_ROW];
const EXPECTED_PLOTS = [
  { id: "P01", eppoCode: "MABSD", areaHa: 1.2 },
  { id: "P02", eppoCode: "MABSD", areaHa: 0.8 },
];

describe("rows", () => {
  test.each([
    ["title rows that name a column", [["Name", "Linden Farm"], [], ...PLOT_ROWS]],
    ["reversed columns", PLOT_ROWS.map((row) => [...row].reverse())],
    ["a repeated header", [PLOT_HEADERS, LOWER_MEADOW_ROW, PLOT_HEADERS, MILL_FIELD_ROW]],
    ["a subheading", [PLOT_HEADERS, ["Apples"], LOWER_MEADOW_ROW, MILL_FIELD_ROW]],
    ["a footnote", [...PLOT_ROWS, [], ["Last checked in March 2026"]]],
    ["a labelled total", [...PLOT_ROWS, ["", "Gesamtfläche:", "", "", "2,0 ha"]]],
    ["an unlabelled total", [...PLOT_ROWS, ["", "", "", "", { t: "n", f: "SUM(E2:E3)", v: 2 }]]],
    ["a hidden row", { ...utils.aoa_to_sheet(PLOT_ROWS), "!rows": [{}, { hidden: true }] }],
  ])("a sheet with %s gives the same plots", (_description, sheet) => {
    expect(parseSheets({ Plots: sheet }).masterData.plots).toMatchObject(EXPECTED_PLOTS);
  });

  test("a cell merged over two rows applies to both", () => {
    const sheet = utils.aoa_to_sheet(PLOT_ROWS);
    delete sheet.C3;
    sheet["!merges"] = [utils.decode_range("C2:C3")];

    expect(parseSheets({ Plots: sheet }).masterData.plots).toMatchObject(EXPECTED_PLOTS);
  });

  test("a row of units below the header sets the unit of its columns", () => {
    const { masterData } = parseSheets({
      Plots: [
        PLOT_HEADERS.with(4, "Area"),
        ["", "", "", "", "(m²)"],
        LOWER_MEADOW_ROW.with(4, 12_000),
      ],
    });
    expect(masterData.plots).toMatchObject([{ areaHa: 1.2 }]);
  });

  test("a product whose id and name start with Total is an item", () => {
    expect(parseProduct({ ID: "Total", Name: "Total Care" }).name).toBe("Total Care");
  });

  test.each([[["O2", ""]], [["", "Operator Two"]]])("the incomplete row %j is an error", (row) => {
    const { errors } = parseSheets({ Operators: [["ID", "Name"], row] });
    expect(errors).toMatchObject([{ rowNumber: 2, message: "Fill in this cell." }]);
  });

  test("a formatted empty cell in the last row of a sheet does not count as content", () => {
    const bytes = replacePlotMarkup(
      "</sheetData>",
      '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>',
    );
    expect(parseBytes(bytes).masterData.plots).toHaveLength(3);
  });
});

describe("columns", () => {
  test("a synonym beside the standard header is ignored", () => {
    expect(parsePlot({ "No.": 7 }).id).toBe("P01");
  });

  test("the Italian row number column is not read as nitrogen", () => {
    expect(parseProduct({ "N.": 7, Azoto: 15 }).nPercent).toBe(15);
  });

  test("a remark in the header of a text column is ignored", () => {
    expect(parsePlot({ Crop: undefined, "Crop (fruit or wine)": "wine" }).crop).toBe("wine");
  });

  test("two columns with the same header are an error", () => {
    expect(parseProduct({ "waiting days": 7 })).toMatchObject({
      rowNumber: 1,
      column: { letter: "F" },
      message: expect.stringContaining("Column E is for the same data"),
    });
  });
});

describe("sheets", () => {
  test("a missing sheet is reported with the names of the existing ones", () => {
    expect(parseSheets({ Operators: undefined }).errors).toEqual([
      { sheetName: "Operators", message: expect.stringContaining("Plots, Products") },
    ]);
  });

  test("two sheets for the same collection are an error", () => {
    expect(parseSheets({ Anlagen: PLOT_ROWS }).errors).toMatchObject([{ sheetName: "Anlagen" }]);
  });

  test("all errors of all sheets are listed in reading order", () => {
    const { errors } = parseSheets({
      Plots: [PLOT_HEADERS, ["P01", "", "Wheat", "", 1, 2015], MILL_FIELD_ROW.with(0, "p01")],
      Products: [PRODUCT_HEADERS, ["101", "Captan 80 WG", "Pesticide", "bag"]],
    });
    expect(
      errors.map((error) => `${error.sheetName}!${error.column.letter}${error.rowNumber}`),
    ).toEqual(["Plots!B2", "Plots!C2", "Plots!A3", "Products!D2"]);
  });

  test("columns and rows that were not read are reported", () => {
    const { skippedContent } = parseSheets({
      Plots: [[...PLOT_HEADERS, "Owner"], LOWER_MEADOW_ROW, ["Total"]],
    });
    expect(skippedContent[0]).toEqual({ sheetName: "Plots", headers: ["Owner"], rowNumbers: [3] });
  });
});
