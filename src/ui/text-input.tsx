import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { MAX_FONT_SCALE } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import { useInputStyles } from "./input-styles";
import { Text } from "./text";

export type TextInputProps = Omit<NativeTextInputProps, "style" | "onFocus" | "onBlur"> & {
  readonly ref?: Ref<NativeTextInput>;
  /** A unit as text, or a control. */
  readonly suffix?: ReactNode;
  readonly isInvalid?: boolean;
};

/** The input box without a label. Most forms use `TextField`. */
export function TextInput({
  suffix,
  isInvalid = false,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      <NativeTextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textPrimary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, inputProps.multiline && styles.multilineText]}
        {...inputProps}
      />
      {typeof suffix === "string" ? <Text color="textSecondary">{suffix}</Text> : suffix}
    </View>
  );
}
