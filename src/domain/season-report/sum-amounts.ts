import { AMOUNT_DECIMAL_COUNT } from "../amounts";
import { sumBy } from "../collections";
import { roundDecimal } from "../decimal";

/** Rounds the sum to 3 decimals, so that binary error cannot cross zero or a limit. */
export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  return roundDecimal(sumBy(items, getAmount), AMOUNT_DECIMAL_COUNT);
}
