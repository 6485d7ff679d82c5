import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";

import { FormScreen, useStoreWrite } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import type { AppThunk } from "@/store/types";
import { Button } from "@/ui/button";

type SettingsFormProps<Values extends FieldValues, Output> = {
  readonly title: string;
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly createSaveThunk: (output: Output) => AppThunk<Promise<void>>;
  readonly children: ReactNode;
};

export function SettingsForm<Values extends FieldValues, Output>({
  title,
  form,
  createSaveThunk,
  children,
}: SettingsFormProps<Values, Output>): ReactElement {
  const { t } = useLocalization();
  const writeToStore = useStoreWrite();
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = form.handleSubmit(async (output) =>
    setIsSaved(await writeToStore(createSaveThunk(output))),
  );
  return (
    <FormScreen
      title={title}
      hasChanges={isDirty}
      isFinished={isSaved}
      submitCount={submitCount}
      footer={
        <Button label={t("common.save")} isBusy={isSubmitting} onPress={() => void submitForm()} />
      }
    >
      {children}
    </FormScreen>
  );
}
