import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { normalizeText } from "@/domain/text";
import { Chip, ChipRow } from "@/ui/chip";
import { TextField } from "@/ui/text-field";

type SuggestedTextFieldProps = {
  readonly name: "target" | "receiver" | "supplier";
  readonly label: string;
  readonly suggestions: readonly string[];
  readonly onTextChanged?: (text: string, previousText: string) => void;
};

/** A text field with the farm's recent entries as chips below it. */
export function SuggestedTextField({
  name,
  label,
  suggestions,
  onTextChanged,
}: SuggestedTextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<typeof name, string>>({ name });
  const otherSuggestions = suggestions.filter(
    (text) => normalizeText(text) !== normalizeText(field.value),
  );

  function changeText(text: string): void {
    field.onChange(text);
    onTextChanged?.(text, field.value);
  }

  return (
    <View>
      <TextField
        label={label}
        value={field.value}
        onChangeText={changeText}
        errorMessage={fieldState.error?.message}
      />
      {otherSuggestions.length > 0 && (
        <ChipRow>
          {otherSuggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => changeText(text)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
