import { findRestrictedDeliveries } from "@/domain/harvest-restriction";
import type { RecordInput, SprayRecord } from "@/domain/record";
import { getSnapshotItem } from "@/domain/snapshot";
import { joinDetails } from "@/i18n/localization";

import type { SaveWarning } from "../form/record-form-definition";
import type { PresentationContext } from "../record-presenter";
import { formatRestriction } from "../restriction-text";

/** Warns if `spray` puts a delivery that is already recorded inside its waiting period. */
export function findSprayWarning(
  spray: RecordInput<SprayRecord>,
  context: PresentationContext,
): SaveWarning | undefined {
  const {
    book,
    today,
    localization: { t, formatShortDate },
  } = context;
  const restrictedDeliveries = findRestrictedDeliveries(book, spray);
  if (restrictedDeliveries.length === 0) {
    return undefined;
  }
  return {
    title: t("spray.warning.title", { count: restrictedDeliveries.length }),
    message: t("spray.warning.message"),
    causes: restrictedDeliveries.map(({ delivery, restriction }) => ({
      id: delivery.id,
      title: joinDetails(
        t("harvestDelivery.noteNoValue", { noteNo: delivery.noteNo }),
        delivery.receiver,
      ),
      subtitle: joinDetails(
        t("spray.warning.deliveredFrom", {
          date: formatShortDate(delivery.date, today),
          plot: getSnapshotItem(delivery.snapshot.plots, delivery.plotId).name,
        }),
        formatRestriction(restriction, context),
      ),
    })),
  };
}
