import Plant02Icon from "@hugeicons/core-free-icons/Plant02Icon";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { FERTILIZATION_METHODS, type FertilizationRecord } from "@/domain/record";
import { joinDetails } from "@/i18n/localization";
import { ChipGroup } from "@/ui/chip-group";
import { Field } from "@/ui/field";

import { buildApplicationPreview, type LinePreview } from "../application/application-preview";
import { listDoseNotices } from "../application/application-texts";
import { OperatorField } from "../application/operator-field";
import { PlotsField } from "../application/plots-field";
import type { LineDescription } from "../application/product-line-row";
import { ProductLinesField } from "../application/product-lines-field";
import { OmittedItemsNotice, RepeatButton } from "../application/repeat-controls";
import { repeatApplication } from "../application/repetition";
import { DateField } from "../form/date-field";
import type { FormContext } from "../form/record-form-definition";
import { RecordFormScreen } from "../form/record-form-screen";
import { SummaryRow } from "../form/summary-row";
import { useFormValues } from "../form/use-form-values";
import { useRecordForm } from "../form/use-record-form";
import { formatQuantity } from "../record-presenter";
import { fertilizationDefinition, type FertilizationValues } from "./fertilization-definition";
import { formatNitrogen } from "./nitrogen-text";

type FertilizationFormProps = {
  readonly editedRecord?: FertilizationRecord;
  readonly repeatedRecord?: FertilizationRecord;
};
type ContextProps = { readonly context: FormContext };

export function FertilizationForm({
  editedRecord,
  repeatedRecord,
}: FertilizationFormProps): ReactElement {
  const recordForm = useRecordForm(fertilizationDefinition, {
    editedRecord,
    applyPreset:
      repeatedRecord &&
      ((values, context) => ({
        ...repeatApplication(values, repeatedRecord, context),
        method: repeatedRecord.method,
      })),
  });
  return (
    <RecordFormScreen
      recordForm={recordForm}
      headerAction={editedRecord && <RepeatButton record={editedRecord} />}
      summary={<NitrogenSummary context={recordForm.context} />}
    >
      {repeatedRecord && <OmittedItemsNotice record={repeatedRecord} />}
      <FertilizationFields context={recordForm.context} />
    </RecordFormScreen>
  );
}

function FertilizationFields({ context }: ContextProps): ReactElement {
  const { book, today, localization } = context;
  const { t } = localization;
  const { field: methodField } = useController<FertilizationValues, "method">({ name: "method" });
  const preview = buildApplicationPreview(useFormValues<FertilizationValues>(), {}, context);

  function describeLine(line: LinePreview): LineDescription {
    const { kind, nPercent } = line.product;
    const content = formatQuantity(nPercent, "% N", localization) || t(`terms.productKind.${kind}`);
    const notices = listDoseNotices(line, localization);
    if (book.masterData.products.get(line.product.id)?.waitingDays) {
      notices.push(t("fertilization.waitingDaysIgnored"));
    }
    return { caption: joinDetails(content, formatNitrogen([line], localization)), notices };
  }

  return (
    <>
      <DateField today={today} />
      <PlotsField type="fertilization" book={book} />
      <Field label={t("fertilization.method")}>
        <ChipGroup
          accessibilityLabel={t("fertilization.method")}
          options={FERTILIZATION_METHODS.map((value) => ({
            value,
            label: t(`terms.fertilizationMethod.${value}`),
          }))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </Field>
      <ProductLinesField
        type="fertilization"
        context={context}
        preview={preview}
        doseBases={["ha"]}
        describeLine={describeLine}
      />
      <OperatorField type="fertilization" operatorName={preview.snapshot.operators[0]?.name} />
    </>
  );
}

function NitrogenSummary({ context }: ContextProps): ReactElement | null {
  const preview = buildApplicationPreview(useFormValues<FertilizationValues>(), {}, context);
  const nitrogen = formatNitrogen(preview.lines, context.localization);
  return nitrogen === undefined ? null : (
    <SummaryRow
      icon={Plant02Icon}
      label={context.localization.t("fertilization.nitrogen")}
      value={nitrogen}
    />
  );
}
