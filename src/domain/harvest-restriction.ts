import type { FarmBook } from "./farm-book";
import { getSeason, type LocalDate } from "./local-date";
import { findMatchingPlotIds } from "./plot-matching";
import type { HarvestDelivery, RecordInput, SprayRecord } from "./record";
import { getSnapshotItem, type PlotSnapshot } from "./snapshot";
import { calculateWaitingPeriod, getClearanceStatus, type WaitingPeriod } from "./waiting-period";

type Spray = RecordInput<SprayRecord>;

/** A spray whose waiting period has not ended, or is unknown, on one plot and date. */
export type HarvestRestriction = {
  readonly status: "waiting" | "unknown";
  readonly spray: Spray;
  readonly period: WaitingPeriod;
};

export type RestrictedDelivery = {
  readonly delivery: HarvestDelivery;
  readonly restriction: HarvestRestriction;
};

/** Returns the restrictions on `plot` at `harvestDate`. The one that ends last is first. */
export function findHarvestRestrictions(
  book: FarmBook,
  plot: PlotSnapshot,
  harvestDate: LocalDate,
): HarvestRestriction[] {
  const plotIds = findMatchingPlotIds(plot, book.masterData);
  const season = getSeason(harvestDate);
  // A waiting period lasts at most one year, so it starts in this season or the previous one.
  return [...book.listRecords("spray", season), ...book.listRecords("spray", season - 1)]
    .flatMap((spray) => findSprayRestriction(book, spray, plotIds, harvestDate) ?? [])
    .sort((first, second) => getEndDate(second).localeCompare(getEndDate(first)));
}

/** Returns the recorded deliveries that fall inside the waiting period of `spray`, newest first. */
export function findRestrictedDeliveries(book: FarmBook, spray: Spray): RestrictedDelivery[] {
  const season = getSeason(spray.date);
  const deliveries = [
    ...book.listRecords("harvestDelivery", season + 1),
    ...book.listRecords("harvestDelivery", season),
  ];
  return deliveries
    .filter((delivery) => delivery.date >= spray.date)
    .flatMap((delivery) => {
      const plot = getSnapshotItem(delivery.snapshot.plots, delivery.plotId);
      const plotIds = findMatchingPlotIds(plot, book.masterData);
      const restriction = findSprayRestriction(book, spray, plotIds, delivery.date);
      return restriction === undefined ? [] : { delivery, restriction };
    });
}

function findSprayRestriction(
  book: FarmBook,
  spray: Spray,
  plotIds: ReadonlySet<string>,
  harvestDate: LocalDate,
): HarvestRestriction | undefined {
  const sprayedPlot = spray.snapshot.plots.find((plot) => plotIds.has(plot.id));
  if (sprayedPlot === undefined) {
    return undefined;
  }
  const period = calculateWaitingPeriod(spray, sprayedPlot.crop, book);
  const status = getClearanceStatus(spray.date, period, harvestDate);
  return status === "clear" ? undefined : { status, spray, period };
}

function getEndDate(restriction: HarvestRestriction): LocalDate {
  return restriction.period.longest?.earliestHarvestDate ?? restriction.spray.date;
}
