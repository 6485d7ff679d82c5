import { calculateStock, type StockBalance } from "@/domain/season-report/stock";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";

const QUANTITY_FIELDS = [
  "openingQuantity",
  "purchasedQuantity",
  "usedQuantity",
  "closingQuantity",
] as const;

export function createStockSheet(context: BookContext): WorkbookSheet {
  const { book, season, t } = context;
  return createTableSheet(context, {
    name: t("recordBook.stock.name"),
    legend: t("recordBook.stock.legend"),
    table: createTable(createColumns(context), calculateStock(book, season)),
  });
}

function createColumns({ t }: BookContext): TableColumn<StockBalance>[] {
  return [
    { header: t("recordBook.column.product"), width: 44, getValue: (row) => row.product.name },
    {
      header: t("recordBook.column.kind"),
      width: 24,
      getValue: (row) => t(`terms.productKind.${row.product.kind}`),
    },
    ...QUANTITY_FIELDS.map((field) => ({
      header: t(`recordBook.column.${field}`),
      width: 16,
      format: NUMBER_FORMATS.amount,
      getValue: (row: StockBalance) => row[field],
    })),
    {
      header: t("recordBook.column.unit"),
      isCentered: true,
      width: 8,
      getValue: (row) => row.product.unit,
    },
    {
      header: t("recordBook.column.remark"),
      width: 36,
      getValue: (row) => (row.hasShortfall ? t("recordBook.stock.shortfall") : undefined),
      isEmphasized: (row) => row.hasShortfall,
    },
  ];
}
