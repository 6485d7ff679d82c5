import { indexById } from "@/domain/collections";
import { compareNewestFirst } from "@/domain/record-index";
import { resolveOperator } from "@/domain/record-references";
import { listApplications } from "@/domain/season-report/plot-records";
import type { PlotTotals } from "@/domain/season-report/plot-totals";
import type { OperatorSnapshot } from "@/domain/snapshot";
import { getPlotSpecies } from "@/domain/species";
import { compareByName } from "@/domain/text";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, joinTables, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import { createAreaColumn, createPlotColumns } from "./shared-columns";

/** `plotTotals` has one entry for each plot that is active or was used in the season. */
export function createMasterDataSheet(
  context: BookContext,
  plotTotals: readonly PlotTotals[],
): WorkbookSheet {
  const { t } = context;
  return createTableSheet(context, {
    name: t("recordBook.masterData.name"),
    legend: t("recordBook.masterData.legend"),
    table: joinTables(
      createTable(createPlotDetailColumns(context), plotTotals),
      createTable(createOperatorColumns(context), listSeasonOperators(context)),
    ),
  });
}

function createPlotDetailColumns(context: BookContext): TableColumn<PlotTotals>[] {
  const { t } = context;
  return [
    ...createPlotColumns(context),
    {
      header: t("recordBook.column.eppoCode"),
      width: 9,
      getValue: (row) => getPlotSpecies(row.plot),
    },
    createAreaColumn(context),
    {
      header: t("recordBook.column.plantingYear"),
      width: 13,
      format: NUMBER_FORMATS.general,
      getValue: (row) => getPlantingYear(row.plot.id, context),
    },
  ];
}

function createOperatorColumns({ t }: BookContext): TableColumn<OperatorSnapshot>[] {
  return [
    { header: t("recordBook.column.operator"), width: 20, getValue: (row) => row.name },
    {
      header: t("recordBook.column.certificateNo"),
      width: 16,
      getValue: (row) => row.certificateNo,
    },
  ];
}

/** Snapshots have no planting year, and the year of a later replanting does not apply. */
function getPlantingYear(plotId: string, { book, season }: BookContext): number | undefined {
  const plot = book.masterData.plots.get(plotId);
  return plot !== undefined && plot.plantingYear <= season ? plot.plantingYear : undefined;
}

/** An operator with applications is listed as the newest one describes them. */
function listSeasonOperators({ book, season }: BookContext): OperatorSnapshot[] {
  const activeOperators = [...book.masterData.operators.values()].filter(({ active }) => active);
  const usedOperators = listApplications(book, season)
    .sort(compareNewestFirst)
    .reverse()
    .map((record) => resolveOperator(record, book.masterData));
  return [...indexById([...activeOperators, ...usedOperators]).values()].sort(compareByName);
}
