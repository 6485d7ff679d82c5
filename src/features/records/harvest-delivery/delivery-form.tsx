import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { HarvestDelivery } from "@/domain/record";
import { createSnapshot } from "@/domain/snapshot";
import { listRecentTexts, suggestNextNoteNo } from "@/domain/suggestions";
import { ControlledNumberField, ControlledTextField } from "@/features/forms";
import { FieldRow } from "@/ui/field-row";

import { DateField } from "../form/date-field";
import { RecordFormScreen } from "../form/record-form-screen";
import { SuggestedTextField } from "../form/suggested-text-field";
import { useRecordForm } from "../form/use-record-form";
import { deliveryDefinition } from "./delivery-definition";
import { DeliveryPlotField } from "./delivery-plot-field";

export function DeliveryForm({
  editedRecord,
}: {
  readonly editedRecord?: HarvestDelivery;
}): ReactElement {
  const recordForm = useRecordForm(deliveryDefinition, { editedRecord });
  const { context, form } = recordForm;
  const {
    book,
    today,
    localization: { t },
  } = context;
  const { control } = form;
  const [plotId, brix, retainedSnapshot] = useWatch({
    control,
    name: ["plotId", "brix", "retainedSnapshot"],
  });
  const [plot] = createSnapshot(
    { plotIds: [plotId].filter(Boolean) },
    book.masterData,
    retainedSnapshot,
  ).plots;

  /** Each receiver numbers its own notes. A number that the grower typed is never replaced. */
  function updateSuggestedNoteNo(receiver: string, previousReceiver: string): void {
    const { date, noteNo } = form.getValues();
    if (noteNo === "" || noteNo === suggestNextNoteNo(book, previousReceiver, date)) {
      form.setValue("noteNo", suggestNextNoteNo(book, receiver, date));
    }
  }

  const qualityField = (
    <ControlledTextField control={control} name="quality" label={t("harvestDelivery.quality")} />
  );
  return (
    <RecordFormScreen recordForm={recordForm}>
      <DateField today={today} />
      <DeliveryPlotField plot={plot} context={context} />
      <SuggestedTextField
        name="receiver"
        label={t("harvestDelivery.receiver")}
        suggestions={listRecentTexts(book, "harvestDelivery", (delivery) => delivery.receiver)}
        onTextChanged={updateSuggestedNoteNo}
      />
      <ControlledTextField
        control={control}
        name="noteNo"
        label={t("harvestDelivery.noteNo")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <ControlledNumberField
          control={control}
          name="quantityKg"
          label={t("harvestDelivery.quantity")}
          suffix="kg"
        />
        <ControlledNumberField
          control={control}
          name="containers"
          label={t("harvestDelivery.containers")}
          isInteger
        />
      </FieldRow>
      {plot?.crop === "wine" || brix !== "" ? (
        <FieldRow>
          <ControlledNumberField
            control={control}
            name="brix"
            label={t("harvestDelivery.brix")}
            suffix="°Brix"
          />
          {qualityField}
        </FieldRow>
      ) : (
        qualityField
      )}
      <ControlledTextField
        control={control}
        name="remark"
        label={t("harvestDelivery.remark")}
        labelDetail={t("common.optional")}
        multiline
      />
    </RecordFormScreen>
  );
}
