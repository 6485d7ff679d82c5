import { createTextCell, type WorkbookCell } from "@/exchange/xlsx/cells";
import type { WorkbookRow } from "@/exchange/xlsx/write-workbook";

import { calculateRowHeight, wrapText } from "./text-metrics";

export type Footnote = { readonly marker: string; readonly text: string };

export type RowFitter = {
  /** Returns `row` with the height that its text needs. An overlong text becomes a footnote. */
  readonly fitRow: (row: WorkbookRow) => WorkbookRow;
  /** Returns the complete texts of the cells that `fitRow` shortened, with their markers. */
  readonly listFootnotes: () => Footnote[];
};

type FittedText = { readonly text: string; readonly height: number };

const MAX_CELL_LINE_COUNT = 8;
const EXCERPT_LINE_COUNT = 2;

export function createRowFitter(columnWidths: readonly number[]): RowFitter {
  const markerByText = new Map<string, string>();
  // Most texts recur in many rows.
  const cachedTexts = new Map<string, FittedText>();

  function fitText(text: string, columnWidth: number, cell: WorkbookCell): FittedText {
    const lines = wrapText(text, columnWidth, cell);
    if (lines.length <= MAX_CELL_LINE_COUNT) {
      return { text, height: calculateRowHeight(lines.length, cell) };
    }
    const marker = markerByText.get(text) ?? `[${markerByText.size + 1}]`;
    markerByText.set(text, marker);
    const excerpt = lines.slice(0, EXCERPT_LINE_COUNT).join("").trimEnd();
    return {
      text: `${excerpt}\n… ${marker}`,
      height: calculateRowHeight(EXCERPT_LINE_COUNT + 1, cell),
    };
  }

  function fitRow(row: WorkbookRow): WorkbookRow {
    let rowHeight = 0;
    return columnWidths.map((columnWidth, index) => {
      const cell = row[index];
      if (typeof cell?.value !== "string" || cell.textRotation !== undefined) {
        return cell;
      }
      const cacheKey = `${index}:${cell.fontWeight}:${cell.value}`;
      const fitted = cachedTexts.get(cacheKey) ?? fitText(cell.value, columnWidth, cell);
      cachedTexts.set(cacheKey, fitted);
      // The tallest cell sets the row's height, so most cells need no copy.
      if (fitted.text === cell.value && fitted.height <= rowHeight) {
        return cell;
      }
      rowHeight = Math.max(rowHeight, fitted.height);
      return createTextCell(fitted.text, { ...cell, height: rowHeight });
    });
  }

  return {
    fitRow,
    listFootnotes: () => Array.from(markerByText, ([text, marker]) => ({ marker, text })),
  };
}
