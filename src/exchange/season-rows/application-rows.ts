import {
  AMOUNT_DECIMAL_COUNT,
  calculateNitrogenKgPerHa,
  calculateTreatedAreaHa,
  getTreatedAreaPercent,
  sumAreaHa,
} from "@/domain/amounts";
import { roundDecimal } from "@/domain/decimal";
import type { FarmBook } from "@/domain/farm-book";
import type { MasterDataIndex } from "@/domain/master-data";
import type { ApplicationRecord, FertilizationRecord, SprayRecord } from "@/domain/record";
import {
  resolveLines,
  resolveOperator,
  resolvePlots,
  type ResolvedLine,
} from "@/domain/record-references";
import { getSnapshotItem, type OperatorSnapshot, type PlotSnapshot } from "@/domain/snapshot";
import {
  calculateWaitingPeriod,
  getWaitingDays,
  type WaitingDays,
  type WaitingPeriod,
} from "@/domain/waiting-period";

import { listRecordsOldestFirst } from "./record-order";

/** One product of an application on one of its plots. */
export type ApplicationRow<Application extends ApplicationRecord = ApplicationRecord> = {
  readonly record: Application;
  readonly plot: PlotSnapshot;
  readonly line: ResolvedLine;
  readonly operator: OperatorSnapshot;
  readonly treatedAreaHa: number;
  /** In the product's unit. The amounts of a line's plots add up to its `totalAmount`. */
  readonly amount: number;
};

export type SprayRow = ApplicationRow<SprayRecord> & {
  /** Of this row's product on this row's crop. */
  readonly waitingDays: WaitingDays;
  /** Of all products of the spray on this row's crop. */
  readonly period: WaitingPeriod;
};

export type FertilizationRow = ApplicationRow<FertilizationRecord> & {
  /** Absent if the product has no `nPercent`. */
  readonly nitrogenKgPerHa?: number;
};

export function listSprayRows(book: FarmBook, season: number): SprayRow[] {
  return listRecordsOldestFirst(book, "spray", season).flatMap((spray) => {
    const periodByCrop = {
      fruit: calculateWaitingPeriod(spray, "fruit", book),
      wine: calculateWaitingPeriod(spray, "wine", book),
    };
    return flattenApplication(spray, book.masterData).map((row) => {
      const product = getSnapshotItem(spray.snapshot.products, row.line.productId);
      return {
        ...row,
        waitingDays: getWaitingDays(product, row.plot.crop, book.masterData),
        period: periodByCrop[row.plot.crop],
      };
    });
  });
}

export function listFertilizationRows(book: FarmBook, season: number): FertilizationRow[] {
  return listRecordsOldestFirst(book, "fertilization", season)
    .flatMap((fertilization) => flattenApplication(fertilization, book.masterData))
    .map((row) => ({ ...row, nitrogenKgPerHa: calculateLineNitrogen(row.line) }));
}

function flattenApplication<Application extends ApplicationRecord>(
  record: Application,
  masterData: MasterDataIndex,
): ApplicationRow<Application>[] {
  const plots = resolvePlots(record, masterData);
  const lines = resolveLines(record, masterData);
  const operator = resolveOperator(record, masterData);
  const totalAreaHa = sumAreaHa(plots);
  let cumulativeAreaHa = 0;
  return plots.flatMap((plot) => {
    const startFraction = cumulativeAreaHa / totalAreaHa;
    cumulativeAreaHa += plot.areaHa;
    const endFraction = cumulativeAreaHa / totalAreaHa;
    const treatedAreaHa = calculateTreatedAreaHa(plot.areaHa, getTreatedAreaPercent(record));
    return lines.map((line) => {
      const amount = allocateAmount(line.totalAmount, startFraction, endFraction);
      return { record, plot, line, operator, treatedAreaHa, amount };
    });
  });
}

/** Rounds the bounds of the interval, not its size, so that adjacent parts add up exactly. */
function allocateAmount(totalAmount: number, startFraction: number, endFraction: number): number {
  return roundAmount(
    roundAmount(totalAmount * endFraction) - roundAmount(totalAmount * startFraction),
  );
}

function calculateLineNitrogen({ dosePerHa, product }: ResolvedLine): number | undefined {
  return product.nPercent === undefined
    ? undefined
    : roundAmount(calculateNitrogenKgPerHa(dosePerHa, product));
}

function roundAmount(amount: number): number {
  return roundDecimal(amount, AMOUNT_DECIMAL_COUNT);
}
