import { sumAreaHa } from "@/domain/amounts";
import { exceedsMaxDose } from "@/domain/label-limits";
import type { ApplicationRecord, EnteredDose } from "@/domain/record";
import { resolveLines, resolveOperator } from "@/domain/record-references";
import { joinDetails, type Localization } from "@/i18n/localization";

import type { PresentationContext, RecordDetail } from "../record-presenter";
import type { LinePreview } from "./application-preview";

type Named = { readonly name: string };

/** Returns "Captan 80 WG +2" for three items and a `visibleCount` of 1. */
export function formatNames(items: readonly Named[], visibleCount = items.length): string {
  const names = items
    .slice(0, visibleCount)
    .map(({ name }) => name)
    .join(", ");
  return items.length > visibleCount ? `${names} +${items.length - visibleCount}` : names;
}

/** Returns the name of a single plot, or the number of plots. */
export function formatPlotSummary(plots: readonly Named[], { t }: Localization): string {
  return plots.length === 1 ? formatNames(plots) : t("terms.count.plots", { count: plots.length });
}

export function formatEnteredDose(
  { value, unit, basis, concentrationFactor }: EnteredDose,
  { formatNumber }: Localization,
): string {
  const dose = `${formatNumber(value)} ${unit}/${basis}`;
  return concentrationFactor === undefined
    ? dose
    : `${dose} × ${formatNumber(concentrationFactor)}`;
}

export function listDoseNotices(
  { product, dosePerHa = 0 }: Pick<LinePreview, "product" | "dosePerHa">,
  { t, formatNumber }: Localization,
): string[] {
  const maximum = formatNumber(product.maxDosePerHa ?? 0);
  return exceedsMaxDose(dosePerHa, product)
    ? [t("spray.maxDoseExceeded", { maximum, unit: product.unit })]
    : [];
}

export function listApplicationDetails(
  record: ApplicationRecord,
  { book, localization }: PresentationContext,
): RecordDetail[] {
  const { t, formatAmount, formatArea } = localization;
  const { plots } = record.snapshot;
  return [
    [t("application.plots"), joinDetails(formatNames(plots), `${formatArea(sumAreaHa(plots))} ha`)],
    ...resolveLines(record, book.masterData).map(
      ({ product, enteredDose, dosePerHa, totalAmount }): RecordDetail => [
        product.name,
        joinDetails(
          enteredDose && formatEnteredDose(enteredDose, localization),
          formatEnteredDose({ value: dosePerHa, unit: product.unit, basis: "ha" }, localization),
          t("application.total", { amount: formatAmount(totalAmount), unit: product.unit }),
        ),
      ],
    ),
    [t("application.operator"), resolveOperator(record, book.masterData).name],
  ];
}
