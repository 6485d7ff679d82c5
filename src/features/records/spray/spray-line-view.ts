import { findExcessApplications } from "@/domain/label-limits";
import { listWaitingPeriods } from "@/domain/waiting-period";

import type { ApplicationPreview, LinePreview } from "../application/application-preview";
import { formatNames, listDoseNotices } from "../application/application-texts";
import type { LineDescription } from "../application/product-line-row";
import type { FormContext } from "../form/record-form-definition";

const MAX_NAMED_PLOT_COUNT = 3;

export function describeSprayLine(
  line: LinePreview,
  preview: ApplicationPreview,
  context: FormContext,
): LineDescription {
  return {
    caption: formatWaitingDays(line, preview, context),
    notices: listNotices(line, preview, context),
  };
}

function formatWaitingDays(
  { product }: LinePreview,
  { date, snapshot }: ApplicationPreview,
  { book, localization: { t } }: FormContext,
): string {
  const products = snapshot.products.filter(({ id }) => id === product.id);
  const periods = listWaitingPeriods({ date, snapshot: { ...snapshot, products } }, book);
  return periods
    .map(({ crop, longest, unknownProducts }) => {
      if (periods.length > 1) {
        const textWithoutDays = t(
          unknownProducts.length > 0 ? "terms.waitingPeriodUnknown" : "spray.noWaitingPeriod",
        );
        const duration = longest
          ? t("common.dayCount", { count: longest.waitingDays })
          : textWithoutDays;
        return `${t(`terms.crop.${crop}`)}: ${duration}`;
      }
      if (longest !== undefined) {
        return t("terms.waitingPeriod", { count: longest.waitingDays });
      }
      return t(
        unknownProducts.length > 0
          ? "terms.waitingPeriodUnknown"
          : `terms.productKind.${product.kind}`,
      );
    })
    .join("\n");
}

function listNotices(
  { product, enteredDose, dosePerHa }: LinePreview,
  preview: ApplicationPreview,
  { recordId, book, localization }: FormContext,
): string[] {
  const { t } = localization;
  const notices = listDoseNotices({ product, dosePerHa }, localization);
  if (enteredDose !== undefined && dosePerHa === undefined) {
    notices.push(t("application.errors.waterRequired"));
  }
  const excessPlots = findExcessApplications(book, { ...preview, id: recordId }, product).map(
    ({ plot }) => plot,
  );
  if (excessPlots.length > 0) {
    notices.push(
      t("spray.maxApplicationsExceeded", {
        count: product.maxApplicationCount ?? 0,
        plots: formatNames(excessPlots, MAX_NAMED_PLOT_COUNT),
      }),
    );
  }
  return notices;
}
