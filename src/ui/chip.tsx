import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ChipLabelProps = {
  readonly label: string;
  readonly icon?: IconSource;
  readonly isSelected?: boolean;
};

type ChipProps = ChipLabelProps & {
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
};

/** A chip that is not pressable, such as a selected value inside a field. */
export function ChipLabel({ label, icon, isSelected = false }: ChipLabelProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "textInverse" : "textPrimary";
  return (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon source={icon} size="small" color={color} />}
      <Text color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** With `isSelected` it is a radio button. Without, it is a button that applies a suggestion. */
export function Chip({ onPress, accessibilityLabel, ...labelProps }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={labelProps.isSelected === undefined ? "button" : "radio"}
      aria-checked={labelProps.isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <ChipLabel {...labelProps} />
    </Touchable>
  );
}

/** One line of chips inside the page margin. It scrolls to the screen's edges. */
export function ChipRow({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.secondaryBackground,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
