import { z } from "zod";

import { PRODUCT_KINDS, PRODUCT_UNITS, type ItemInput, type Product } from "@/domain/master-data";
import { ITEM_LIMITS } from "@/domain/master-data-limits";
import { createFieldSchemas } from "@/i18n/field-schemas";
import type { Localization } from "@/i18n/localization";

import type { EditedItem } from "./item-form";

export type ProductFormValues = Pick<Product, "kind" | "unit"> &
  Record<Exclude<keyof ItemInput<Product>, "kind" | "unit">, string>;

export function createProductFormValues(
  product: EditedItem<Product>,
  { formatNumberInput }: Localization,
): ProductFormValues {
  return {
    id: product.id,
    name: product.name ?? "",
    kind: product.kind ?? "pesticide",
    unit: product.unit ?? "kg",
    registrationNo: product.registrationNo ?? "",
    activeIngredient: product.activeIngredient ?? "",
    waitingDays: formatNumberInput(product.waitingDays),
    wineWaitingDays: formatNumberInput(product.wineWaitingDays),
    nPercent: formatNumberInput(product.nPercent),
    copperPercent: formatNumberInput(product.copperPercent),
    densityKgPerL: formatNumberInput(product.densityKgPerL),
    maxDosePerHa: formatNumberInput(product.maxDosePerHa),
    maxApplicationCount: formatNumberInput(product.maxApplicationCount),
    openingStock: formatNumberInput(product.openingStock),
  };
}

export function createProductFormSchema(
  localization: Localization,
): z.ZodType<ItemInput<Product>, ProductFormValues> {
  const { requiredText, optionalText, createOptionalNumber } = createFieldSchemas(localization);
  return z.object({
    id: z.string(),
    name: requiredText,
    kind: z.enum(PRODUCT_KINDS),
    unit: z.enum(PRODUCT_UNITS),
    registrationNo: optionalText,
    activeIngredient: optionalText,
    waitingDays: createOptionalNumber(ITEM_LIMITS.waitingDays),
    wineWaitingDays: createOptionalNumber(ITEM_LIMITS.waitingDays),
    nPercent: createOptionalNumber(ITEM_LIMITS.percent),
    copperPercent: createOptionalNumber(ITEM_LIMITS.percent),
    densityKgPerL: createOptionalNumber(ITEM_LIMITS.densityKgPerL),
    maxDosePerHa: createOptionalNumber(ITEM_LIMITS.maxDosePerHa),
    maxApplicationCount: createOptionalNumber(ITEM_LIMITS.maxApplicationCount),
    openingStock: createOptionalNumber(ITEM_LIMITS.openingStock),
  });
}
