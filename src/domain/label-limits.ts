import type { FarmBook } from "./farm-book";
import { getSeason } from "./local-date";
import { findMatchingPlotIds } from "./plot-matching";
import type { SprayRecord } from "./record";
import type { ResolvedProduct } from "./record-references";
import type { PlotSnapshot } from "./snapshot";

type SprayIdentity = Pick<SprayRecord, "id" | "date" | "snapshot">;

export type ExcessApplication = { readonly plot: PlotSnapshot; readonly applicationCount: number };

export function exceedsMaxDose(dosePerHa: number, product: ResolvedProduct): boolean {
  return product.maxDosePerHa !== undefined && dosePerHa > product.maxDosePerHa;
}

export function exceedsMaxApplications(
  applicationCount: number,
  product: ResolvedProduct,
): boolean {
  return (
    product.maxApplicationCount !== undefined && applicationCount > product.maxApplicationCount
  );
}

/** Returns the plots of `spray` on which `product` exceeds its applications, counting `spray`. */
export function findExcessApplications(
  book: FarmBook,
  spray: SprayIdentity,
  product: ResolvedProduct,
): ExcessApplication[] {
  if (product.maxApplicationCount === undefined) {
    return [];
  }
  const otherSprays = book
    .listRecords("spray", getSeason(spray.date))
    .filter(
      ({ id, lines }) => id !== spray.id && lines.some((line) => line.productId === product.id),
    );
  return spray.snapshot.plots
    .map((plot) => {
      const plotIds = findMatchingPlotIds(plot, book.masterData);
      const plotSprays = otherSprays.filter((other) => other.plotIds.some((id) => plotIds.has(id)));
      return { plot, applicationCount: plotSprays.length + 1 };
    })
    .filter(({ applicationCount }) => exceedsMaxApplications(applicationCount, product));
}
