import type { StockBalance, StockMovement, StockProduct } from "@/domain/season-report/stock";
import { compareCodeUnits } from "@/domain/text";
import type { Localization } from "@/i18n/localization";

const PREVIEW_PRODUCT_COUNT = 3;

export type MovementEntry = StockMovement & {
  /** The stock after this movement. */
  readonly remainingQuantity: number;
};

/** "4.2 kg" or "−4.2 kg" */
export function formatProductQuantity(
  quantity: number,
  { unit }: StockProduct,
  { formatNumber }: Localization,
): string {
  return `${formatNumber(quantity).replace("-", "−")} ${unit}`;
}

/** Returns the products with a shortfall, followed by those that moved most recently. */
export function pickPreviewBalances(balances: readonly StockBalance[]): StockBalance[] {
  return [...balances]
    .sort(
      (first, second) =>
        Number(second.hasShortfall) - Number(first.hasShortfall) ||
        compareCodeUnits(getLastMovementDate(second), getLastMovementDate(first)),
    )
    .slice(0, PREVIEW_PRODUCT_COUNT);
}

export function listMovementEntries(balance: StockBalance): MovementEntry[] {
  const entries: MovementEntry[] = [];
  let remainingQuantity = balance.closingQuantity;
  for (const movement of balance.movements) {
    entries.push({ ...movement, remainingQuantity });
    remainingQuantity -= movement.quantity;
  }
  return entries;
}

function getLastMovementDate(balance: StockBalance): string {
  return balance.movements[0]?.record.date ?? "";
}
