import type { FarmBook } from "../farm-book";
import { findHarvestRestrictions, type HarvestRestriction } from "../harvest-restriction";
import type { HarvestDelivery, SprayRecord } from "../record";
import { resolvePlot } from "../record-references";
import type { PlotSnapshot } from "../snapshot";
import { auditDeliveryNotes, auditDuplicateApplications } from "./audit-duplicates";
import type { AuditFinding } from "./audit-finding";
import { auditApplicationCounts, auditCopper, auditDoses } from "./audit-limits";
import { auditRequiredField } from "./audit-required-fields";
import type { PlotTotals } from "./plot-totals";
import type { StockBalance } from "./stock";

/** `plotTotals` and `stock` are those of `book` and `season`, which the caller also displays. */
export type AuditInput = {
  readonly book: FarmBook;
  readonly season: number;
  readonly plotTotals: readonly PlotTotals[];
  readonly stock: readonly StockBalance[];
};

type CheckedDelivery = {
  readonly delivery: HarvestDelivery;
  readonly plot: PlotSnapshot;
  readonly restrictions: readonly HarvestRestriction[];
};

/** Returns the season's findings, with the most serious kind first. */
export function auditSeason({ book, season, plotTotals, stock }: AuditInput): AuditFinding[] {
  const sprays = book.listRecords("spray", season);
  const deliveries = book.listRecords("harvestDelivery", season).map((delivery) => {
    const plot = resolvePlot(delivery, delivery.plotId, book.masterData);
    return { delivery, plot, restrictions: findHarvestRestrictions(book, plot, delivery.date) };
  });
  // An unknown waiting period from the previous season also affects this season's deliveries.
  const restrictingSprays = deliveries.flatMap(({ restrictions }) =>
    restrictions.map(({ spray }) => spray),
  );

  return [
    ...deliveries.flatMap(auditDeliveryDate),
    ...auditDoses(book, season),
    ...plotTotals.flatMap((totals) => auditApplicationCounts(book, totals)),
    ...plotTotals.flatMap(auditCopper),
    ...auditDeliveryNotes(book, season),
    ...auditDuplicateApplications(book, plotTotals),
    ...auditRequiredField(book, [...new Set([...sprays, ...restrictingSprays])], "waitingDays"),
    ...auditRequiredField(book, sprays, "registrationNo"),
    ...auditRequiredField(book, sprays, "certificateNo"),
    ...auditRequiredField(book, sprays, "eppoCode"),
    ...auditRequiredField(book, sprays, "parcelNo"),
    ...sprays.flatMap(auditTarget),
    ...stock.flatMap(auditStockBalance),
  ];
}

function auditDeliveryDate({ delivery, plot, restrictions }: CheckedDelivery): AuditFinding[] {
  const longest = restrictions.find(({ status }) => status === "waiting")?.period.longest;
  return longest ? [{ kind: "earlyDelivery", delivery, plot, ...longest }] : [];
}

function auditTarget(spray: SprayRecord): AuditFinding[] {
  const product = spray.snapshot.products.find(({ kind }) => kind === "pesticide");
  return product && spray.target === "" ? [{ kind: "missingTarget", spray, product }] : [];
}

function auditStockBalance(balance: StockBalance): AuditFinding[] {
  return balance.hasShortfall ? [{ kind: "stockShortfall", balance }] : [];
}
