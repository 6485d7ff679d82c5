import {
  listFertilizationRows,
  type FertilizationRow,
} from "@/exchange/season-rows/application-rows";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import {
  createAreaColumn,
  createDateColumn,
  createDoseColumns,
  createPlotColumns,
} from "./shared-columns";

export function createFertilizationSheet(context: BookContext): WorkbookSheet {
  const { book, season, t } = context;
  const rows = listFertilizationRows(book, season);
  return createTableSheet(context, {
    name: t("recordBook.fertilizations.name"),
    legend: t("recordBook.fertilizations.legend"),
    table: createTable(createColumns(context), rows, { getGroupKey: (row) => row.record.id }),
  });
}

function createColumns(context: BookContext): TableColumn<FertilizationRow>[] {
  const { t } = context;
  return [
    createDateColumn(context),
    ...createPlotColumns(context),
    createAreaColumn(context),
    {
      header: t("recordBook.column.method"),
      width: 14,
      getValue: (row) => t(`terms.fertilizationMethod.${row.record.method}`),
    },
    { header: t("recordBook.column.product"), width: 21, getValue: (row) => row.line.product.name },
    ...createDoseColumns(context),
    {
      header: t("recordBook.column.nPercent"),
      width: 6,
      format: NUMBER_FORMATS.oneDecimal,
      getValue: (row) => row.line.product.nPercent,
    },
    {
      header: t("recordBook.column.nitrogen"),
      width: 8,
      format: NUMBER_FORMATS.oneDecimal,
      getValue: (row) => row.nitrogenKgPerHa,
    },
    { header: t("recordBook.column.operator"), width: 15, getValue: (row) => row.operator.name },
  ];
}
