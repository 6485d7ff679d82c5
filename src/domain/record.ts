import { z } from "zod";

import { getSeason, localDateSchema, localTimeSchema, timestampSchema } from "./local-date";
import type { ProductKind } from "./master-data";
import { revisionSchema } from "./revision";
import { snapshotSchema } from "./snapshot";
import { requiredTextSchema, textSchema } from "./text";
import { QUANTITY_UNITS } from "./units";

export const RECORD_TYPES = ["spray", "fertilization", "harvestDelivery", "purchase"] as const;
export const FERTILIZATION_METHODS = ["soil", "foliar", "fertigation"] as const;
export const DOSE_BASES = ["ha", "hl"] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export const ALLOWED_PRODUCT_KINDS: Readonly<
  Record<Exclude<RecordType, "harvestDelivery">, readonly ProductKind[]>
> = {
  spray: ["pesticide", "foliarFertilizer"],
  fertilization: ["fertilizer", "foliarFertilizer"],
  purchase: ["pesticide", "foliarFertilizer"],
};

const positiveNumberSchema = z.number().positive();

export const bbchStageSchema = z.string().regex(/^\d{2}$/);

/** A dose as typed from the label, such as 50 g/hl at threefold concentration. */
const enteredDoseSchema = z.object({
  value: positiveNumberSchema,
  unit: z.enum(QUANTITY_UNITS),
  basis: z.enum(DOSE_BASES),
  /** Applies to basis "hl" only. The default is 1. */
  concentrationFactor: positiveNumberSchema.optional(),
});

const productLineSchema = z.object({
  productId: requiredTextSchema,
  /** In the product's unit per treated hectare. */
  dosePerHa: positiveNumberSchema,
  /** In the product's unit, rounded to 3 decimals. */
  totalAmount: z.number().nonnegative(),
  enteredDose: enteredDoseSchema.optional(),
});

const commonFieldsSchema = z.object({
  id: requiredTextSchema,
  revision: revisionSchema,
  date: localDateSchema,
  season: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deviceLabel: requiredTextSchema,
  snapshot: snapshotSchema,
});

const applicationSchema = commonFieldsSchema.extend({
  plotIds: z.array(requiredTextSchema).min(1),
  lines: z.array(productLineSchema).min(1),
  operatorId: requiredTextSchema,
});

const spraySchema = applicationSchema.extend({
  type: z.literal("spray"),
  time: localTimeSchema,
  target: textSchema,
  waterLPerHa: positiveNumberSchema.optional(),
  weather: textSchema.optional(),
  bbchStage: bbchStageSchema.optional(),
  /** The default is 100. */
  treatedAreaPercent: positiveNumberSchema.max(100).optional(),
});

const fertilizationSchema = applicationSchema.extend({
  type: z.literal("fertilization"),
  method: z.enum(FERTILIZATION_METHODS),
});

const harvestDeliverySchema = commonFieldsSchema.extend({
  type: z.literal("harvestDelivery"),
  plotId: requiredTextSchema,
  noteNo: requiredTextSchema,
  receiver: requiredTextSchema,
  quantityKg: positiveNumberSchema,
  containers: z.int().positive().optional(),
  quality: textSchema.optional(),
  brix: positiveNumberSchema.optional(),
  remark: textSchema.optional(),
});

const purchaseSchema = commonFieldsSchema.extend({
  type: z.literal("purchase"),
  productId: requiredTextSchema,
  /** In `unit`, as typed. `convertToProductUnit` gives the quantity in the product's unit. */
  quantity: positiveNumberSchema,
  unit: z.enum(QUANTITY_UNITS),
  supplier: textSchema,
  documentNo: textSchema,
  batchNo: textSchema.optional(),
});

export type EnteredDose = z.infer<typeof enteredDoseSchema>;
export type ProductLine = z.infer<typeof productLineSchema>;
export type SprayRecord = z.infer<typeof spraySchema>;
export type FertilizationRecord = z.infer<typeof fertilizationSchema>;
export type HarvestDelivery = z.infer<typeof harvestDeliverySchema>;
export type Purchase = z.infer<typeof purchaseSchema>;

/** A record that applies products to plots. */
export type ApplicationRecord = SprayRecord | FertilizationRecord;
export type FarmRecord = ApplicationRecord | HarvestDelivery | Purchase;
export type RecordOfType<Type extends RecordType> = Extract<FarmRecord, { type: Type }>;

type StoreAssignedField = "revision" | "season" | "createdAt" | "updatedAt" | "deviceLabel";

/** A record as its form produces it, without the fields that the store assigns on save. */
export type RecordInput<Saved extends FarmRecord = FarmRecord> = Saved extends FarmRecord
  ? Omit<Saved, StoreAssignedField>
  : never;

export const recordSchema = z
  .discriminatedUnion("type", [
    spraySchema,
    fertilizationSchema,
    harvestDeliverySchema,
    purchaseSchema,
  ])
  .refine((record) => record.season === getSeason(record.date), "season must be the year of date")
  .refine(hasMatchingSnapshot, "snapshot must contain exactly the referenced ids, in order");

/** The permanent marker that replaces a deleted record. */
export const tombstoneSchema = z.object({
  type: z.literal("tombstone"),
  id: requiredTextSchema,
  revision: revisionSchema,
  season: z.int(),
  deletedAt: timestampSchema,
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The state of one record id at one revision. */
export type RecordVersion = FarmRecord | Tombstone;

export function isFarmRecord(version: RecordVersion): version is FarmRecord {
  return version.type !== "tombstone";
}

function hasMatchingSnapshot(record: FarmRecord): boolean {
  const { plots, products, operators } = record.snapshot;
  if (record.type === "harvestDelivery") {
    return hasIds(plots, [record.plotId]);
  }
  if (record.type === "purchase") {
    return hasIds(products, [record.productId]);
  }
  const productIds = record.lines.map((line) => line.productId);
  return (
    hasIds(plots, record.plotIds) &&
    hasIds(products, productIds) &&
    hasIds(operators, [record.operatorId])
  );
}

function hasIds(items: readonly { readonly id: string }[], ids: readonly string[]): boolean {
  return items.length === ids.length && items.every((item, index) => item.id === ids[index]);
}
