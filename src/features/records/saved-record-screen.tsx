import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { NotFoundScreen } from "@/features/shell";
import { useLocalization } from "@/i18n/use-localization";
import { useAppStore } from "@/store/hooks";
import { selectRecord, selectSyncState } from "@/store/records/record-selectors";

import { FertilizationForm } from "./fertilization/fertilization-form";
import { DeliveryForm } from "./harvest-delivery/delivery-form";
import { PurchaseForm } from "./purchase/purchase-form";
import { ReadOnlyRecordScreen } from "./read-only-record-screen";
import { SprayForm } from "./spray/spray-form";

export function SavedRecordScreen(): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return <SavedRecord key={recordId} recordId={recordId} />;
}

function SavedRecord({ recordId }: { readonly recordId: string }): ReactElement {
  const { t } = useLocalization();
  const store = useAppStore();
  // Read once, so the form stays mounted while it deletes its record and closes.
  const [record] = useState(() => selectRecord(store.getState(), recordId));
  const [isReadOnly] = useState(() => selectSyncState(store.getState(), recordId) === undefined);

  if (record === undefined) {
    return (
      <NotFoundScreen
        title={t("recordForm.notFound.title")}
        message={t("recordForm.notFound.message")}
      />
    );
  }
  if (isReadOnly) {
    return <ReadOnlyRecordScreen record={record} />;
  }
  switch (record.type) {
    case "spray":
      return <SprayForm editedRecord={record} />;
    case "fertilization":
      return <FertilizationForm editedRecord={record} />;
    case "harvestDelivery":
      return <DeliveryForm editedRecord={record} />;
    case "purchase":
      return <PurchaseForm editedRecord={record} />;
  }
}
