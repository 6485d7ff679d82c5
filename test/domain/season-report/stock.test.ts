import type { Product } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import { calculateStock } from "@/domain/season-report/stock";
import {
  CALCIUM_NITRATE,
  CAPTAN,
  createFertilization,
  createPurchase,
  createSpray,
  createTestBook,
  LOWER_MEADOW,
} from "@test/support/fixtures";

function calculateBalances(records: FarmRecord[], products: Product[] = [CAPTAN]) {
  return calculateStock(createTestBook(records, { masterData: { products } }), 2026);
}

function createUse(quantity: number, date = "2026-08-01") {
  const plots = [{ ...LOWER_MEADOW, areaHa: 1 }];
  return createSpray({ date, plots, lines: [{ product: CAPTAN, dosePerHa: quantity }] });
}

test("purchases of 20, 30 and 20 and a use of 27 leave 43", () => {
  const purchases = [20, 30, 20].map((quantity) => createPurchase({ quantity }));

  expect(calculateBalances([...purchases, createUse(27)])).toMatchObject([
    { purchasedQuantity: 70, usedQuantity: 27, closingQuantity: 43, hasShortfall: false },
  ]);
});

test("the opening stock and earlier seasons are carried forward", () => {
  const records = [createPurchase({ date: "2024-03-01" }), createUse(8, "2025-06-01")];

  expect(calculateBalances(records, [{ ...CAPTAN, openingStock: 5 }])).toMatchObject([
    { openingQuantity: 17, closingQuantity: 17, movements: [] },
  ]);
});

test("a later season does not cover a shortfall", () => {
  const records = [createUse(4.2), createPurchase({ date: "2027-01-05" })];

  expect(calculateBalances(records)).toMatchObject([{ closingQuantity: -4.2, hasShortfall: true }]);
});

test("binary rounding error is no shortfall", () => {
  const records = [createPurchase({ quantity: 0.3 }), createUse(0.1), createUse(0.2)];

  expect(calculateBalances(records)).toMatchObject([{ closingQuantity: 0, hasShortfall: false }]);
});

test("a purchase in grams is converted to kg", () => {
  const purchase = createPurchase({ quantity: 500, unit: "g" });

  expect(calculateBalances([purchase])).toMatchObject([{ closingQuantity: 0.5 }]);
});

test("movements are signed and newest first", () => {
  const records = [createPurchase({ date: "2026-09-01" }), createUse(3), createPurchase()];

  const [balance] = calculateBalances(records);

  expect(balance?.movements.map((movement) => movement.quantity)).toEqual([20, -3, 20]);
});

test("a product whose unit changed has one balance for each unit", () => {
  const liquid: Product = { ...CAPTAN, unit: "l", openingStock: 1 };
  const records = [createPurchase(), createPurchase({ product: liquid, quantity: 5 })];

  expect(calculateBalances(records, [liquid])).toMatchObject([
    { product: { unit: "l" }, closingQuantity: 6 },
    { product: { unit: "kg" }, closingQuantity: 20 },
  ]);
});

test("a product without stock or movements is not listed", () => {
  expect(calculateBalances([])).toEqual([]);
});

test("a soil fertilizer without an opening stock is not listed", () => {
  expect(calculateBalances([createFertilization()], [CALCIUM_NITRATE])).toEqual([]);
});

test("a soil fertilizer used beyond its opening stock has no shortfall", () => {
  const products = [{ ...CALCIUM_NITRATE, openingStock: 100 }];

  expect(calculateBalances([createFertilization()], products)).toMatchObject([
    { closingQuantity: -140, hasShortfall: false },
  ]);
});
