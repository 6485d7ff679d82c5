import { calculateCopperKgPerHa } from "../amounts";
import type { FarmBook } from "../farm-book";
import { sumContentByPlot } from "./applied-content";
import { listApplications } from "./plot-records";
import { sumAmounts } from "./sum-amounts";

/** Regulation (EU) 2018/1981 allows 28 kg of copper per hectare in seven years. */
export const COPPER_LIMIT_KG_PER_HA = 28;
export const COPPER_PERIOD_SEASON_COUNT = 7;

export type SeasonCopper = {
  readonly season: number;
  /** Absent if the plot has no spray or fertilization in `season`. */
  readonly kgPerHa?: number;
};

/** The copper on one plot in the seven seasons that end with the reported one. */
export type CopperPeriod = {
  /** Oldest first. */
  readonly seasons: readonly SeasonCopper[];
  readonly recordedSeasonCount: number;
  readonly totalKgPerHa: number;
  readonly isAboveLimit: boolean;
};

/** Reads the period that ends with `lastSeason` once, and returns a lookup by primary plot id. */
export function createCopperPeriodLookup(
  book: FarmBook,
  lastSeason: number,
): (plotId: string) => CopperPeriod {
  const firstSeason = lastSeason - COPPER_PERIOD_SEASON_COUNT + 1;
  const sumsBySeason = Array.from({ length: COPPER_PERIOD_SEASON_COUNT }, (_, index) =>
    sumContentByPlot(
      listApplications(book, firstSeason + index),
      book.masterData,
      calculateCopperKgPerHa,
    ),
  );
  return (plotId) => {
    const seasons = sumsBySeason.map((sums, index) => ({
      season: firstSeason + index,
      kgPerHa: sums.get(plotId),
    }));
    const totalKgPerHa = sumAmounts(seasons, ({ kgPerHa = 0 }) => kgPerHa);
    return {
      seasons,
      recordedSeasonCount: seasons.filter(({ kgPerHa }) => kgPerHa !== undefined).length,
      totalKgPerHa,
      isAboveLimit: totalKgPerHa > COPPER_LIMIT_KG_PER_HA,
    };
  };
}
