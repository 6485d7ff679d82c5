import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { isValidDeviceLabel, MAX_DEVICE_LABEL_LENGTH } from "@/exchange/device-file/device-label";
import { ControlledTextField, FormScreen, useStoreWrite } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { syncAutomatically } from "@/store/sync/background-thunks";
import { renameDevice } from "@/store/sync/device-thunks";
import { Button } from "@/ui/button";

export function DeviceLabelScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const writeToStore = useStoreWrite();
  const currentLabel = useAppSelector((state) => state.settings.deviceLabel);
  const [isFinished, setIsFinished] = useState(false);
  const labelSchema = createFieldSchemas(localization).requiredText.pipe(
    z
      .string()
      .normalize("NFC")
      .max(
        MAX_DEVICE_LABEL_LENGTH,
        t("validation.textTooLong", { maximum: MAX_DEVICE_LABEL_LENGTH }),
      )
      .refine(isValidDeviceLabel, t("sync.label.invalid")),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ deviceLabel: labelSchema })),
    defaultValues: { deviceLabel: currentLabel },
  });
  const { isDirty, isSubmitting, submitCount } = useFormState({ control });

  const submitForm = handleSubmit(async ({ deviceLabel }) => {
    if (await writeToStore(renameDevice(deviceLabel))) {
      void dispatch(syncAutomatically());
      setIsFinished(true);
    }
  });

  return (
    <FormScreen
      title={t("sync.label.title")}
      hasChanges={isDirty}
      isFinished={isFinished}
      submitCount={submitCount}
      footer={
        <Button
          label={t("sync.label.save")}
          isBusy={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="deviceLabel"
        label={t("sync.label.field")}
        hint={t("sync.label.hint")}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
