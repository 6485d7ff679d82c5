import { indexById } from "../collections";
import type { FarmBook } from "../farm-book";
import { findUnexpiredRestrictions, type HarvestRestriction } from "../harvest-restriction";
import type { LocalDate } from "../local-date";
import { listActivePrimaryPlots } from "../primary-plot";
import type { PlotSnapshot, ProductSnapshot } from "../snapshot";
import { compareByName, compareCodeUnits } from "../text";
import type { ClearanceStatus, WaitingPeriod } from "../waiting-period";

const STATUS_ORDER: readonly ClearanceStatus[] = ["unknown", "waiting", "clear"];

export type RunningPeriod = NonNullable<WaitingPeriod["longest"]> &
  Pick<HarvestRestriction, "spray">;

export type HarvestClearance = {
  readonly plot: PlotSnapshot;
  /** "unknown" takes precedence over "waiting", because the unknown period may end later. */
  readonly status: ClearanceStatus;
  /** The known period that ends last. If `status` is "unknown", its end is only a lower bound. */
  readonly runningPeriod?: RunningPeriod;
  /** The recently sprayed pesticides that have no waiting days. */
  readonly unknownProducts: readonly ProductSnapshot[];
};

/** A spray that is dated after `today` already restricts its plots. */
export function calculateHarvestClearance(
  book: FarmBook,
  plot: PlotSnapshot,
  today: LocalDate,
): HarvestClearance {
  const restrictions = findUnexpiredRestrictions(book, plot, today);
  const waiting = restrictions.find((restriction) => restriction.status === "waiting");
  const runningPeriod = waiting?.period.longest && {
    ...waiting.period.longest,
    spray: waiting.spray,
  };
  const unknownProducts = [
    ...indexById(restrictions.flatMap(({ period }) => period.unknownProducts)).values(),
  ];
  const status = unknownProducts.length > 0 ? "unknown" : (waiting?.status ?? "clear");
  return { plot, status, runningPeriod, unknownProducts };
}

/** Returns the clearance of each active plot: unknown, then waiting by end date, then clear. */
export function listHarvestClearances(book: FarmBook, today: LocalDate): HarvestClearance[] {
  return listActivePrimaryPlots(book.masterData)
    .map((plot) => calculateHarvestClearance(book, plot, today))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        compareCodeUnits(getEndDate(first), getEndDate(second)) ||
        compareByName(first.plot, second.plot),
    );
}

function getEndDate(clearance: HarvestClearance): string {
  return clearance.runningPeriod?.earliestHarvestDate ?? "";
}
