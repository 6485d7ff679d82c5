import { useState, type ReactElement } from "react";

import {
  localDateSchema,
  localTimeSchema,
  parseLocalDate,
  toLocalDate,
  toLocalTime,
} from "@/domain/local-date";
import { useLocalization } from "@/i18n/use-localization";
import type { DateTimePickerProps } from "@/services/app-services";
import { Button } from "@/ui/button";
import { PageSection } from "@/ui/page-section";
import { Sheet } from "@/ui/sheet";
import { SheetHeader } from "@/ui/sheet-header";
import { TextField } from "@/ui/text-field";

/** Replaces the native picker in the browser and in screen tests. It ignores `maximumDate`. */
export function TextDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <Sheet onClose={props.onCancel}>
      <SheetHeader title={props.title} />
      <PickerInput {...props} />
    </Sheet>
  );
}

function PickerInput({ mode, value, onConfirm }: DateTimePickerProps): ReactElement {
  const { t } = useLocalization();
  const isDate = mode === "date";
  const [text, setText] = useState(isDate ? toLocalDate(value) : toLocalTime(value));
  const schema = isDate ? localDateSchema : localTimeSchema;
  return (
    <PageSection>
      <TextField label={isDate ? "YYYY-MM-DD" : "HH:MM"} value={text} onChangeText={setText} />
      <Button
        label={t("common.done")}
        isDisabled={!schema.safeParse(text).success}
        onPress={() =>
          onConfirm(isDate ? parseLocalDate(text) : new Date(`${toLocalDate(value)}T${text}`))
        }
      />
    </PageSection>
  );
}
