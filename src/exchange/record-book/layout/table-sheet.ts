import { createTextCell } from "@/exchange/xlsx/cells";
import type { WorkbookRow, WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import type { BookContext } from "../book-context";
import { calculateColumnWidths } from "./column-widths";
import { createParagraphRows, createSpacerRow } from "./paragraph";
import { createRowFitter, type Footnote } from "./row-fitter";
import type { Table } from "./table";

type TableSheetContent = {
  readonly name: string;
  /** Explains the columns. It is printed below the title on every page. */
  readonly legend: string;
  readonly table: Table;
};

export function createTableSheet(
  { season, t }: BookContext,
  { name, legend, table }: TableSheetContent,
): WorkbookSheet {
  const columnWidths = calculateColumnWidths(table);
  const { fitRow, listFootnotes } = createRowFitter(columnWidths);

  const headerRows = [
    ...createParagraphRows(`${name} ${season}`, columnWidths, { fontSize: 14, fontWeight: "bold" }),
    ...createParagraphRows(legend, columnWidths),
    fitRow(table.headerRow),
  ];
  const bodyRows =
    table.bodyRows.length > 0
      ? table.bodyRows.map(fitRow)
      : [
          createSpacerRow(10),
          ...createParagraphRows(t("recordBook.empty"), columnWidths, { fontSize: 10 }),
        ];
  const footnoteRows = listFootnotes().flatMap((footnote) =>
    createFootnoteRows(footnote, columnWidths),
  );

  return {
    name,
    columnWidths,
    rows: [...headerRows, ...bodyRows, ...footnoteRows],
    headerRowCount: headerRows.length,
  };
}

/** The marker shares a row with its text, so that no page break separates them. */
function createFootnoteRows(
  { marker, text }: Footnote,
  columnWidths: readonly number[],
): WorkbookRow[] {
  const markerCell = createTextCell(marker, {
    fontWeight: "bold",
    align: "center",
    alignVertical: "top",
  });
  const textRows = createParagraphRows(text, columnWidths.slice(1));
  return [createSpacerRow(10), ...textRows.map((row) => [markerCell, ...row])];
}
