import { XMLParser } from "fast-xml-parser";

import { createDateCell, createTextCell } from "@/exchange/xlsx/cells";
import { writeWorkbook, type WorkbookRow } from "@/exchange/xlsx/write-workbook";
import { openWorkbook } from "@test/support/season-output";

async function writeAndOpen(row: WorkbookRow, footerText = "") {
  const workbook = openWorkbook(
    await writeWorkbook({
      sheets: [
        { name: "Cover", columnWidths: [10], rows: [] },
        { name: "Plots' data", columnWidths: [10, 10], rows: [row], headerRowCount: 1 },
      ],
      fontSize: 8,
      footer: { text: footerText, formatPageNumber: (number, count) => `${number}/${count}` },
    }),
  );
  const parser = new XMLParser({ ignoreAttributes: [/^xmlns/], attributeNamePrefix: "" });
  return {
    firstCell: workbook.sheets["Plots' data"].A1,
    sheetXml: parser.parse(workbook.readXml("xl/worksheets/sheet2.xml")).worksheet,
    workbookXml: parser.parse(workbook.readXml("xl/workbook.xml")).workbook,
  };
}

test.each([
  "=1+1",
  "0457",
  "1/2",
  "Field & <Vine>",
  "a_x000D_b",
  "Gala 🍎",
  'a "b"\nc',
  "__proto__",
])("a text cell keeps %j as text", async (text) => {
  const { firstCell } = await writeAndOpen([createTextCell(text)]);

  expect(firstCell).toMatchObject({ t: "s", v: text, z: "@" });
  expect(firstCell.f).toBeUndefined();
});

test("a text cell drops characters that XML forbids", async () => {
  const { firstCell } = await writeAndOpen([createTextCell("a\u0000b\u001Bc\uD83Cd\uFFFF")]);

  expect(firstCell.v).toBe("abcd");
});

test("a date cell is a serial number of the local date and time", async () => {
  const cell = createDateCell(
    { date: "2026-01-01", time: "00:30" },
    { format: "yyyy-mm-dd hh:mm" },
  );

  const { firstCell } = await writeAndOpen([cell]);

  expect(firstCell).toMatchObject({ t: "n", w: "2026-01-01 00:30" });
});

test("worksheet elements are in the order of the SpreadsheetML schema", async () => {
  const { sheetXml } = await writeAndOpen([createTextCell("Title", { columnSpan: 2 })]);

  expect(Object.keys(sheetXml)).toEqual([
    "sheetPr",
    "dimension",
    "sheetViews",
    "cols",
    "sheetData",
    "mergeCells",
    "printOptions",
    "pageMargins",
    "pageSetup",
    "headerFooter",
  ]);
});

test("a sheet prints on A4 landscape, one page wide", async () => {
  const { sheetXml } = await writeAndOpen([]);

  expect(sheetXml).toMatchObject({
    sheetPr: { pageSetUpPr: { fitToPage: "1" } },
    pageSetup: { paperSize: "9", orientation: "landscape", fitToWidth: "1" },
  });
});

test("header rows are frozen", async () => {
  const { sheetXml } = await writeAndOpen([]);

  expect(sheetXml.sheetViews.sheetView.pane).toMatchObject({ ySplit: "1", state: "frozen" });
});

test("header rows are the print titles of their own sheet", async () => {
  const { workbookXml } = await writeAndOpen([]);

  expect(workbookXml.definedNames.definedName).toEqual({
    name: "_xlnm.Print_Titles",
    localSheetId: "1",
    "#text": "'Plots'' data'!$1:$1",
  });
});

test("the footer escapes an ampersand", async () => {
  const { sheetXml } = await writeAndOpen([], "Field & Vine");

  expect(sheetXml.headerFooter.oddFooter).toContain("Field && Vine");
});

test.each(["&", "🍎", "_x000D_"])(
  "a footer of repeated %j stays within 255 characters",
  async (text) => {
    const { sheetXml } = await writeAndOpen([], text.repeat(1000));

    expect(sheetXml.headerFooter.oddFooter.length).toBeLessThanOrEqual(255);
    expect(sheetXml.headerFooter.oddFooter).toMatch(/…&R.*&P\/&N$/);
  },
);
