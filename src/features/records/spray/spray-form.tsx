import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon";
import type { ReactElement } from "react";

import type { SprayRecord } from "@/domain/record";

import { OmittedItemsNotice, RepeatButton } from "../application/repeat-controls";
import type { FormContext } from "../form/record-form-definition";
import { RecordFormScreen } from "../form/record-form-screen";
import { SummaryRow } from "../form/summary-row";
import { useRecordForm } from "../form/use-record-form";
import { listEarliestHarvestRows } from "./earliest-harvest-view";
import { repeatSpray, sprayDefinition } from "./spray-definition";
import { SprayFields } from "./spray-fields";
import { useSprayPreview } from "./use-spray-preview";

type SprayFormProps = {
  readonly editedRecord?: SprayRecord;
  readonly repeatedRecord?: SprayRecord;
};

export function SprayForm({ editedRecord, repeatedRecord }: SprayFormProps): ReactElement {
  const recordForm = useRecordForm(sprayDefinition, {
    editedRecord,
    applyPreset:
      repeatedRecord && ((values, context) => repeatSpray(values, repeatedRecord, context)),
  });
  return (
    <RecordFormScreen
      recordForm={recordForm}
      headerAction={editedRecord && <RepeatButton record={editedRecord} />}
      summary={<EarliestHarvestSummary context={recordForm.context} />}
    >
      {repeatedRecord && <OmittedItemsNotice record={repeatedRecord} />}
      <SprayFields context={recordForm.context} />
    </RecordFormScreen>
  );
}

function EarliestHarvestSummary({ context }: { readonly context: FormContext }): ReactElement[] {
  const preview = useSprayPreview(context);
  return listEarliestHarvestRows(preview, context).map(({ label, value, hasWaitingPeriod }) => (
    <SummaryRow
      key={label}
      icon={HourglassIcon}
      label={label}
      value={value}
      isHighlighted={hasWaitingPeriod}
    />
  ));
}
