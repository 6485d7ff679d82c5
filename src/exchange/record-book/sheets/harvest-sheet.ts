import type { HarvestRestriction } from "@/domain/harvest-restriction";
import { listDeliveryRows, type DeliveryRow } from "@/exchange/season-rows/delivery-rows";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import { createDateColumn, createPlotColumns } from "./shared-columns";

export function createHarvestSheet(context: BookContext): WorkbookSheet {
  const { book, season, t } = context;
  return createTableSheet(context, {
    name: t("recordBook.harvest.name"),
    legend: t("recordBook.harvest.legend"),
    table: createTable(createColumns(context), listDeliveryRows(book, season)),
  });
}

function createColumns(context: BookContext): TableColumn<DeliveryRow>[] {
  const { t } = context;
  return [
    createDateColumn(context),
    ...createPlotColumns(context),
    { header: t("recordBook.column.noteNo"), width: 13.5, getValue: (row) => row.record.noteNo },
    {
      header: t("recordBook.column.receiver"),
      width: 19.5,
      getValue: (row) => row.record.receiver,
    },
    {
      header: t("recordBook.column.quantityKg"),
      width: 9,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.record.quantityKg,
    },
    {
      header: t("recordBook.column.containers"),
      width: 11,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.record.containers,
    },
    { header: t("recordBook.column.quality"), width: 9.5, getValue: (row) => row.record.quality },
    {
      header: t("recordBook.column.brix"),
      width: 5.5,
      format: NUMBER_FORMATS.oneDecimal,
      getValue: (row) => row.record.brix,
    },
    { header: t("recordBook.column.remark"), width: 19.5, getValue: (row) => row.record.remark },
    {
      header: t("recordBook.column.waitingPeriod"),
      width: 26,
      getValue: (row) => formatRestriction(row.restriction, context),
      isEmphasized: (row) => row.restriction !== undefined,
    },
  ];
}

function formatRestriction(
  restriction: HarvestRestriction | undefined,
  { formatNumericDate, t }: BookContext,
): string {
  if (restriction === undefined) {
    return t("recordBook.harvest.clear");
  }
  const { longest, unknownProducts } = restriction.period;
  const sprayDate = formatNumericDate(restriction.spray.date);
  if (restriction.status === "waiting" && longest !== undefined) {
    return t("recordBook.harvest.waiting", {
      product: longest.product.name,
      sprayDate,
      harvestDate: formatNumericDate(longest.earliestHarvestDate),
    });
  }
  const product = unknownProducts.map(({ name }) => name).join(", ");
  return t("recordBook.harvest.unknown", { product, sprayDate });
}
