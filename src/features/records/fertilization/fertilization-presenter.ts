import type { FertilizationRecord } from "@/domain/record";
import { resolveLines } from "@/domain/record-references";
import { joinDetails } from "@/i18n/localization";

import {
  formatNames,
  formatPlotSummary,
  listApplicationDetails,
} from "../application/application-texts";
import type { RecordPresenter } from "../record-presenter";
import { formatNitrogen } from "./nitrogen-text";

export const fertilizationPresenter: RecordPresenter<FertilizationRecord> = {
  formatSummary: (record, { localization }) => ({
    title: formatNames(record.snapshot.products, 1),
    subtitle: joinDetails(
      localization.t(`terms.fertilizationMethod.${record.method}`),
      formatPlotSummary(record.snapshot.plots, localization),
    ),
  }),

  listDetails: (record, context) => {
    const { book, localization } = context;
    const { t } = localization;
    return [
      [t("fertilization.method"), t(`terms.fertilizationMethod.${record.method}`)],
      ...listApplicationDetails(record, context),
      [
        t("fertilization.nitrogen"),
        formatNitrogen(resolveLines(record, book.masterData), localization),
      ],
    ];
  },

  listSearchTexts: () => [],
};
