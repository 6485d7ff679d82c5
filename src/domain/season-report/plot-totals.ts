import { calculateNitrogenKgPerHa } from "../amounts";
import { groupBy } from "../collections";
import type { FarmBook } from "../farm-book";
import type { LocalDate } from "../local-date";
import { listActivePrimaryPlots } from "../primary-plot";
import type { HarvestDelivery } from "../record";
import { getSnapshotItem, type PlotSnapshot, type ProductSnapshot } from "../snapshot";
import { compareByName } from "../text";
import { calculatePlotDosePerHa, sumContentByPlot } from "./applied-content";
import { createCopperPeriodLookup, type CopperPeriod } from "./copper-period";
import {
  groupByPlot,
  listApplications,
  listPlotRecords,
  resolvePrimaryPlot,
  type PlotRecord,
} from "./plot-records";
import { createProductUnitKey } from "./product-unit-key";
import { sumAmounts } from "./sum-amounts";

const KG_PER_TONNE = 1000;

export type ProductUse = {
  readonly product: ProductSnapshot;
  readonly applicationCount: number;
  /** In `product.unit` per hectare of the whole plot. */
  readonly amountPerHa: number;
  readonly lastDate: LocalDate;
};

/** One plot's season. All figures are rounded to 3 decimals. */
export type PlotTotals = {
  /** As the season's newest record describes it, or from master data if there is no record. */
  readonly plot: PlotSnapshot;
  /** Newest first. */
  readonly records: readonly PlotRecord[];
  readonly sprayCount: number;
  readonly nitrogenKgPerHa: number;
  readonly copperKgPerHa: number;
  readonly copperPeriod: CopperPeriod;
  readonly harvestKg: number;
  readonly yieldTonnesPerHa: number;
  /** The most recently used product is first. */
  readonly productUses: readonly ProductUse[];
};

/**
 * Returns, ordered by name, the totals of each plot that has records in `season` or is active and
 * was planted by then. Plots that denote the same land are one entry.
 */
export function calculatePlotTotals(book: FarmBook, season: number): PlotTotals[] {
  const { masterData } = book;
  const recordsByPlot = groupByPlot(listPlotRecords(book, season), masterData);
  const applications = listApplications(book, season);
  const nitrogenByPlot = sumContentByPlot(applications, masterData, calculateNitrogenKgPerHa);
  const getCopperPeriod = createCopperPeriodLookup(book, season);

  const recordedPlots = [...recordsByPlot].map(([plotId, [newestRecord]]) =>
    resolvePrimaryPlot(newestRecord, plotId, masterData),
  );
  const unrecordedPlots = listActivePrimaryPlots(masterData).filter(
    (plot) => !recordsByPlot.has(plot.id) && plot.plantingYear <= season,
  );

  return [...recordedPlots, ...unrecordedPlots].sort(compareByName).map((plot) => {
    const records: readonly PlotRecord[] = recordsByPlot.get(plot.id) ?? [];
    const deliveries = records.filter((record) => record.type === "harvestDelivery");
    const copperPeriod = getCopperPeriod(plot.id);
    return {
      plot,
      records,
      sprayCount: records.filter((record) => record.type === "spray").length,
      nitrogenKgPerHa: nitrogenByPlot.get(plot.id) ?? 0,
      copperKgPerHa: copperPeriod.seasons.at(-1)?.kgPerHa ?? 0,
      copperPeriod,
      harvestKg: sumAmounts(deliveries, (delivery) => delivery.quantityKg),
      yieldTonnesPerHa: sumAmounts(deliveries, calculateTonnesPerHa),
      productUses: listProductUses(records),
    };
  });
}

function calculateTonnesPerHa({ quantityKg, snapshot, plotId }: HarvestDelivery): number {
  return quantityKg / KG_PER_TONNE / getSnapshotItem(snapshot.plots, plotId).areaHa;
}

function listProductUses(records: readonly PlotRecord[]): ProductUse[] {
  const doses = records
    .filter((record) => record.type !== "harvestDelivery")
    .flatMap((record) =>
      record.lines.map((line) => ({
        product: getSnapshotItem(record.snapshot.products, line.productId),
        date: record.date,
        amountPerHa: calculatePlotDosePerHa(record, line),
      })),
    );
  return [...groupBy(doses, (dose) => createProductUnitKey(dose.product)).values()].map(
    (productDoses) => ({
      product: productDoses[0].product,
      applicationCount: productDoses.length,
      amountPerHa: sumAmounts(productDoses, (dose) => dose.amountPerHa),
      lastDate: productDoses[0].date,
    }),
  );
}
