import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { getMaxRecordDate, parseLocalDate, toLocalDate, type LocalDate } from "@/domain/local-date";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { SelectField } from "@/ui/select-field";

import type { CommonValues } from "./record-form-definition";

export function DateField({ today }: { readonly today: LocalDate }): ReactElement {
  const { t, formatRelativeDate } = useLocalization();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController<CommonValues, "date">({ name: "date" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t("recordForm.date")}
        value={formatRelativeDate(field.value, today)}
        icon={Calendar03Icon}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t("recordForm.date")}
          value={parseLocalDate(field.value)}
          maximumDate={parseLocalDate(getMaxRecordDate(today))}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            field.onChange(toLocalDate(value));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
