import type { HarvestRestriction } from "@/domain/harvest-restriction";

import type { PresentationContext } from "./record-presenter";

/** Returns "No harvest before 22 Aug" or "Waiting period unknown". */
export function formatRestriction(
  { status, period }: Pick<HarvestRestriction, "status" | "period">,
  { localization, today }: PresentationContext,
): string {
  const { t, formatShortDate } = localization;
  return status === "waiting" && period.longest !== undefined
    ? t("terms.noHarvestBefore", {
        date: formatShortDate(period.longest.earliestHarvestDate, today),
      })
    : t("terms.waitingPeriodUnknown");
}
