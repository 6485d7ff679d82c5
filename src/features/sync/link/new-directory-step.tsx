import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { ControlledTextField } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";
import { joinPath } from "@/services/remote-path";
import { Button } from "@/ui/button";
import { FormLayout } from "@/ui/form-layout";
import { PageHeading } from "@/ui/page-heading";

const MAX_NAME_LENGTH = 100;

/** The directory is synced to a PC. Windows forbids these characters and a final dot. */
const NAME_PATTERN = /^[^\\/:*?"<>|]*[^\\/:*?"<>|.]$/;

type NewDirectoryStepProps = {
  readonly parentPath: string;
  readonly onSubmit: (directoryPath: string) => void;
};

/** Only names the directory. The first write creates it. */
export function NewDirectoryStep({ parentPath, onSubmit }: NewDirectoryStepProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const nameSchema = createFieldSchemas(localization).requiredText.pipe(
    z
      .string()
      .max(MAX_NAME_LENGTH, t("validation.textTooLong", { maximum: MAX_NAME_LENGTH }))
      .regex(NAME_PATTERN, t("onboarding.newDirectory.invalid")),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: "" },
  });
  const { submitCount } = useFormState({ control });
  const submitForm = handleSubmit(({ name }) => onSubmit(joinPath(parentPath, name)));

  return (
    <FormLayout
      submitCount={submitCount}
      footer={
        <Button label={t("onboarding.newDirectory.submit")} onPress={() => void submitForm()} />
      }
    >
      <PageHeading
        title={t("onboarding.newDirectory.title")}
        message={t("onboarding.newDirectory.message", { parentPath })}
      />
      <ControlledTextField
        control={control}
        name="name"
        label={t("onboarding.newDirectory.name")}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormLayout>
  );
}
