// Resolves the ids in a record to its snapshot. An empty snapshot field falls back to current
// master data, so a registration number that is added later reaches the record book.

import type { MasterDataIndex } from "./master-data";
import type { ApplicationRecord, ProductLine, RecordInput } from "./record";
import {
  getSnapshotItem,
  type OperatorSnapshot,
  type PlotSnapshot,
  type ProductSnapshot,
  type Snapshot,
} from "./snapshot";

type SnapshotOwner = { readonly snapshot: Snapshot };

/** Waiting days are absent because their rule differs; `getWaitingDays` returns them. */
export type ResolvedProduct = Omit<ProductSnapshot, "waitingDays" | "wineWaitingDays">;

export type ResolvedLine = ProductLine & { readonly product: ResolvedProduct };

export function resolvePlots(record: SnapshotOwner, masterData: MasterDataIndex): PlotSnapshot[] {
  return record.snapshot.plots.map((plot) => completePlot(plot, masterData));
}

export function resolvePlot(
  record: SnapshotOwner,
  plotId: string,
  masterData: MasterDataIndex,
): PlotSnapshot {
  return completePlot(getSnapshotItem(record.snapshot.plots, plotId), masterData);
}

export function resolveProduct(
  record: SnapshotOwner,
  productId: string,
  masterData: MasterDataIndex,
): ResolvedProduct {
  const product = getSnapshotItem(record.snapshot.products, productId);
  const current = masterData.products.get(productId);
  // Reports call this for every line of seven seasons, and a spread is several times slower.
  return {
    id: product.id,
    name: product.name,
    kind: product.kind,
    unit: product.unit,
    registrationNo: product.registrationNo ?? current?.registrationNo,
    activeIngredient: product.activeIngredient ?? current?.activeIngredient,
    nPercent: product.nPercent ?? current?.nPercent,
    copperPercent: product.copperPercent ?? current?.copperPercent,
    densityKgPerL: product.densityKgPerL ?? current?.densityKgPerL,
    maxDosePerHa: product.maxDosePerHa ?? current?.maxDosePerHa,
    maxApplicationCount: product.maxApplicationCount ?? current?.maxApplicationCount,
  };
}

export function resolveLines(
  record: RecordInput<ApplicationRecord>,
  masterData: MasterDataIndex,
): ResolvedLine[] {
  return record.lines.map((line) => ({
    ...line,
    product: resolveProduct(record, line.productId, masterData),
  }));
}

export function resolveOperator(
  record: RecordInput<ApplicationRecord>,
  masterData: MasterDataIndex,
): OperatorSnapshot {
  const operator = getSnapshotItem(record.snapshot.operators, record.operatorId);
  const current = masterData.operators.get(operator.id);
  return { ...operator, certificateNo: operator.certificateNo ?? current?.certificateNo };
}

function completePlot(plot: PlotSnapshot, masterData: MasterDataIndex): PlotSnapshot {
  const current = masterData.plots.get(plot.id);
  // The species and variety of a plot that was replanted with another crop do not apply.
  const currentPlanting = current?.crop === plot.crop ? current : undefined;
  return {
    ...plot,
    variety: plot.variety || (currentPlanting?.variety ?? ""),
    eppoCode: plot.eppoCode ?? currentPlanting?.eppoCode,
    parcelNo: plot.parcelNo ?? current?.parcelNo,
  };
}
