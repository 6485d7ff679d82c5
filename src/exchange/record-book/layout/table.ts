import {
  createDateCell,
  createNumberCell,
  createTextCell,
  HEADER_STYLE,
  type CalendarValue,
  type CellStyle,
  type WorkbookCell,
} from "@/exchange/xlsx/cells";
import type { WorkbookRow } from "@/exchange/xlsx/write-workbook";

export type CellValue = string | number | CalendarValue | undefined;

export type ColumnLayout = {
  /** The relative width of a left-aligned text column, or the minimum width of any other. */
  readonly width: number;
  /** The Excel format of the column's numbers or dates. Absent in a text column. */
  readonly format?: string;
  /** For dates and short codes. By default, text is left-aligned and numbers are right-aligned. */
  readonly isCentered?: boolean;
  /** Widens a text column to its longest value, so that a code is not split across lines. */
  readonly isIdentifier?: boolean;
};

export type TableColumn<Row> = ColumnLayout & {
  readonly header: string;
  /** Rotates the header, for a column that is narrower than one word. */
  readonly hasVerticalHeader?: boolean;
  readonly getValue: (row: Row) => CellValue;
  readonly isEmphasized?: (row: Row) => boolean;
};

export type Table = {
  readonly columns: readonly ColumnLayout[];
  readonly headerRow: WorkbookRow;
  readonly bodyRows: readonly WorkbookRow[];
};

type TableOptions<Row> = {
  /** A black rule separates adjacent rows with different keys. */
  readonly getGroupKey?: (row: Row) => string;
  /** The Excel indent level of left-aligned columns. The default is 1. */
  readonly textIndent?: number;
};

const GRID_COLOR = "#BFBFBF";

/** There is no top border, because it would compete with the bottom border of the previous row. */
const BODY_STYLE: CellStyle = {
  alignVertical: "center",
  wrap: true,
  leftBorderStyle: "thin",
  leftBorderColor: GRID_COLOR,
  rightBorderStyle: "thin",
  rightBorderColor: GRID_COLOR,
  bottomBorderStyle: "thin",
  bottomBorderColor: GRID_COLOR,
};
const VERTICAL_HEADER_STYLE: CellStyle = { align: "center", textRotation: 90, height: 48 };
const GAP_COLUMN: ColumnLayout = { width: 4 };

export function createTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  { getGroupKey = () => "", textIndent = 1 }: TableOptions<Row> = {},
): Table {
  const groupKeys = rows.map(getGroupKey);
  const styledColumns = columns.map((column) => {
    const style = { ...BODY_STYLE, format: column.format, ...getAlignment(column, textIndent) };
    return { ...column, style, groupEndStyle: { ...style, bottomBorderColor: "#000000" } };
  });
  return {
    columns,
    headerRow: columns.map((column) => createHeaderCell(column, textIndent)),
    bodyRows: rows.map((row, index) => {
      const isGroupEnd = groupKeys[index] !== groupKeys[index + 1];
      return styledColumns.map((column) => {
        const style = isGroupEnd ? column.groupEndStyle : column.style;
        const cell = createBodyCell(column.getValue(row), style);
        return column.isEmphasized?.(row) ? { ...cell, fontWeight: "bold" } : cell;
      });
    }),
  };
}

/** Places `right` beside `left`, so that both share the header row that each page repeats. */
export function joinTables(left: Table, right: Table): Table {
  const emptyLeftRow = left.columns.map(() => undefined);
  const rowCount = Math.max(left.bodyRows.length, right.bodyRows.length);
  return {
    columns: [...left.columns, GAP_COLUMN, ...right.columns],
    headerRow: [...left.headerRow, undefined, ...right.headerRow],
    bodyRows: Array.from({ length: rowCount }, (_, index) => [
      ...(left.bodyRows[index] ?? emptyLeftRow),
      undefined,
      ...(right.bodyRows[index] ?? []),
    ]),
  };
}

export function isTextColumn({ format, isCentered }: ColumnLayout): boolean {
  return format === undefined && !isCentered;
}

function createHeaderCell<Row>(column: TableColumn<Row>, textIndent: number): WorkbookCell {
  const horizontalStyle: CellStyle = isTextColumn(column)
    ? getAlignment(column, textIndent)
    : { align: "center" };
  const style = column.hasVerticalHeader ? VERTICAL_HEADER_STYLE : horizontalStyle;
  return createTextCell(column.header, { ...HEADER_STYLE, ...style });
}

function createBodyCell(value: CellValue, style: CellStyle): WorkbookCell {
  switch (typeof value) {
    case "number":
      return createNumberCell(value, style);
    case "object":
      return createDateCell(value, style);
    default:
      return createTextCell(value, style);
  }
}

function getAlignment(column: ColumnLayout, textIndent: number): CellStyle {
  if (isTextColumn(column)) {
    return { align: "left", indent: textIndent };
  }
  return { align: column.isCentered ? "center" : "right" };
}
