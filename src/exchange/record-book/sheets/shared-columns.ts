import type { EnteredDose, FarmRecord } from "@/domain/record";
import type { PlotSnapshot } from "@/domain/snapshot";
import type { ApplicationRow } from "@/exchange/season-rows/application-rows";

import { NUMBER_FORMATS, type BookContext } from "../book-context";
import type { TableColumn } from "../layout/table";

type RecordRow = { readonly record: FarmRecord };
type PlotRow = { readonly plot: PlotSnapshot };

export function createDateColumn({ dateFormat, t }: BookContext): TableColumn<RecordRow> {
  return {
    header: t("recordBook.column.date"),
    isCentered: true,
    width: 11,
    format: dateFormat,
    getValue: ({ record: { date } }) => ({ date }),
  };
}

export function createPlotColumns({ formatCrop, t }: BookContext): TableColumn<PlotRow>[] {
  return [
    { header: t("recordBook.column.plot"), width: 17, getValue: (row) => row.plot.name },
    { header: t("recordBook.column.parcelNo"), width: 10.8, getValue: (row) => row.plot.parcelNo },
    { header: t("recordBook.column.crop"), width: 12, getValue: (row) => formatCrop(row.plot) },
    { header: t("recordBook.column.variety"), width: 16.5, getValue: (row) => row.plot.variety },
  ];
}

export function createAreaColumn({ t }: BookContext): TableColumn<PlotRow> {
  return {
    header: t("recordBook.column.area"),
    width: 8,
    format: NUMBER_FORMATS.area,
    getValue: (row) => row.plot.areaHa,
  };
}

export function createDoseColumns(context: BookContext): TableColumn<ApplicationRow>[] {
  const { t } = context;
  return [
    {
      header: t("recordBook.column.enteredDose"),
      width: 9,
      getValue: ({ line }) => line.enteredDose && formatEnteredDose(line.enteredDose, context),
    },
    {
      header: t("recordBook.column.dosePerHa"),
      width: 7,
      format: NUMBER_FORMATS.dose,
      getValue: ({ line }) => line.dosePerHa,
    },
    {
      header: t("recordBook.column.amount"),
      width: 8,
      format: NUMBER_FORMATS.amount,
      getValue: (row) => row.amount,
    },
    {
      header: t("recordBook.column.unit"),
      isCentered: true,
      hasVerticalHeader: true,
      width: 3.4,
      getValue: ({ line }) => line.product.unit,
    },
  ];
}

/** "250 ml/ha", or "50 g/hl, 3×" with a concentration factor. */
function formatEnteredDose(
  { value, unit, basis, concentrationFactor = 1 }: EnteredDose,
  { formatNumberInput }: BookContext,
): string {
  const dose = `${formatNumberInput(value)} ${unit}/${basis}`;
  return concentrationFactor === 1 ? dose : `${dose}, ${formatNumberInput(concentrationFactor)}×`;
}
