import { sumBy } from "@/domain/collections";
import { roundDecimal } from "@/domain/decimal";

import { isTextColumn, type Table } from "./table";
import { PAGE_WIDTH } from "./text-metrics";

/** The padding of the cell and of the number format together. */
const NUMBER_PADDING_WIDTH = 1.5;

const MAX_UNWRAPPED_IDENTIFIER_LENGTH = 10;

/**
 * Returns widths that add up to `PAGE_WIDTH`. A number cannot wrap and prints as "###" if it does
 * not fit, so its column grows. The text columns share the remaining width.
 */
export function calculateColumnWidths(table: Table): number[] {
  const columns = table.columns.map((column, index) => {
    if (isTextColumn(column) && !column.isIdentifier) {
      return { fixedWidth: 0, weight: column.width };
    }
    const contentWidth = column.isIdentifier
      ? measureIdentifiers(table, index)
      : measureNumbers(table, index, column.format);
    return { fixedWidth: Math.max(column.width, contentWidth), weight: 0 };
  });
  const remainingWidth = PAGE_WIDTH - sumBy(columns, (column) => column.fixedWidth);
  const widthPerWeight = remainingWidth / sumBy(columns, (column) => column.weight);
  return columns.map(({ fixedWidth, weight }) =>
    roundDecimal(fixedWidth + weight * widthPerWeight, 2),
  );
}

function measureIdentifiers(table: Table, columnIndex: number): number {
  const maxLength = table.bodyRows
    .map((row) => row[columnIndex]?.value)
    .filter((value) => typeof value === "string")
    .reduce((length, identifier) => Math.max(length, identifier.length), 0);
  return Math.min(maxLength, MAX_UNWRAPPED_IDENTIFIER_LENGTH) + NUMBER_PADDING_WIDTH;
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
