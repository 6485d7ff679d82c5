import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Chip } from "./chip";

type ChipGroupProps<Value extends string> = {
  readonly accessibilityLabel: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
};

/** A single choice among a few options that are all visible. */
export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
