import type { Purchase } from "@/domain/record";
import { getSnapshotItem } from "@/domain/snapshot";
import { joinDetails } from "@/i18n/localization";

import { formatQuantity, type RecordPresenter } from "../record-presenter";

export const purchasePresenter: RecordPresenter<Purchase> = {
  formatSummary: (purchase, { localization }) => ({
    title: getProductName(purchase),
    subtitle: joinDetails(
      formatQuantity(purchase.quantity, purchase.unit, localization),
      purchase.supplier,
    ),
  }),

  listDetails: (purchase, { localization }) => {
    const { t } = localization;
    return [
      [t("purchase.product"), getProductName(purchase)],
      [t("purchase.quantity"), formatQuantity(purchase.quantity, purchase.unit, localization)],
      [t("purchase.supplier"), purchase.supplier],
      [t("purchase.documentNo"), purchase.documentNo],
      [t("purchase.batchNo"), purchase.batchNo],
    ];
  },

  listSearchTexts: (purchase) => [purchase.supplier, purchase.documentNo, purchase.batchNo],
};

function getProductName(purchase: Purchase): string {
  return getSnapshotItem(purchase.snapshot.products, purchase.productId).name;
}
