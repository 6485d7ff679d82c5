import type { FarmBook } from "../farm-book";
import { exceedsMaxApplications, exceedsMaxDose } from "../label-limits";
import { resolveLines, resolveProduct } from "../record-references";
import type { AuditFinding } from "./audit-finding";
import { groupByProduct } from "./plot-records";
import type { PlotTotals } from "./plot-totals";

export function auditDoses(book: FarmBook, season: number): AuditFinding[] {
  return book.listRecords("spray", season).flatMap((spray) =>
    resolveLines(spray, book.masterData)
      .filter((line) => exceedsMaxDose(line.dosePerHa, line.product))
      .map((line) => ({ kind: "excessDose", spray, line })),
  );
}

export function auditApplicationCounts(book: FarmBook, totals: PlotTotals): AuditFinding[] {
  const sprays = totals.records.filter((record) => record.type === "spray");
  return [...groupByProduct(sprays)].flatMap(([productId, records]) => {
    const product = resolveProduct(records[0], productId, book.masterData);
    return exceedsMaxApplications(records.length, product)
      ? { kind: "excessApplications", plot: totals.plot, product, records }
      : [];
  });
}

export function auditCopper({ plot, copperPeriod }: PlotTotals): AuditFinding[] {
  const { isAboveLimit, totalKgPerHa } = copperPeriod;
  return isAboveLimit ? [{ kind: "excessCopper", plot, totalKgPerHa }] : [];
}
