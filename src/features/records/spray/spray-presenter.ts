import type { SprayRecord } from "@/domain/record";
import { getClearanceStatus, listWaitingPeriods } from "@/domain/waiting-period";
import { joinDetails } from "@/i18n/localization";

import {
  formatNames,
  formatPlotSummary,
  listApplicationDetails,
} from "../application/application-texts";
import {
  formatQuantity,
  type PresentationContext,
  type RecordPresenter,
} from "../record-presenter";
import { formatRestriction } from "../restriction-text";
import { listEarliestHarvestRows } from "./earliest-harvest-view";

export const sprayPresenter: RecordPresenter<SprayRecord> = {
  formatSummary: (spray, context) => ({
    title: formatNames(spray.snapshot.products, 1),
    subtitle: joinDetails(
      spray.target,
      formatPlotSummary(spray.snapshot.plots, context.localization),
    ),
    warnings: listRunningPeriods(spray, context),
  }),

  listDetails: (spray, context) => {
    const { localization } = context;
    const { t } = localization;
    return [
      [t("spray.time"), spray.time],
      ...listApplicationDetails(spray, context),
      ...listEarliestHarvestRows(spray, context).map(({ label, value }) => [label, value] as const),
      [t("spray.target"), spray.target],
      [t("spray.water"), formatQuantity(spray.waterLPerHa, "l/ha", localization)],
      [t("spray.weather"), spray.weather],
      [t("spray.bbchCode"), spray.bbchStage],
      [t("spray.treatedShare"), formatQuantity(spray.treatedAreaPercent, "%", localization)],
    ];
  },

  listSearchTexts: (spray) => [spray.target],
};

function listRunningPeriods(spray: SprayRecord, context: PresentationContext): string[] {
  const {
    book,
    today,
    localization: { t },
  } = context;
  const periods = listWaitingPeriods(spray, book);
  // A spray that is dated tomorrow shows its waiting period already.
  const harvestDate = spray.date > today ? spray.date : today;
  return periods.flatMap((period) => {
    const status = getClearanceStatus(spray.date, period, harvestDate);
    return status === "clear"
      ? []
      : joinDetails(
          formatRestriction({ status, period }, context),
          periods.length > 1 && t(`terms.crop.${period.crop}`),
        );
  });
}
