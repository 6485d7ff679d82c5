import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { toLocalTime } from "@/domain/local-date";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { SelectField } from "@/ui/select-field";

import type { SprayValues } from "./spray-definition";

/** The picker needs a date. No daylight saving change skips a time on this one. */
const PICKER_DATE = "2020-01-15";

export function TimeField(): ReactElement {
  const { t } = useLocalization();
  const { DateTimePicker } = useServices();
  const { field } = useController<SprayValues, "time">({ name: "time" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t("spray.time")}
        value={field.value}
        icon={Clock01Icon}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t("spray.time")}
          value={new Date(`${PICKER_DATE}T${field.value}:00`)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            field.onChange(toLocalTime(value));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
