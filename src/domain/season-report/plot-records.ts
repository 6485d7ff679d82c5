import { groupByEach } from "../collections";
import type { FarmBook } from "../farm-book";
import type { MasterDataIndex } from "../master-data";
import { getPrimaryPlotId } from "../primary-plot";
import type { ApplicationRecord, HarvestDelivery } from "../record";
import { compareNewestFirst } from "../record-index";
import { resolvePlots } from "../record-references";
import { getSnapshotItem, type PlotSnapshot } from "../snapshot";

/** A record that refers to at least one plot. */
export type PlotRecord = ApplicationRecord | HarvestDelivery;

/** Returns the sprays of `season`, followed by its fertilizations. */
export function listApplications(book: FarmBook, season: number): ApplicationRecord[] {
  return [...book.listRecords("spray", season), ...book.listRecords("fertilization", season)];
}

/** Returns the applications and deliveries of `season`, newest first. */
export function listPlotRecords(book: FarmBook, season: number): PlotRecord[] {
  return [...listApplications(book, season), ...book.listRecords("harvestDelivery", season)].sort(
    compareNewestFirst,
  );
}

/** Groups by primary plot id, in the order of `records`. A record is in a group at most once. */
export function groupByPlot<Grouped extends PlotRecord>(
  records: readonly Grouped[],
  masterData: MasterDataIndex,
): Map<string, [Grouped, ...Grouped[]]> {
  return groupByEach(records, (record) =>
    record.snapshot.plots.map((plot) => getPrimaryPlotId(plot.id, masterData)),
  );
}

/** Groups by product id, in the order of `records`. */
export function groupByProduct<Grouped extends ApplicationRecord>(
  records: readonly Grouped[],
): Map<string, [Grouped, ...Grouped[]]> {
  return groupByEach(records, (record) => record.lines.map((line) => line.productId));
}

/** Returns the plot `primaryPlotId` as `record`, a member of that plot's group, describes it. */
export function resolvePrimaryPlot(
  record: PlotRecord,
  primaryPlotId: string,
  masterData: MasterDataIndex,
): PlotSnapshot {
  const plots = resolvePlots(record, masterData).map((plot) => ({
    ...plot,
    id: getPrimaryPlotId(plot.id, masterData),
  }));
  return getSnapshotItem(plots, primaryPlotId);
}
