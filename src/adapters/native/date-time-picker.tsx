import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import type { DateTimePickerProps } from "@/services/app-services";
import { Button } from "@/ui/button";
import { PageSection } from "@/ui/page-section";
import { Sheet } from "@/ui/sheet";
import { SheetHeader } from "@/ui/sheet-header";

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === "android") {
    return <AndroidPickerDialog {...props} />;
  }
  return (
    <Sheet onClose={props.onCancel} isContentDraggable={false}>
      <SheetHeader title={props.title} />
      <IosPicker {...props} />
    </Sheet>
  );
}

/** Uses the imperative API, because the component reopens the dialog whenever a prop changes. */
function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, value, maximumDate, onConfirm }: DateTimePickerProps): ReactElement {
  const { t, languageTag } = useLocalization();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        locale={languageTag}
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
      <PageSection>
        <Button label={t("common.done")} onPress={() => onConfirm(selectedValue)} />
      </PageSection>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
