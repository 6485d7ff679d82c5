import { groupBy } from "../collections";
import { createDeliveryNoteKey } from "../delivery-note";
import type { FarmBook } from "../farm-book";
import type { ApplicationRecord } from "../record";
import { resolveProduct } from "../record-references";
import type { AuditFinding } from "./audit-finding";
import { groupByProduct } from "./plot-records";
import type { PlotTotals } from "./plot-totals";

/** The form blocks a duplicate note, but two devices can each save one while they are offline. */
export function auditDeliveryNotes(book: FarmBook, season: number): AuditFinding[] {
  return [...groupBy(book.listRecords("harvestDelivery", season), createDeliveryNoteKey).values()]
    .filter((records) => records.length > 1)
    .map((records) => ({ kind: "duplicateDelivery", records }));
}

/**
 * Finds a product that several devices recorded on one plot and date. Records that share more
 * than one plot or product are still one finding.
 */
export function auditDuplicateApplications(
  book: FarmBook,
  plotTotals: readonly PlotTotals[],
): AuditFinding[] {
  const findingsByRecordIds = new Map<string, AuditFinding>();
  for (const totals of plotTotals) {
    for (const [productId, records] of groupByDateAndProduct(totals)) {
      if (records.some((record) => record.deviceLabel !== records[0].deviceLabel)) {
        findingsByRecordIds.set(records.map((record) => record.id).join(), {
          kind: "duplicateApplication",
          plot: totals.plot,
          product: resolveProduct(records[0], productId, book.masterData),
          records,
        });
      }
    }
  }
  return [...findingsByRecordIds.values()];
}

function groupByDateAndProduct(
  totals: PlotTotals,
): [productId: string, records: [ApplicationRecord, ...ApplicationRecord[]]][] {
  const applications = totals.records.filter((record) => record.type !== "harvestDelivery");
  return [...groupBy(applications, (record) => record.date).values()].flatMap((records) => [
    ...groupByProduct(records),
  ]);
}
