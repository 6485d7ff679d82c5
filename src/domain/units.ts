import { roundDecimal } from "./decimal";
import type { ProductUnit } from "./master-data";

export const QUANTITY_UNITS = ["kg", "g", "l", "ml"] as const;

export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

/** For each product unit, the unit that is one thousandth of it. */
export const SUBUNITS = { kg: "g", l: "ml" } as const;

export const SUBUNITS_PER_UNIT = 1000;

export function getProductUnit(unit: QuantityUnit): ProductUnit {
  return unit === "kg" || unit === "g" ? "kg" : "l";
}

/** Converts g to kg and ml to l. */
export function convertToProductUnit(quantity: number, unit: QuantityUnit): number {
  return unit === getProductUnit(unit) ? quantity : roundDecimal(quantity / SUBUNITS_PER_UNIT, 9);
}

/** Converts an amount in kg or l to `unit`. */
export function convertFromProductUnit(amount: number, unit: QuantityUnit): number {
  return unit === getProductUnit(unit) ? amount : roundDecimal(amount * SUBUNITS_PER_UNIT, 6);
}

/** Forms store `isSubunit` instead of a unit, so the unit always fits the selected product. */
export function getQuantityUnit(productUnit: ProductUnit, isSubunit: boolean): QuantityUnit {
  return isSubunit ? SUBUNITS[productUnit] : productUnit;
}
