import type { FarmBook } from "@/domain/farm-book";
import { findHarvestRestrictions, type HarvestRestriction } from "@/domain/harvest-restriction";
import type { HarvestDelivery } from "@/domain/record";
import { resolvePlot } from "@/domain/record-references";
import type { PlotSnapshot } from "@/domain/snapshot";

import { listRecordsOldestFirst } from "./record-order";

export type DeliveryRow = {
  readonly record: HarvestDelivery;
  readonly plot: PlotSnapshot;
  /** The running period that ends last, or else an unknown one. Absent if the plot was clear. */
  readonly restriction?: HarvestRestriction;
};

export function listDeliveryRows(book: FarmBook, season: number): DeliveryRow[] {
  return listRecordsOldestFirst(book, "harvestDelivery", season).map((record) => {
    const plot = resolvePlot(record, record.plotId, book.masterData);
    const [restriction] = findHarvestRestrictions(book, plot, record.date);
    return { record, plot, restriction };
  });
}
