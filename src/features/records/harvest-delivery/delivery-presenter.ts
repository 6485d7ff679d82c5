import { sumBy } from "@/domain/collections";
import { findHarvestRestrictions } from "@/domain/harvest-restriction";
import type { HarvestDelivery } from "@/domain/record";
import { resolvePlot } from "@/domain/record-references";
import { joinDetails } from "@/i18n/localization";

import { formatQuantity, type RecordPresenter } from "../record-presenter";

export const deliveryPresenter: RecordPresenter<HarvestDelivery> = {
  formatSummary: (delivery, { book, localization }) => {
    const { t } = localization;
    const plot = resolvePlot(delivery, delivery.plotId, book.masterData);
    const restrictions = findHarvestRestrictions(book, plot, delivery.date);
    const isTooEarly = restrictions.some(({ status }) => status === "waiting");
    return {
      title: `${formatQuantity(delivery.quantityKg, "kg", localization)} ${plot.variety || plot.name}`,
      subtitle: joinDetails(
        t("harvestDelivery.noteNoValue", { noteNo: delivery.noteNo }),
        delivery.receiver,
      ),
      warnings:
        restrictions.length === 0
          ? []
          : [t(isTooEarly ? "harvestDelivery.insideWaitingPeriod" : "terms.waitingPeriodUnknown")],
    };
  },

  listDetails: (delivery, { book, localization }) => {
    const { t, formatCrop } = localization;
    const plot = resolvePlot(delivery, delivery.plotId, book.masterData);
    return [
      [t("harvestDelivery.plot"), joinDetails(plot.name, formatCrop(plot), plot.variety)],
      [t("harvestDelivery.noteNo"), delivery.noteNo],
      [t("harvestDelivery.receiver"), delivery.receiver],
      [t("harvestDelivery.quantity"), formatQuantity(delivery.quantityKg, "kg", localization)],
      [t("harvestDelivery.containers"), formatQuantity(delivery.containers, "", localization)],
      [t("harvestDelivery.quality"), delivery.quality],
      [t("harvestDelivery.brix"), formatQuantity(delivery.brix, "°Brix", localization)],
      [t("harvestDelivery.remark"), delivery.remark],
    ];
  },

  listSearchTexts: (delivery) => [delivery.noteNo, delivery.receiver, delivery.remark],

  formatMonthTotal: (deliveries, localization) =>
    formatQuantity(
      sumBy(deliveries, (delivery) => delivery.quantityKg),
      "kg",
      localization,
    ),
};
