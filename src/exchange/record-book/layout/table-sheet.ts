import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import type { BookContext } from "../book-context";
import { calculateColumnWidths } from "./column-widths";
import { createParagraphRows, createSpacerRow } from "./paragraph";
import { createRowFitter } from "./row-fitter";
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
  const columnCount = columnWidths.length;
  const { fitRow, listFootnotes } = createRowFitter(columnWidths);

  const headerRows = [
    ...createParagraphRows(`${name} ${season}`, columnCount, { fontSize: 14, fontWeight: "bold" }),
    ...createParagraphRows(legend, columnCount),
    fitRow(table.headerRow),
  ];
  const bodyRows =
    table.bodyRows.length > 0
      ? table.bodyRows.map(fitRow)
      : [
          createSpacerRow(10),
          ...createParagraphRows(t("recordBook.empty"), columnCount, { fontSize: 10 }),
        ];
  const footnoteRows = listFootnotes().flatMap(({ marker, text }) => [
    createSpacerRow(10),
    ...createParagraphRows(t("recordBook.footnote", { marker }), columnCount, {
      fontWeight: "bold",
    }),
    ...createParagraphRows(text, columnCount),
  ]);

  return {
    name,
    columnWidths,
    rows: [...headerRows, ...bodyRows, ...footnoteRows],
    headerRowCount: headerRows.length,
  };
}
