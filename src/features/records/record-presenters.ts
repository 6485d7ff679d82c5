import type { RecordOfType, RecordType } from "@/domain/record";

import { fertilizationPresenter } from "./fertilization/fertilization-presenter";
import { deliveryPresenter } from "./harvest-delivery/delivery-presenter";
import { purchasePresenter } from "./purchase/purchase-presenter";
import type { RecordPresenter } from "./record-presenter";
import { sprayPresenter } from "./spray/spray-presenter";

const PRESENTERS: { readonly [Type in RecordType]: RecordPresenter<RecordOfType<Type>> } = {
  spray: sprayPresenter,
  fertilization: fertilizationPresenter,
  harvestDelivery: deliveryPresenter,
  purchase: purchasePresenter,
};

export function getPresenter<Type extends RecordType>(
  type: Type,
): RecordPresenter<RecordOfType<Type>> {
  return PRESENTERS[type];
}
