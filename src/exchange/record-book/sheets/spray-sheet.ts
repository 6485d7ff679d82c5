import { getTreatedAreaPercent } from "@/domain/amounts";
import { getPlotSpecies } from "@/domain/species";
import type { WaitingPeriod } from "@/domain/waiting-period";
import { listSprayRows, type SprayRow } from "@/exchange/season-rows/application-rows";
import type { WorkbookSheet } from "@/exchange/xlsx/write-workbook";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import { createTable, type CellValue, type TableColumn } from "../layout/table";
import { createTableSheet } from "../layout/table-sheet";
import { createDoseColumns } from "./shared-columns";

export function createSpraySheet(context: BookContext): WorkbookSheet {
  const { book, season, t } = context;
  const rows = listSprayRows(book, season);
  return createTableSheet(context, {
    name: t("recordBook.sprays.name"),
    legend: formatLegend(rows, context),
    table: createTable(createColumns(context), rows, {
      getGroupKey: (row) => row.record.id,
      textIndent: 0,
    }),
  });
}

function createColumns(context: BookContext): TableColumn<SprayRow>[] {
  const { dateFormat, dateTimeFormat, t } = context;
  return [
    {
      header: t("recordBook.column.dateAndTime"),
      isCentered: true,
      width: 15.4,
      format: dateTimeFormat,
      getValue: ({ record: { date, time } }) => ({ date, time }),
    },
    {
      header: t("recordBook.column.plotAndVariety"),
      width: 16,
      getValue: ({ plot }) => `${plot.name}\n${plot.variety}`.trimEnd(),
    },
    {
      header: t("recordBook.column.parcelNo"),
      hasVerticalHeader: true,
      width: 6.6,
      getValue: (row) => row.plot.parcelNo,
    },
    {
      header: t("recordBook.column.eppoCode"),
      isCentered: true,
      width: 7.5,
      getValue: (row) => getPlotSpecies(row.plot),
    },
    {
      header: t("recordBook.column.bbchStage"),
      isCentered: true,
      hasVerticalHeader: true,
      width: 3.4,
      getValue: (row) => row.record.bbchStage,
    },
    {
      header: t("recordBook.column.treatedAreaPercent"),
      hasVerticalHeader: true,
      width: 5.2,
      format: NUMBER_FORMATS.general,
      getValue: (row) => getTreatedAreaPercent(row.record),
    },
    {
      header: t("recordBook.column.treatedArea"),
      hasVerticalHeader: true,
      width: 6.5,
      format: NUMBER_FORMATS.area,
      getValue: (row) => row.treatedAreaHa,
    },
    {
      header: t("recordBook.column.product"),
      width: 14,
      getValue: (row) => row.line.product.name,
    },
    {
      header: t("recordBook.column.registrationNo"),
      width: 7.2,
      isIdentifier: true,
      getValue: (row) => row.line.product.registrationNo,
    },
    {
      header: t("recordBook.column.activeIngredient"),
      width: 13,
      getValue: (row) => row.line.product.activeIngredient,
    },
    ...createDoseColumns(context),
    {
      header: t("recordBook.column.water"),
      hasVerticalHeader: true,
      width: 5.2,
      format: NUMBER_FORMATS.general,
      getValue: (row) => row.record.waterLPerHa,
    },
    { header: t("recordBook.column.target"), width: 11.8, getValue: (row) => row.record.target },
    { header: t("recordBook.column.operator"), width: 10.4, getValue: (row) => row.operator.name },
    { header: t("recordBook.column.weather"), width: 9.5, getValue: (row) => row.record.weather },
    {
      header: t("recordBook.column.waitingDays"),
      isCentered: true,
      width: 9.4,
      format: NUMBER_FORMATS.general,
      getValue: ({ waitingDays }) =>
        typeof waitingDays === "number" ? waitingDays : t(`recordBook.waiting.${waitingDays}`),
    },
    {
      header: t("recordBook.column.earliestHarvest"),
      isCentered: true,
      width: 10.4,
      format: dateFormat,
      getValue: (row) => getEarliestHarvestValue(row.period, context),
      isEmphasized: () => true,
    },
  ];
}

/** A lower bound is text, so that neither a reader nor a formula takes it for a clear date. */
function getEarliestHarvestValue(
  { longest, unknownProducts }: WaitingPeriod,
  { formatNumericDate, t }: BookContext,
): CellValue {
  const date = longest?.earliestHarvestDate;
  if (unknownProducts.length === 0) {
    return date === undefined ? t("recordBook.waiting.none") : { date };
  }
  return date === undefined
    ? t("recordBook.waiting.unknown")
    : t("recordBook.waiting.lowerBound", { date: formatNumericDate(date) });
}

function formatLegend(rows: readonly SprayRow[], { t }: BookContext): string {
  const eppoCodes = new Set(rows.flatMap((row) => getPlotSpecies(row.plot) ?? []));
  const species = Array.from(eppoCodes, (code) => `${code} = ${t(`terms.species.${code}`)}.`);
  return [t("recordBook.sprays.legend"), ...species].join(" ");
}
