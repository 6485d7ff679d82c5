import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { radii, sizes, spacing, type ColorName } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/use-theme";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const LABEL_COLORS = {
  primary: "textInverse",
  destructive: "textInverse",
  secondary: "textPrimary",
  outline: "textPrimary",
  text: "textPrimary",
  destructiveText: "error",
} as const satisfies Record<string, ColorName>;

export type ButtonProps = {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof LABEL_COLORS;
  readonly icon?: IconSource;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isFilled = variant === "primary" || variant === "destructive";
  const isCompact = variant === "secondary" || variant === "outline";
  const color = isDisabled ? "textSecondary" : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isFilled && isDisabled && styles.disabledFill]}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
      {!isBusy && icon && <Icon source={icon} size="medium" color={color} />}
      <Text
        variant={isCompact ? "body" : "bodyLarge"}
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { minHeight: sizes.control, backgroundColor: colors.textPrimary },
  destructive: { minHeight: sizes.control, backgroundColor: colors.error },
  secondary: { backgroundColor: colors.secondaryBackground },
  outline: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  text: {},
  destructiveText: {},
  disabledFill: { backgroundColor: colors.divider },
}));
