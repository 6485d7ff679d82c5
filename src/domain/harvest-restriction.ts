import { weakMapMemoize } from "@reduxjs/toolkit";

import { groupByEach } from "./collections";
import type { FarmBook } from "./farm-book";
import type { FarmProfile } from "./farm-profile";
import { getSeason, type LocalDate } from "./local-date";
import type { Crop, MasterDataIndex } from "./master-data";
import { createPlotMatcher, getPlotMatchKey, type PlotMatcher } from "./plot-matching";
import type { HarvestDelivery, RecordInput, SprayRecord } from "./record";
import { getSnapshotItem, type PlotSnapshot } from "./snapshot";
import { compareCodeUnits } from "./text";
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

// `listRecords` returns the same array until a record changes, so a season is indexed once.
const indexSpraysByPlot = weakMapMemoize((sprays: readonly SprayRecord[]) =>
  groupByEach(sprays, (spray) =>
    spray.snapshot.plots.flatMap((plot) => [plot.id, getPlotMatchKey(plot)]),
  ),
);

// Date arithmetic dominates a check, and each spray is checked for many plots and deliveries.
const getWaitingPeriod = weakMapMemoize(
  (masterData: MasterDataIndex, profile: FarmProfile, crop: Crop, spray: Spray) =>
    calculateWaitingPeriod(spray, crop, { masterData, profile }),
);

/** Returns the restrictions on `plot` at `harvestDate`. The one that ends last is first. */
export function findHarvestRestrictions(
  book: FarmBook,
  plot: PlotSnapshot,
  harvestDate: LocalDate,
): HarvestRestriction[] {
  const season = getSeason(harvestDate);
  // A waiting period lasts at most one year, so it starts in this season or the previous one.
  return findPlotRestrictions(book, plot, [season, season - 1], () => harvestDate);
}

/** Like `findHarvestRestrictions`, but includes the restrictions of sprays dated after `today`. */
export function findUnexpiredRestrictions(
  book: FarmBook,
  plot: PlotSnapshot,
  today: LocalDate,
): HarvestRestriction[] {
  const season = getSeason(today);
  return findPlotRestrictions(book, plot, [season + 1, season, season - 1], (spray) =>
    spray.date > today ? spray.date : today,
  );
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
      const matcher = createPlotMatcher(plot, book.masterData);
      const restriction = findSprayRestriction(book, spray, matcher, delivery.date);
      return restriction === undefined ? [] : { delivery, restriction };
    });
}

function findPlotRestrictions(
  book: FarmBook,
  plot: PlotSnapshot,
  seasons: readonly number[],
  getHarvestDate: (spray: Spray) => LocalDate,
): HarvestRestriction[] {
  const matcher = createPlotMatcher(plot, book.masterData);
  const sprays = seasons.flatMap((season) => {
    const spraysByPlot = indexSpraysByPlot(book.listRecords("spray", season));
    return matcher.lookupKeys.flatMap((key) => spraysByPlot.get(key) ?? []);
  });
  return [...new Set(sprays)]
    .map((spray) => findSprayRestriction(book, spray, matcher, getHarvestDate(spray)))
    .filter((restriction) => restriction !== undefined)
    .sort(compareLatestEndFirst);
}

function findSprayRestriction(
  book: FarmBook,
  spray: Spray,
  matcher: PlotMatcher,
  harvestDate: LocalDate,
): HarvestRestriction | undefined {
  // If the plot's crop was corrected after the spray, the longer of both crops' periods applies.
  const crops = spray.snapshot.plots
    .filter(matcher.isMatch)
    .flatMap((plot) => [plot.crop, book.masterData.plots.get(plot.id)?.crop ?? plot.crop]);
  return [...new Set(crops)]
    .flatMap((crop): HarvestRestriction[] => {
      const period = getWaitingPeriod(book.masterData, book.profile, crop, spray);
      const status = getClearanceStatus(spray.date, period, harvestDate);
      return status === "clear" ? [] : [{ status, spray, period }];
    })
    .sort(compareLatestEndFirst)[0];
}

function compareLatestEndFirst(first: HarvestRestriction, second: HarvestRestriction): number {
  return compareCodeUnits(getEndDate(second), getEndDate(first));
}

function getEndDate(restriction: HarvestRestriction): LocalDate {
  return restriction.period.longest?.earliestHarvestDate ?? restriction.spray.date;
}
