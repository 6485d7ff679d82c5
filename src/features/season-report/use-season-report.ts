import { weakMapMemoize } from "@reduxjs/toolkit";
import { useIsFocused } from "expo-router";

import type { FarmBook } from "@/domain/farm-book";
import { getSeason, type LocalDate } from "@/domain/local-date";
import { auditSeason } from "@/domain/season-report/audit";
import type { AuditFinding } from "@/domain/season-report/audit-finding";
import {
  listHarvestClearances,
  type HarvestClearance,
} from "@/domain/season-report/harvest-clearance";
import { calculatePlotTotals, type PlotTotals } from "@/domain/season-report/plot-totals";
import { calculateStock, type StockBalance } from "@/domain/season-report/stock";
import { useAppSelector } from "@/store/hooks";
import { selectFarmBook } from "@/store/records/record-selectors";
import { selectSeason, selectToday } from "@/store/session-slice";

export type ReportScope = {
  readonly book: FarmBook;
  readonly season: number;
  readonly today: LocalDate;
  readonly isPastSeason: boolean;
};

// A list and its detail screen share one calculation.
const getPlotTotals = weakMapMemoize(calculatePlotTotals);
const getStock = weakMapMemoize(calculateStock);
const getClearances = weakMapMemoize(listHarvestClearances);
const getFindings = weakMapMemoize((book: FarmBook, season: number) =>
  auditSeason({
    book,
    season,
    plotTotals: getPlotTotals(book, season),
    stock: getStock(book, season),
  }),
);

export function useReportScope(): ReportScope {
  const isFocused = useIsFocused();
  // A hidden screen keeps its book, so that a save does not wait for reports that nobody sees.
  const book = useAppSelector(selectFarmBook, (previous, next) => !isFocused || previous === next);
  const season = useAppSelector(selectSeason);
  const today = useAppSelector(selectToday);
  return { book, season, today, isPastSeason: season < getSeason(today) };
}

export function usePlotTotals(): readonly PlotTotals[] {
  const { book, season } = useReportScope();
  return getPlotTotals(book, season);
}

export function useStock(): readonly StockBalance[] {
  const { book, season } = useReportScope();
  return getStock(book, season);
}

export function useHarvestClearances(): readonly HarvestClearance[] {
  const { book, today } = useReportScope();
  return getClearances(book, today);
}

export function useAuditFindings(): readonly AuditFinding[] {
  const { book, season } = useReportScope();
  return getFindings(book, season);
}
