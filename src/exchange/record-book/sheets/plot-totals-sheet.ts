import {
  COPPER_LIMIT_KG_PER_HA,
  COPPER_PERIOD_SEASON_COUNT,
} from "@/domain/season-report/copper-period";
import type { PlotTotals } from "@/domain/season-report/plot-totals";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import { createAreaColumn, createPlotColumns } from "./shared-columns";

const COPPER_RULE = { limit: COPPER_LIMIT_KG_PER_HA, seasonCount: COPPER_PERIOD_SEASON_COUNT };

export function createPlotTotalsSheet(
  context: BookContext,
  plotTotals: readonly PlotTotals[],
): WorkbookSheet {
  const { t } = context;
  return createTableSheet(context, {
    name: t("recordBook.plotTotals.name"),
    legend: t("recordBook.plotTotals.legend", COPPER_RULE),
    table: createTable(createColumns(context), plotTotals),
  });
}

function createColumns(context: BookContext): TableColumn<PlotTotals>[] {
  const { t } = context;
  return [
    ...createPlotColumns(context),
    createAreaColumn(context),
    {
      header: t("recordBook.column.sprayCount"),
      width: 12,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.sprayCount,
    },
    {
      header: t("recordBook.column.nitrogen"),
      width: 9,
      format: NUMBER_FORMATS.oneDecimal,
      getValue: (row) => row.nitrogenKgPerHa,
    },
    {
      header: t("recordBook.column.harvestKg"),
      width: 11,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.harvestKg,
    },
    {
      header: t("recordBook.column.yield"),
      width: 10,
      format: NUMBER_FORMATS.oneDecimal,
      getValue: (row) => row.yieldTonnesPerHa,
    },
    {
      header: t("recordBook.column.copper"),
      width: 10,
      format: NUMBER_FORMATS.amount,
      getValue: (row) => row.copperKgPerHa,
    },
    {
      header: t("recordBook.column.periodCopper", COPPER_RULE),
      width: 14,
      format: NUMBER_FORMATS.amount,
      getValue: (row) => row.copperPeriod.totalKgPerHa,
    },
    {
      header: t("recordBook.column.recordedSeasonCount"),
      width: 13,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.copperPeriod.recordedSeasonCount,
    },
    {
      header: t("recordBook.column.remark"),
      width: 16,
      getValue: (row) =>
        row.copperPeriod.isAboveLimit
          ? t("recordBook.plotTotals.copperAboveLimit", COPPER_RULE)
          : undefined,
      isEmphasized: (row) => row.copperPeriod.isAboveLimit,
    },
  ];
}
