import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Field, type FieldProps } from "./field";
import { Icon, type IconSource } from "./icon";
import { useInputStyles } from "./input-styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

type SelectFieldProps = FieldProps & {
  readonly label: string;
  readonly value: string | undefined;
  readonly valueDetail?: string;
  readonly placeholder?: string;
  readonly icon?: IconSource;
  readonly onPress: () => void;
  /** Replaces the visible text. `value` remains the accessible value. */
  readonly children?: ReactNode;
};

/** A field that opens a picker. Its accessible name is "label: value". */
export function SelectField({
  value,
  valueDetail,
  placeholder,
  icon = ArrowDown01Icon,
  onPress,
  children,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}: ${value}` : fieldProps.label}
        accessibilityHint={fieldProps.errorMessage ?? valueDetail}
        feedback="highlight"
        onPress={() => onPress()}
        style={[
          inputStyles.box,
          styles.box,
          fieldProps.errorMessage !== undefined && inputStyles.invalidBox,
        ]}
      >
        <View style={styles.content}>
          {children || (
            <Text
              variant="bodyLarge"
              color={value ? "textPrimary" : "textSecondary"}
              numberOfLines={2}
              style={styles.text}
            >
              {value || placeholder}
            </Text>
          )}
          {valueDetail ? (
            <Text color="textSecondary" style={styles.text}>
              {valueDetail}
            </Text>
          ) : null}
        </View>
        <Icon source={icon} size="medium" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
