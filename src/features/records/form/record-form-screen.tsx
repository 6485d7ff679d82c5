import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useFormState } from "react-hook-form";

import type { FarmRecord, RecordInput } from "@/domain/record";
import { FormScreen } from "@/features/forms";
import { useServices } from "@/services/services-context";
import { useAppDispatch } from "@/store/hooks";
import { removeDraft } from "@/store/records/draft-thunks";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";

import { DeleteRecordSheet } from "../delete-record-sheet";
import { DraftWriter } from "./draft-writer";
import type { CommonValues, SaveWarning } from "./record-form-definition";
import { SaveWarningSheet } from "./save-warning-sheet";
import { SnapshotNotice } from "./snapshot-notice";
import type { RecordForm } from "./use-record-form";
import { useSaveRecord } from "./use-save-record";

type RecordFormScreenProps<Values extends CommonValues, Saved extends FarmRecord> = {
  readonly recordForm: RecordForm<Values, Saved>;
  readonly headerAction?: ReactNode;
  /** A computed result, shown above the save button. */
  readonly summary?: ReactNode;
  readonly children: ReactNode;
};

/** The lifecycle and layout that the four record forms share: draft, warning, save and deletion. */
export function RecordFormScreen<Values extends CommonValues, Saved extends FarmRecord>({
  recordForm: { definition, context, form, mode },
  headerAction,
  summary,
  children,
}: RecordFormScreenProps<Values, Saved>): ReactElement {
  const {
    recordId,
    localization: { t },
  } = context;
  const type: FarmRecord["type"] = definition.type;
  const dispatch = useAppDispatch();
  const { triggerHaptic } = useServices();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<"stored" | "discarded">();
  const [warnedSave, setWarnedSave] = useState<{ input: RecordInput; warning: SaveWarning }>();
  const [isDeleting, setIsDeleting] = useState(false);
  const { isSaving, saveInput } = useSaveRecord(() => setOutcome("stored"));

  // After the first save attempt, a change in one field can also clear the error of another.
  useEffect(
    () =>
      submitCount === 0
        ? undefined
        : form.subscribe({ formState: { values: true }, callback: () => void form.trigger() }),
    [form, submitCount],
  );

  const hasChanges = isDirty || mode === "draft";
  const hasDraft = mode !== "edit" && hasChanges && outcome === undefined;
  useEffect(() => {
    if (!hasDraft) {
      void dispatch(removeDraft(recordId));
    }
  }, [dispatch, hasDraft, recordId]);

  const submitForm = form.handleSubmit(
    (input) => {
      const warning = definition.findWarning?.(input, context);
      return warning ? setWarnedSave({ input, warning }) : saveInput(input);
    },
    () => triggerHaptic("error"),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`recordForm.${mode === "edit" ? "editTitle" : "newTitle"}.${type}`)}
        headerActions={
          mode === "edit" && (
            <>
              {headerAction}
              <IconButton
                icon={Delete02Icon}
                accessibilityLabel={t("common.delete")}
                onPress={() => setIsDeleting(true)}
              />
            </>
          )
        }
        hasChanges={hasChanges}
        isFinished={outcome === "stored"}
        submitCount={submitCount}
        onDiscard={() => {
          setOutcome("discarded");
          void dispatch(removeDraft(recordId));
        }}
        footer={
          <>
            {summary}
            <Button
              label={t(`recordForm.save.${type}`)}
              isBusy={isSaving}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        {mode === "draft" && (
          <Notice title={t("recordForm.draft.title")} message={t("recordForm.draft.message")} />
        )}
        <SnapshotNotice masterData={context.book.masterData} />
        {children}
        {hasDraft && <DraftWriter recordId={recordId} type={type} />}
        {warnedSave && (
          <SaveWarningSheet
            warning={warnedSave.warning}
            onConfirm={() => {
              setWarnedSave(undefined);
              void saveInput(warnedSave.input);
            }}
            onCancel={() => setWarnedSave(undefined)}
          />
        )}
        {isDeleting && (
          <DeleteRecordSheet
            recordId={recordId}
            onDeleted={() => setOutcome("stored")}
            onClose={() => setIsDeleting(false)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
