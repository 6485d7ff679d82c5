import type { ProductUnit } from "@/domain/master-data";
import { SUBUNITS_PER_UNIT } from "@/domain/units";

import { splitNames } from "./names";

/** Each factor converts a quantity in one of the named units to the unit of its column. */
export type UnitFactors = readonly (readonly [factor: number, names: readonly string[]])[];

export const AREA_UNITS: UnitFactors = [
  [1, splitNames("ha, hectare, hectares", "Hektar", "ettaro, ettari")],
  [0.01, splitNames("a, are, ares", "Ar")],
  [
    0.0001,
    splitNames("m², sqm, square metres", "qm, Quadratmeter", "mq, metri quadri, metri quadrati"),
  ],
];

export const DAY_UNITS: UnitFactors = [
  [1, splitNames("d, day, days", "T, Tg, Tag, Tage, Tagen", "g, gg, giorno, giorni")],
  [7, splitNames("week, weeks", "Woche, Wochen", "settimana, settimane")],
];

export const PERCENT_UNITS: UnitFactors = [[1, splitNames("%, percent", "Prozent", "per cento")]];

export const DENSITY_UNITS: UnitFactors = [
  [1, splitNames("kg/l, g/ml, g/cm³, kg/dm³")],
  [1 / SUBUNITS_PER_UNIT, splitNames("g/l, kg/m³")],
];

export const COUNT_UNITS: UnitFactors = [
  [1, splitNames("x, times, per year, per season", "mal, pro Jahr, pro Saison", "volte, all’anno")],
];

export const PRODUCT_UNIT_NAMES: Record<ProductUnit, string[]> = {
  kg: splitNames(
    "kg, kilo, kilogram, kilograms",
    "Kilogramm",
    "chilo, chili, chilogrammo, chilogrammi",
  ),
  l: splitNames("l, ltr, litre, litres, liter, liters", "lt, litro, litri"),
};

export const STOCK_UNITS: Record<ProductUnit, UnitFactors> = {
  kg: [
    [1, PRODUCT_UNIT_NAMES.kg],
    [1 / SUBUNITS_PER_UNIT, ["g", "gr"]],
  ],
  l: [
    [1, PRODUCT_UNIT_NAMES.l],
    [1 / SUBUNITS_PER_UNIT, ["ml"]],
  ],
};

/** A header spans products of both units, so each of these stands for the product's own unit. */
export const STOCK_HEADER_UNITS: UnitFactors = [
  [1, splitNames("kg, l, kg/l, l/kg, kg or l", "kg oder l, kg bzw. l", "kg o l")],
];

/** Returns `units` with each name also as a rate: "kg" and "kg/ha". */
export function addPerHectareNames(units: UnitFactors): UnitFactors {
  return units.map(([factor, names]) => [factor, names.flatMap((name) => [name, `${name}/ha`])]);
}
