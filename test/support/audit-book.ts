import type { FarmBook } from "@/domain/farm-book";
import { auditSeason } from "@/domain/season-report/audit";
import { calculatePlotTotals } from "@/domain/season-report/plot-totals";
import { calculateStock } from "@/domain/season-report/stock";

export function auditBook(book: FarmBook, season = 2026) {
  const plotTotals = calculatePlotTotals(book, season);
  return auditSeason({ book, season, plotTotals, stock: calculateStock(book, season) });
}
