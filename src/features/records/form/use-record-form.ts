import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type DefaultValues, type UseFormReturn } from "react-hook-form";

import type { FarmRecord, RecordInput } from "@/domain/record";
import { useServices } from "@/services/services-context";
import { useAppSelector, useAppStore } from "@/store/hooks";
import { selectDraft } from "@/store/records/record-selectors";
import { selectSettings } from "@/store/settings/settings-slice";

import { usePresentationContext } from "../use-presentation-context";
import type { CommonValues, FormContext, RecordFormDefinition } from "./record-form-definition";

export type RecordForm<Values extends CommonValues, Saved extends FarmRecord> = {
  readonly definition: RecordFormDefinition<Values, Saved>;
  readonly context: FormContext;
  readonly form: UseFormReturn<Values, unknown, RecordInput<Saved>>;
  readonly mode: "new" | "draft" | "edit";
};

type RecordFormOptions<Values, Saved> = {
  readonly editedRecord: Saved | undefined;
  /** Changes the values of a new record. Without it, an unfinished draft is resumed. */
  readonly applyPreset?: (values: Values, context: FormContext) => Values;
};

export function useRecordForm<Values extends CommonValues, Saved extends FarmRecord>(
  definition: RecordFormDefinition<Values, Saved>,
  { editedRecord, applyPreset }: RecordFormOptions<Values, Saved>,
): RecordForm<Values, Saved> {
  const { createUuid, getCurrentTime } = useServices();
  const store = useAppStore();
  const settings = useAppSelector(selectSettings);
  const presentationContext = usePresentationContext();

  const [draft] = useState(() =>
    editedRecord || applyPreset ? undefined : selectDraft(store.getState(), definition.type),
  );
  // The id is created once, so a repeated or retried save cannot duplicate the record.
  const [recordId] = useState(() => editedRecord?.id ?? draft?.recordId ?? createUuid());
  const context: FormContext = { ...presentationContext, recordId, settings };

  const [defaultValues] = useState((): Values => {
    if (editedRecord !== undefined) {
      return definition.createEditValues(editedRecord, context);
    }
    const values = definition.createNewValues(context, getCurrentTime());
    return draft
      ? { ...values, ...JSON.parse(draft.valuesJson) }
      : (applyPreset?.(values, context) ?? values);
  });

  const form = useForm<Values, unknown, RecordInput<Saved>>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // The schema is built on validation only, which keeps it out of the form's first render.
    resolver: (...parameters) => zodResolver(definition.createSchema(context))(...parameters),
  });

  const newRecordMode = draft ? "draft" : "new";
  return { definition, context, form, mode: editedRecord ? "edit" : newRecordMode };
}
