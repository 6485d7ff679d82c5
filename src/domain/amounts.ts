import { sumBy } from "./collections";
import { roundDecimal } from "./decimal";
import type { ApplicationRecord, RecordInput } from "./record";
import type { ProductSnapshot } from "./snapshot";

export const AMOUNT_DECIMAL_COUNT = 3;

/** Removes only the binary error of a sum or product of areas. */
const AREA_DECIMAL_COUNT = 8;

type ProductContents = Pick<
  ProductSnapshot,
  "unit" | "densityKgPerL" | "nPercent" | "copperPercent"
>;

export function sumAreaHa(plots: readonly { readonly areaHa: number }[]): number {
  return roundDecimal(
    sumBy(plots, (plot) => plot.areaHa),
    AREA_DECIMAL_COUNT,
  );
}

export function getTreatedAreaPercent(record: RecordInput<ApplicationRecord>): number {
  return record.type === "spray" ? (record.treatedAreaPercent ?? 100) : 100;
}

export function calculateTreatedAreaHa(areaHa: number, treatedAreaPercent: number): number {
  return roundDecimal((areaHa * treatedAreaPercent) / 100, AREA_DECIMAL_COUNT);
}

export function calculateTotalAmount(dosePerHa: number, treatedAreaHa: number): number {
  return roundDecimal(dosePerHa * treatedAreaHa, AMOUNT_DECIMAL_COUNT);
}

/** Returns unrounded kg per treated hectare, or 0 if `product` has no `nPercent`. */
export function calculateNitrogenKgPerHa(dosePerHa: number, product: ProductContents): number {
  return (convertDoseToKg(dosePerHa, product) * (product.nPercent ?? 0)) / 100;
}

/** Returns unrounded kg per treated hectare, or 0 if `product` has no `copperPercent`. */
export function calculateCopperKgPerHa(dosePerHa: number, product: ProductContents): number {
  return (convertDoseToKg(dosePerHa, product) * (product.copperPercent ?? 0)) / 100;
}

/** One litre counts as one kilogram if `product` has no density. */
function convertDoseToKg(dosePerHa: number, product: ProductContents): number {
  return product.unit === "l" ? dosePerHa * (product.densityKgPerL ?? 1) : dosePerHa;
}
