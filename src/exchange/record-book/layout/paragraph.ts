import { sumBy } from "@/domain/collections";
import { createTextCell, type CellStyle, type WorkbookCell } from "@/exchange/xlsx/cells";
import type { WorkbookRow } from "@/exchange/xlsx/write-workbook";

import { calculateMaxLineCount, calculateRowHeight, wrapText } from "./text-metrics";

/** Returns one cell for each row that `text` needs: several if it exceeds the maximum row height. */
export function createParagraphCells(
  text: string,
  width: number,
  style: CellStyle,
): WorkbookCell[] {
  const lines = wrapText(text, width, style);
  const maxLineCount = calculateMaxLineCount(style);
  const cells: WorkbookCell[] = [];
  for (let index = 0; index < lines.length; index += maxLineCount) {
    const cellLines = lines.slice(index, index + maxLineCount);
    const height = calculateRowHeight(cellLines.length, style);
    cells.push(
      createTextCell(cellLines.join(""), { ...style, alignVertical: "top", wrap: true, height }),
    );
  }
  return cells;
}

/** Returns rows in which `text` spans all columns of a sheet. */
export function createParagraphRows(
  text: string,
  columnWidths: readonly number[],
  style: CellStyle = {},
): WorkbookRow[] {
  const totalWidth = sumBy(columnWidths, (width) => width);
  const spanningStyle = { ...style, columnSpan: columnWidths.length };
  return createParagraphCells(text, totalWidth, spanningStyle).map((cell) => [cell]);
}

/** `height` is in points. */
export function createSpacerRow(height: number): WorkbookRow {
  return [{ height }];
}
