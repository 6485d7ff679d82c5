import { z } from "zod";

import { groupBy, indexById } from "./collections";
import { fieldRevisionsSchema, mergeFields, type FieldRevisions } from "./field-revisions";
import { MAX_AREA_HA, MAX_WAITING_DAYS, MIN_AREA_HA, MIN_PLANTING_YEAR } from "./limits";
import { EPPO_CODES } from "./species";
import { requiredTextSchema, textSchema } from "./text";

export const CROPS = ["fruit", "wine"] as const;
export const PRODUCT_KINDS = ["pesticide", "foliarFertilizer", "fertilizer"] as const;
export const PRODUCT_UNITS = ["kg", "l"] as const;

export type Crop = (typeof CROPS)[number];
export type ProductKind = (typeof PRODUCT_KINDS)[number];
export type ProductUnit = (typeof PRODUCT_UNITS)[number];

const waitingDaysSchema = z.int().min(0).max(MAX_WAITING_DAYS);
const percentSchema = z.number().min(0).max(100);

const itemSchema = z.object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  active: z.boolean(),
  source: z.enum(["file", "manual"]),
  ...fieldRevisionsSchema.shape,
});

export const plotSchema = itemSchema.extend({
  crop: z.enum(CROPS),
  variety: textSchema,
  areaHa: z.number().min(MIN_AREA_HA).max(MAX_AREA_HA),
  /** Input code also rejects a year after the current one. Stored data does not depend on a clock. */
  plantingYear: z.int().min(MIN_PLANTING_YEAR),
  eppoCode: z.enum(EPPO_CODES).optional(),
  parcelNo: requiredTextSchema.optional(),
});

export const productSchema = itemSchema.extend({
  kind: z.enum(PRODUCT_KINDS),
  unit: z.enum(PRODUCT_UNITS),
  registrationNo: requiredTextSchema.optional(),
  waitingDays: waitingDaysSchema.optional(),
  /** Overrides `waitingDays` on wine plots. */
  wineWaitingDays: waitingDaysSchema.optional(),
  activeIngredient: requiredTextSchema.optional(),
  nPercent: percentSchema.optional(),
  copperPercent: percentSchema.optional(),
  densityKgPerL: z.number().positive().optional(),
  /** In `unit` per hectare. */
  maxDosePerHa: z.number().positive().optional(),
  /** Per plot and season. */
  maxApplicationCount: z.int().positive().optional(),
  /** In `unit`, before the farm's first record. */
  openingStock: z.number().nonnegative().optional(),
});

export const operatorSchema = itemSchema.extend({
  certificateNo: requiredTextSchema.optional(),
});

export const masterDataSchema = z.object({
  plots: z.array(plotSchema),
  products: z.array(productSchema),
  operators: z.array(operatorSchema),
});

export type Plot = z.infer<typeof plotSchema>;
export type Product = z.infer<typeof productSchema>;
export type Operator = z.infer<typeof operatorSchema>;

type ItemByCollection = { plots: Plot; products: Product; operators: Operator };

export const MASTER_DATA_COLLECTIONS = ["plots", "products", "operators"] as const;

export type MasterDataCollection = (typeof MASTER_DATA_COLLECTIONS)[number];

export type MasterDataItem<Collection extends MasterDataCollection = MasterDataCollection> =
  ItemByCollection[Collection];

export type MasterData = { [Collection in MasterDataCollection]: MasterDataItem<Collection>[] };

/** The fields of an item that a form or a workbook row supplies. */
export type ItemInput<Item extends MasterDataItem> = Omit<
  Item,
  "active" | "source" | keyof FieldRevisions
>;

/** The content of a master data workbook. */
export type MasterDataInput = {
  [Collection in MasterDataCollection]: ItemInput<MasterDataItem<Collection>>[];
};

export type MasterDataIndex = {
  readonly [Collection in MasterDataCollection]: ReadonlyMap<string, MasterDataItem<Collection>>;
};

export const EMPTY_MASTER_DATA: MasterData = { plots: [], products: [], operators: [] };

export function indexMasterData(masterData: MasterData): MasterDataIndex {
  return {
    plots: indexById(masterData.plots),
    products: indexById(masterData.products),
    operators: indexById(masterData.operators),
  };
}

export function mergeMasterData(sources: readonly MasterData[]): MasterData {
  return {
    plots: mergeItems(sources.flatMap((source) => source.plots)),
    products: mergeItems(sources.flatMap((source) => source.products)),
    operators: mergeItems(sources.flatMap((source) => source.operators)),
  };
}

function mergeItems<Item extends MasterDataItem>(items: readonly Item[]): Item[] {
  return [...groupBy(items, (item) => item.id).values()].map((copies) =>
    copies.reduce((merged, copy) => mergeFields(merged, copy)),
  );
}
