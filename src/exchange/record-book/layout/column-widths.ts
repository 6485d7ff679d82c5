import { sumBy } from "@/domain/collections";
import { roundDecimal } from "@/domain/decimal";

import { isTextColumn, type Table } from "./table";
import { PAGE_WIDTH } from "./text-metrics";

/** The padding of the cell and of the number format together. */
const NUMBER_PADDING_WIDTH = 1.5;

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
  // The General format has no fixed decimals and shows every digit.
  const decimalCount = /\.([0#]+)/.exec(format)?.[1]?.length;
  let maxLength = 0;
  for (const row of table.bodyRows) {
    const value = row[columnIndex]?.value;
    if (typeof value === "number") {
      const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
      maxLength = Math.max(maxLength, text.length);
    }
  }
  return maxLength + NUMBER_PADDING_WIDTH;
}
