import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import type { ApplicationRecord } from "@/domain/record";
import { OperatorPicker } from "@/features/pickers";
import { useLocalization } from "@/i18n/use-localization";
import { SelectField } from "@/ui/select-field";

import type { ApplicationValues } from "./application-values";

type OperatorFieldProps = {
  readonly type: ApplicationRecord["type"];
  readonly operatorName: string | undefined;
};

export function OperatorField({ type, operatorName }: OperatorFieldProps): ReactElement {
  const { t } = useLocalization();
  const { field, fieldState } = useController<ApplicationValues, "operatorId">({
    name: "operatorId",
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t("application.operator")}
        value={operatorName}
        placeholder={t("recordForm.choose")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OperatorPicker
          recordType={type}
          selectedIds={[field.value]}
          onSelect={(operatorId) => {
            setIsPickerOpen(false);
            field.onChange(operatorId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
