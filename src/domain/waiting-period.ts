import type { FarmBook } from "./farm-book";
import { MAX_WAITING_DAYS } from "./limits";
import { addCalendarDays, type LocalDate } from "./local-date";
import { CROPS, type Crop, type MasterDataIndex } from "./master-data";
import type { ProductSnapshot, Snapshot } from "./snapshot";

/** The parts of a saved or partly entered spray that determine its waiting period. */
export type WaitingPeriodSource = { readonly date: LocalDate; readonly snapshot: Snapshot };

export type WaitingRules = Pick<FarmBook, "masterData" | "profile">;

/** "unknown" is a pesticide without waiting days. "none" is a fertilizer without waiting days. */
export type WaitingDays = number | "unknown" | "none";

/** The waiting period that one spray causes on one crop. */
export type WaitingPeriod = {
  readonly crop: Crop;
  /** The longest known period. It is absent if no product of the spray has waiting days. */
  readonly longest?: {
    readonly product: ProductSnapshot;
    readonly waitingDays: number;
    readonly earliestHarvestDate: LocalDate;
  };
  /** Pesticides without waiting days. If there are any, `longest` is only a lower bound. */
  readonly unknownProducts: readonly ProductSnapshot[];
};

export type ClearanceStatus = "clear" | "waiting" | "unknown";

/** Returns the longer of the values in the snapshot `product` and in current master data. */
export function getWaitingDays(
  product: ProductSnapshot,
  crop: Crop,
  masterData: MasterDataIndex,
): WaitingDays {
  const current = masterData.products.get(product.id) ?? product;
  const snapshotDays = getLabelWaitingDays(product, crop);
  const currentDays = getLabelWaitingDays(current, crop);
  if (snapshotDays === undefined && currentDays === undefined) {
    return product.kind === "pesticide" || current.kind === "pesticide" ? "unknown" : "none";
  }
  return Math.max(snapshotDays ?? 0, currentDays ?? 0);
}

export function calculateWaitingPeriod(
  spray: WaitingPeriodSource,
  crop: Crop,
  { masterData, profile }: WaitingRules,
): WaitingPeriod {
  const unknownProducts: ProductSnapshot[] = [];
  let longest: { product: ProductSnapshot; waitingDays: number } | undefined;
  for (const product of spray.snapshot.products) {
    const waitingDays = getWaitingDays(product, crop, masterData);
    if (waitingDays === "unknown") {
      unknownProducts.push(product);
    } else if (waitingDays !== "none" && waitingDays > (longest?.waitingDays ?? -1)) {
      longest = { product, waitingDays };
    }
  }
  if (longest === undefined) {
    return { crop, unknownProducts };
  }
  const extraDayCount = profile.hasExtraWaitingDay ? 1 : 0;
  const earliestHarvestDate = addCalendarDays(spray.date, longest.waitingDays + extraDayCount);
  return { crop, unknownProducts, longest: { ...longest, earliestHarvestDate } };
}

/**
 * Returns one period for each crop of `spray`, or a single period if all its crops wait equally.
 * While a form has no plots selected, both crops are considered.
 */
export function listWaitingPeriods(
  spray: WaitingPeriodSource,
  rules: WaitingRules,
): WaitingPeriod[] {
  const { plots } = spray.snapshot;
  const periods = CROPS.filter(
    (crop) => plots.length === 0 || plots.some((plot) => plot.crop === crop),
  ).map((crop) => calculateWaitingPeriod(spray, crop, rules));
  const [first, second] = periods;
  return first && second && hasEqualDuration(first, second) ? [first] : periods;
}

/** A known period that has not ended takes precedence over an unknown one. */
export function getClearanceStatus(
  sprayDate: LocalDate,
  period: WaitingPeriod,
  harvestDate: LocalDate,
): ClearanceStatus {
  if (harvestDate < sprayDate) {
    return "clear";
  }
  if (period.longest !== undefined && harvestDate < period.longest.earliestHarvestDate) {
    return "waiting";
  }
  const isUnknown =
    period.unknownProducts.length > 0 && harvestDate < addCalendarDays(sprayDate, MAX_WAITING_DAYS);
  return isUnknown ? "unknown" : "clear";
}

function getLabelWaitingDays(product: ProductSnapshot, crop: Crop): number | undefined {
  return crop === "wine" ? (product.wineWaitingDays ?? product.waitingDays) : product.waitingDays;
}

function hasEqualDuration(first: WaitingPeriod, second: WaitingPeriod): boolean {
  return (
    first.longest?.waitingDays === second.longest?.waitingDays &&
    first.unknownProducts.length === second.unknownProducts.length
  );
}
