import { sumBy } from "@/domain/collections";
import { roundDecimal } from "@/domain/decimal";

import type { Table } from "./table";
import { CELL_PADDING_WIDTH, PAGE_WIDTH } from "./text-metrics";

/** The decimal separator is half as wide as a digit, and a format has one integer digit. */
const FORMAT_EXCESS_WIDTH = 1.5;

/**
 * Returns widths that add up to `PAGE_WIDTH`. A number cannot wrap and prints as "###" if it does
 * not fit, so its column grows. The text columns share the remaining width.
 */
export function calculateColumnWidths(table: Table): number[] {
  const columns = table.columns.map(({ width, format }, index) =>
    format === undefined
      ? { fixedWidth: 0, weight: width }
      : { fixedWidth: Math.max(width, measureNumberColumn(table, index, format)), weight: 0 },
  );
  const remainingWidth = PAGE_WIDTH - sumBy(columns, (column) => column.fixedWidth);
  const widthPerWeight = remainingWidth / sumBy(columns, (column) => column.weight);
  return columns.map(({ fixedWidth, weight }) =>
    roundDecimal(fixedWidth + weight * widthPerWeight, 2),
  );
}

function measureNumberColumn(table: Table, columnIndex: number, format: string): number {
  let maxIntegerLength = 0;
  for (const row of table.bodyRows) {
    const value = row[columnIndex]?.value;
    if (typeof value === "number") {
      maxIntegerLength = Math.max(maxIntegerLength, value.toFixed(0).length);
    }
  }
  return maxIntegerLength === 0
    ? 0
    : maxIntegerLength + format.length - FORMAT_EXCESS_WIDTH + CELL_PADDING_WIDTH;
}
