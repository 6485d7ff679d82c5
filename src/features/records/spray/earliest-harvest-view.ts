import {
  listWaitingPeriods,
  type WaitingPeriod,
  type WaitingPeriodSource,
} from "@/domain/waiting-period";
import { joinDetails } from "@/i18n/localization";

import type { PresentationContext } from "../record-presenter";

export type EarliestHarvestRow = {
  readonly label: string;
  readonly value: string;
  readonly hasWaitingPeriod: boolean;
};

/** Returns one row, or one for each crop if the crops wait differently. */
export function listEarliestHarvestRows(
  spray: WaitingPeriodSource,
  context: PresentationContext,
): EarliestHarvestRow[] {
  const { t } = context.localization;
  const periods =
    spray.snapshot.products.length === 0 ? [] : listWaitingPeriods(spray, context.book);
  return periods.map((period) => ({
    label: joinDetails(
      t("spray.earliestHarvest"),
      periods.length > 1 && t(`terms.crop.${period.crop}`),
    ),
    value: formatEarliestHarvest(period, context),
    hasWaitingPeriod: period.longest !== undefined || period.unknownProducts.length > 0,
  }));
}

function formatEarliestHarvest(
  { longest, unknownProducts }: WaitingPeriod,
  { localization, today }: PresentationContext,
): string {
  const { t, formatRelativeDate, formatShortDate } = localization;
  if (longest === undefined) {
    return unknownProducts.length > 0 ? t("spray.harvestUnknown") : t("spray.noWaitingPeriod");
  }
  return unknownProducts.length > 0
    ? t("spray.harvestUnknownAfter", { date: formatShortDate(longest.earliestHarvestDate, today) })
    : formatRelativeDate(longest.earliestHarvestDate, today);
}
