import { sumBy } from "@/domain/collections";
import { roundDecimal } from "@/domain/decimal";

import { isTextColumn, type Table } from "./table";
import { CELL_PADDING_WIDTH, PAGE_WIDTH } from "./text-metrics";

/** The decimal separator and the format's right padding together. */
const NUMBER_PUNCTUATION_WIDTH = 1.1;

/**
 * Returns widths that add up to `PAGE_WIDTH`. A number cannot wrap and prints as "###" if it does
 * not fit, so its column grows. The text columns share the remaining width.
 */
export function calculateColumnWidths(table: Table): number[] {
  const columns = table.columns.map((column, index) =>
    isTextColumn(column)
      ? { fixedWidth: 0, weight: column.width }
      : {
          fixedWidth: Math.max(column.width, measureNumbers(table, index, column.format)),
          weight: 0,
        },
  );
  const remainingWidth = PAGE_WIDTH - sumBy(columns, (column) => column.fixedWidth);
  const widthPerWeight = remainingWidth / sumBy(columns, (column) => column.weight);
  return columns.map(({ fixedWidth, weight }) =>
    roundDecimal(fixedWidth + weight * widthPerWeight, 2),
  );
}

function measureNumbers(table: Table, columnIndex: number, format = ""): number {
  let maxIntegerLength = 0;
  for (const row of table.bodyRows) {
    const value = row[columnIndex]?.value;
    if (typeof value === "number") {
      maxIntegerLength = Math.max(maxIntegerLength, value.toFixed(0).length);
    }
  }
  const decimalCount = /\.([0#]+)/.exec(format)?.[1]?.length ?? 0;
  return maxIntegerLength + decimalCount + NUMBER_PUNCTUATION_WIDTH + CELL_PADDING_WIDTH;
}
