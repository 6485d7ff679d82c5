import { sumBy } from "@/domain/collections";
import { createBookContext, NUMBER_FORMATS } from "@/exchange/record-book/book-context";
import { calculateColumnWidths } from "@/exchange/record-book/layout/column-widths";
import { createTable } from "@/exchange/record-book/layout/table";
import { createTableSheet } from "@/exchange/record-book/layout/table-sheet";
import {
  calculateRowHeight,
  PAGE_WIDTH,
  wrapText,
} from "@/exchange/record-book/layout/text-metrics";
import type { WorkbookRow } from "@/exchange/xlsx/write-workbook";
import { createSeasonExport } from "@test/support/season-output";

const EXCEL_MAX_ROW_HEIGHT = 409;

function createSheet(rows: { name?: string; note?: string; amount?: number }[]) {
  const table = createTable(
    [
      { header: "Name", width: 1, getValue: (row) => row.name },
      { header: "Note", width: 1, getValue: (row) => row.note },
      { header: "Amount", width: 8, format: NUMBER_FORMATS.amount, getValue: (row) => row.amount },
    ],
    rows,
  );
  const context = createBookContext(createSeasonExport([]));
  const sheet = createTableSheet(context, { name: "Test", legend: "", table });
  return { columnWidths: sheet.columnWidths, bodyRows: sheet.rows.slice(sheet.headerRowCount) };
}

function getRowHeight(row: WorkbookRow) {
  return Math.max(...row.map((cell) => cell?.height ?? 0));
}

test("a number column grows to its widest value without widening the sheet", () => {
  const { columnWidths } = createSheet([{ amount: 1_234_567.891 }]);

  expect(columnWidths[2]).toBeGreaterThan("1234567.891".length);
  expect(sumBy(columnWidths, (width) => width)).toBeCloseTo(PAGE_WIDTH, 1);
});

test("a row is as tall as its tallest cell", () => {
  const { bodyRows } = createSheet([
    { name: "1\n2\n3", note: "1" },
    { name: "1", note: "1\n2\n3" },
  ]);

  expect(bodyRows.map(getRowHeight)).toEqual([
    calculateRowHeight(3, {}),
    calculateRowHeight(3, {}),
  ]);
});

test("equal overlong texts share one footnote", () => {
  const note = "Hail damage. ".repeat(150);

  const { bodyRows } = createSheet([{ note }, { note }]);

  expect(bodyRows.flat().filter((cell) => cell?.value === note)).toHaveLength(1);
});

test("a footnote with many lines continues in further rows", () => {
  const note = "x\n".repeat(1000);

  const [, ...footnoteRows] = createSheet([{ note }]).bodyRows;

  expect(footnoteRows.map((row) => row[1]?.value).join("")).toBe(note);
  expect(Math.max(...footnoteRows.map(getRowHeight))).toBeLessThan(EXCEL_MAX_ROW_HEIGHT);
});

test("an identifier column is wide enough for a nine-character registration number", () => {
  const columns = [
    { header: "Number", width: 1, isIdentifier: true, getValue: () => "024560-00" },
    { header: "Name", width: 100, getValue: () => "Captan" },
  ];

  const [identifierWidth] = calculateColumnWidths(createTable(columns, [{}]));

  expect(wrapText("024560-00", identifierWidth, {})).toHaveLength(1);
});
