import { listPurchaseRows, type PurchaseRow } from "@/exchange/season-rows/purchase-rows";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import { createDateColumn } from "./shared-columns";

export function createPurchaseSheet(context: BookContext): WorkbookSheet {
  const { book, season, t } = context;
  return createTableSheet(context, {
    name: t("recordBook.purchases.name"),
    legend: t("recordBook.purchases.legend"),
    table: createTable(createColumns(context), listPurchaseRows(book, season)),
  });
}

function createColumns(context: BookContext): TableColumn<PurchaseRow>[] {
  const { t } = context;
  return [
    createDateColumn(context),
    { header: t("recordBook.column.product"), width: 30, getValue: (row) => row.product.name },
    {
      header: t("recordBook.column.kind"),
      width: 20,
      getValue: (row) => t(`terms.productKind.${row.product.kind}`),
    },
    {
      header: t("recordBook.column.registrationNo"),
      width: 12,
      getValue: (row) => row.product.registrationNo,
    },
    {
      header: t("recordBook.column.activeIngredient"),
      width: 26,
      getValue: (row) => row.product.activeIngredient,
    },
    {
      header: t("recordBook.column.quantity"),
      width: 11,
      format: NUMBER_FORMATS.amount,
      getValue: (row) => row.record.quantity,
    },
    {
      header: t("recordBook.column.unit"),
      isCentered: true,
      width: 8,
      getValue: (row) => row.record.unit,
    },
    { header: t("recordBook.column.supplier"), width: 26, getValue: (row) => row.record.supplier },
    {
      header: t("recordBook.column.documentNo"),
      width: 17,
      getValue: (row) => row.record.documentNo,
    },
    { header: t("recordBook.column.batchNo"), width: 15, getValue: (row) => row.record.batchNo },
  ];
}
