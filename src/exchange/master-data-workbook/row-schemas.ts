import { z } from "zod";

import type { ItemInput, Operator, Plot, Product, ProductUnit } from "@/domain/master-data";
import { getPlantingYearLimits, ITEM_LIMITS } from "@/domain/master-data-limits";
import type { Localization } from "@/i18n/localization";

import { createCellSchemas } from "./cell-schemas";
import type { FieldName } from "./column-definitions";
import type { FieldCell } from "./read-quantity";
import {
  addPerHectareNames,
  AREA_UNITS,
  COUNT_UNITS,
  DAY_UNITS,
  DENSITY_UNITS,
  PERCENT_UNITS,
  STOCK_UNITS,
} from "./unit-names";
import { findCrop, findProductKind, findProductUnit } from "./value-names";

/** A column that the sheet lacks has no key. An empty cell is undefined. Items keep this difference. */
export type RowCells = Partial<Record<FieldName, FieldCell>>;

export type RowParser<Item> = (cells: RowCells) => z.ZodSafeParseResult<Item>;

export function createPlotParser(
  localization: Localization,
  currentYear: number,
): RowParser<ItemInput<Plot>> {
  const { text, createChoice, createNumber } = createCellSchemas(localization);
  const schema = z
    .object({
      id: text,
      name: text,
      crop: createChoice(findCrop, localization.t("workbook.errors.crop")),
      variety: text.default(""),
      areaHa: createNumber(ITEM_LIMITS.areaHa, AREA_UNITS),
      plantingYear: createNumber(getPlantingYearLimits(currentYear), []),
      parcelNo: text.optional(),
    })
    .transform((plot) => ({ ...plot, ...plot.crop }));
  return (cells) => schema.safeParse(cells);
}

export function createProductParser(localization: Localization): RowParser<ItemInput<Product>> {
  const schemasByUnit = {
    kg: createProductSchema(localization, "kg"),
    l: createProductSchema(localization, "l"),
  };
  // Either schema rejects a row whose unit is missing or unknown.
  return (cells) => schemasByUnit[findProductUnit(cells.unit?.text ?? "") ?? "kg"].safeParse(cells);
}

export function createOperatorParser(localization: Localization): RowParser<ItemInput<Operator>> {
  const { text } = createCellSchemas(localization);
  const schema = z.object({ id: text, name: text, certificateNo: text.optional() });
  return (cells) => schema.safeParse(cells);
}

/** `unit` determines which units the dose and stock cells may name. */
function createProductSchema(
  localization: Localization,
  unit: ProductUnit,
): z.ZodType<ItemInput<Product>> {
  const { t } = localization;
  const { text, createChoice, createNumber } = createCellSchemas(localization);
  const waitingDays = createNumber(ITEM_LIMITS.waitingDays, DAY_UNITS).optional();
  const percent = createNumber(ITEM_LIMITS.percent, PERCENT_UNITS).optional();
  const doseUnits = addPerHectareNames(STOCK_UNITS[unit]);
  return z.object({
    id: text,
    name: text,
    kind: createChoice(findProductKind, t("workbook.errors.kind")),
    unit: createChoice(findProductUnit, t("workbook.errors.unit")),
    registrationNo: text.optional(),
    waitingDays,
    wineWaitingDays: waitingDays,
    activeIngredient: text.optional(),
    nPercent: percent,
    copperPercent: percent,
    densityKgPerL: createNumber(ITEM_LIMITS.densityKgPerL, DENSITY_UNITS).optional(),
    maxDosePerHa: createNumber(ITEM_LIMITS.maxDosePerHa, doseUnits).optional(),
    maxApplicationCount: createNumber(ITEM_LIMITS.maxApplicationCount, COUNT_UNITS).optional(),
    openingStock: createNumber(ITEM_LIMITS.openingStock, STOCK_UNITS[unit]).optional(),
  });
}
