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
  /** The minimum width of a column with a `format`, or the relative width of a text column. */
  readonly width: number;
  /** The Excel format of the column's numbers or dates. Absent in a text column. */
  readonly format?: string;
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

const BODY_STYLE: CellStyle = {
  alignVertical: "center",
  wrap: true,
  borderStyle: "thin",
  borderColor: "#BFBFBF",
};
const GROUP_START_STYLE: CellStyle = { topBorderStyle: "thin", topBorderColor: "#000000" };
const GROUP_END_STYLE: CellStyle = { bottomBorderStyle: "thin", bottomBorderColor: "#000000" };
const VERTICAL_HEADER_HEIGHT_POINTS = 45;
const GAP_COLUMN: ColumnLayout = { width: 4 };

/** A black rule separates adjacent rows whose `getGroupKey` differs. */
export function createTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  getGroupKey: (row: Row) => string = () => "",
): Table {
  const groupKeys = rows.map(getGroupKey);
  return {
    columns,
    headerRow: columns.map(createHeaderCell),
    bodyRows: rows.map((row, index) => {
      // Both cells at an edge declare it, because programs differ in which one they draw.
      const rowStyle = {
        ...BODY_STYLE,
        ...(groupKeys[index] !== groupKeys[index - 1] && GROUP_START_STYLE),
        ...(groupKeys[index] !== groupKeys[index + 1] && GROUP_END_STYLE),
      };
      return columns.map((column) => createBodyCell(column, row, rowStyle));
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

function createHeaderCell<Row>(column: TableColumn<Row>): WorkbookCell {
  const orientation: CellStyle = column.hasVerticalHeader
    ? { align: "center", textRotation: 90, height: VERTICAL_HEADER_HEIGHT_POINTS }
    : { align: getAlignment(column) };
  return createTextCell(column.header, { ...HEADER_STYLE, ...orientation });
}

function createBodyCell<Row>(
  column: TableColumn<Row>,
  row: Row,
  rowStyle: CellStyle,
): WorkbookCell {
  const value = column.getValue(row);
  const style: CellStyle = {
    ...rowStyle,
    format: column.format,
    align: getAlignment(column),
    fontWeight: column.isEmphasized?.(row) ? "bold" : undefined,
  };
  switch (typeof value) {
    case "number":
      return createNumberCell(value, style);
    case "object":
      return createDateCell(value, style);
    default:
      return createTextCell(value, style);
  }
}

function getAlignment(column: ColumnLayout): CellStyle["align"] {
  return column.format === undefined ? "left" : "right";
}
