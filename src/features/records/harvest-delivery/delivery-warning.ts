import { findHarvestRestrictions, type HarvestRestriction } from "@/domain/harvest-restriction";
import { countDaysBetween } from "@/domain/local-date";
import type { HarvestDelivery, RecordInput } from "@/domain/record";
import { getSnapshotItem } from "@/domain/snapshot";
import { joinDetails } from "@/i18n/localization";

import { formatNames } from "../application/application-texts";
import type { SaveWarning } from "../form/record-form-definition";
import type { PresentationContext } from "../record-presenter";

/** Warns if `delivery` falls inside a running or unknown waiting period, and names the sprays. */
export function findDeliveryWarning(
  delivery: RecordInput<HarvestDelivery>,
  context: PresentationContext,
): SaveWarning | undefined {
  const {
    book,
    today,
    localization: { t, formatShortDate },
  } = context;
  const plot = getSnapshotItem(delivery.snapshot.plots, delivery.plotId);
  const restrictions = findHarvestRestrictions(book, plot, delivery.date);
  if (restrictions.length === 0) {
    return undefined;
  }
  const causes = restrictions.flatMap((restriction) => listCauses(restriction, context));
  const endDate = restrictions.find(({ status }) => status === "waiting")?.period.longest
    ?.earliestHarvestDate;
  if (endDate === undefined) {
    return {
      title: t("terms.waitingPeriodUnknown"),
      message: t("harvestDelivery.warning.unknownMessage", { plot: plot.name }),
      causes,
    };
  }
  const hasUnknownPeriod = restrictions.some(({ period }) => period.unknownProducts.length > 0);
  return {
    title: t("harvestDelivery.warning.title", { count: countDaysBetween(delivery.date, endDate) }),
    message: t(`harvestDelivery.warning.${hasUnknownPeriod ? "lowerBoundMessage" : "message"}`, {
      plot: plot.name,
      date: formatShortDate(endDate, today),
    }),
    causes,
  };
}

/** A spray gives one cause for its longest running period and one for its unknown periods. */
function listCauses(
  { status, spray, period }: HarvestRestriction,
  { today, localization: { t, formatShortDate } }: PresentationContext,
): SaveWarning["causes"] {
  const date = formatShortDate(spray.date, today);
  const sprayText = spray.target
    ? t("harvestDelivery.warning.sprayedAgainst", { date, target: spray.target })
    : t("harvestDelivery.warning.sprayed", { date });
  const causes = [];
  if (status === "waiting" && period.longest !== undefined) {
    const { product, waitingDays } = period.longest;
    causes.push({
      id: spray.id,
      title: product.name,
      subtitle: joinDetails(sprayText, t("harvestDelivery.warning.waits", { count: waitingDays })),
    });
  }
  if (period.unknownProducts.length > 0) {
    causes.push({
      id: `${spray.id}:unknown`,
      title: formatNames(period.unknownProducts),
      subtitle: joinDetails(sprayText, t("terms.waitingPeriodUnknown")),
    });
  }
  return causes;
}
