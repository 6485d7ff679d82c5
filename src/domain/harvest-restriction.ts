import { weakMapMemoize } from "@reduxjs/toolkit";

import { groupByEach } from "./collections";
import type { FarmBook } from "./farm-book";
import type { FarmProfile } from "./farm-profile";
import { getSeason, type LocalDate } from "./local-date";
import type { Crop, MasterDataIndex } from "./master-data";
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

// `listRecords` returns the same array until a record changes, so a season is indexed once.
const indexSpraysByPlot = weakMapMemoize((sprays: readonly SprayRecord[]) =>
  groupByEach(sprays, (spray) => spray.plotIds),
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
      const plotIds = findMatchingPlotIds(plot, book.masterData);
      const restriction = findSprayRestriction(book, spray, plotIds, delivery.date);
      return restriction === undefined ? [] : { delivery, restriction };
    });
}

function findPlotRestrictions(
  book: FarmBook,
  plot: PlotSnapshot,
  seasons: readonly number[],
  getHarvestDate: (spray: Spray) => LocalDate,
): HarvestRestriction[] {
  const plotIds = findMatchingPlotIds(plot, book.masterData);
  const sprays = seasons.flatMap((season) => {
    const spraysByPlot = indexSpraysByPlot(book.listRecords("spray", season));
    return [...plotIds].flatMap((plotId) => spraysByPlot.get(plotId) ?? []);
  });
  return [...new Set(sprays)]
    .map((spray) => findSprayRestriction(book, spray, plotIds, getHarvestDate(spray)))
    .filter((restriction) => restriction !== undefined)
    .sort((first, second) => getEndDate(second).localeCompare(getEndDate(first)));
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
  const period = getWaitingPeriod(book.masterData, book.profile, sprayedPlot.crop, spray);
  const status = getClearanceStatus(spray.date, period, harvestDate);
  return status === "clear" ? undefined : { status, spray, period };
}

function getEndDate(restriction: HarvestRestriction): LocalDate {
  return restriction.period.longest?.earliestHarvestDate ?? restriction.spray.date;
}
