import { AMOUNT_DECIMAL_COUNT } from "../amounts";
import { groupBy } from "../collections";
import { roundDecimal } from "../decimal";
import type { FarmBook } from "../farm-book";
import { ALLOWED_PRODUCT_KINDS, type ApplicationRecord, type Purchase } from "../record";
import { compareNewestFirst } from "../record-index";
import { getSnapshotItem, type ProductSnapshot } from "../snapshot";
import { compareByName } from "../text";
import { convertToProductUnit, getProductUnit } from "../units";
import { listApplications } from "./plot-records";
import { createProductUnitKey } from "./product-unit-key";
import { sumAmounts } from "./sum-amounts";

export type StockProduct = Pick<ProductSnapshot, "id" | "name" | "kind" | "unit">;

export type StockMovement = {
  readonly record: ApplicationRecord | Purchase;
  readonly product: StockProduct;
  /** In `product.unit`. Positive for a purchase, negative for a use. */
  readonly quantity: number;
};

/** One product's stock in one season. Quantities are in `product.unit`, rounded to 3 decimals. */
export type StockBalance = {
  readonly product: StockProduct;
  /** The product's opening stock plus the movements of all earlier seasons. */
  readonly openingQuantity: number;
  readonly purchasedQuantity: number;
  readonly usedQuantity: number;
  readonly closingQuantity: number;
  /** More was used than bought. Always false for a soil fertilizer, which cannot be purchased. */
  readonly hasShortfall: boolean;
  /** The season's movements, newest first. */
  readonly movements: readonly StockMovement[];
};

type CarriedStock = { readonly product: StockProduct; quantity: number };

/**
 * Returns, ordered by name, a balance for each product and unit with stock or movements in
 * `season`. A soil fertilizer has no purchases, so it is listed only if it has an opening stock.
 */
export function calculateStock(book: FarmBook, season: number): StockBalance[] {
  const carriedStock = calculateCarriedStock(book, season);
  const movementsByKey = groupBy(
    listMovements(book, season).sort((first, second) =>
      compareNewestFirst(first.record, second.record),
    ),
    (movement) => createProductUnitKey(movement.product),
  );
  // Adds the products and units that first occur in `season`.
  for (const [key, [{ product }]] of movementsByKey) {
    carriedStock.set(key, { product, quantity: carriedStock.get(key)?.quantity ?? 0 });
  }

  return [...carriedStock]
    .flatMap(([key, { product, quantity }]) => {
      const current = book.masterData.products.get(product.id);
      const { id, name, kind } = current ?? product;
      const isTracked = isPurchasable(current ?? product) || Boolean(current?.openingStock);
      const movements = movementsByKey.get(key) ?? [];
      return isTracked
        ? createStockBalance({ id, name, kind, unit: product.unit }, quantity, movements)
        : [];
    })
    .filter((balance) => balance.openingQuantity !== 0 || balance.movements.length > 0)
    .sort((first, second) => compareByName(first.product, second.product));
}

function calculateCarriedStock(book: FarmBook, season: number): Map<string, CarriedStock> {
  const stockByKey = new Map<string, CarriedStock>();
  function addQuantity({ product, quantity }: CarriedStock): void {
    const key = createProductUnitKey(product);
    const stock = stockByKey.get(key) ?? { product, quantity: 0 };
    stock.quantity += quantity;
    stockByKey.set(key, stock);
  }

  for (const product of book.masterData.products.values()) {
    addQuantity({ product, quantity: product.openingStock ?? 0 });
  }
  for (const earlierSeason of book.listSeasons().filter((other) => other < season)) {
    listMovements(book, earlierSeason).forEach(addQuantity);
  }
  return stockByKey;
}

function listMovements(book: FarmBook, season: number): StockMovement[] {
  const purchases = book.listRecords("purchase", season).map((record) => ({
    record,
    product: {
      ...getSnapshotItem(record.snapshot.products, record.productId),
      unit: getProductUnit(record.unit),
    },
    quantity: convertToProductUnit(record.quantity, record.unit),
  }));
  const uses = listApplications(book, season).flatMap((record) =>
    record.lines.map((line) => ({
      record,
      product: getSnapshotItem(record.snapshot.products, line.productId),
      quantity: -line.totalAmount,
    })),
  );
  return [...purchases, ...uses];
}

export function createStockBalance(
  product: StockProduct,
  carriedQuantity: number,
  movements: readonly StockMovement[],
): StockBalance {
  const openingQuantity = roundDecimal(carriedQuantity, AMOUNT_DECIMAL_COUNT);
  const purchasedQuantity = sumAmounts(movements, ({ quantity }) => Math.max(quantity, 0));
  const usedQuantity = sumAmounts(movements, ({ quantity }) => Math.max(-quantity, 0));
  const closingQuantity = roundDecimal(
    openingQuantity + purchasedQuantity - usedQuantity,
    AMOUNT_DECIMAL_COUNT,
  );
  return {
    product,
    openingQuantity,
    purchasedQuantity,
    usedQuantity,
    closingQuantity,
    hasShortfall: closingQuantity < 0 && isPurchasable(product),
    movements,
  };
}

export function isPurchasable(product: StockProduct): boolean {
  return ALLOWED_PRODUCT_KINDS.purchase.includes(product.kind);
}
