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
