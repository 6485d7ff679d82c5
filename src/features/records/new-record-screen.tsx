import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "@/features/shell";
import { useAppSelector } from "@/store/hooks";
import { selectRecord } from "@/store/records/record-selectors";

import { FertilizationForm } from "./fertilization/fertilization-form";
import { DeliveryForm } from "./harvest-delivery/delivery-form";
import { PurchaseForm } from "./purchase/purchase-form";
import { SprayForm } from "./spray/spray-form";

type NewRecordParams = { type?: string; repeatedId?: string; productId?: string };

export function NewRecordScreen(): ReactElement {
  const { type, repeatedId = "", productId } = useLocalSearchParams<NewRecordParams>();
  const repeated = useAppSelector((state) => selectRecord(state, repeatedId));
  switch (type) {
    case "spray":
      return <SprayForm repeatedRecord={repeated?.type === type ? repeated : undefined} />;
    case "fertilization":
      return <FertilizationForm repeatedRecord={repeated?.type === type ? repeated : undefined} />;
    case "harvestDelivery":
      return <DeliveryForm />;
    case "purchase":
      return <PurchaseForm presetProductId={productId} />;
    default:
      return <NotFoundScreen />;
  }
}
