import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type FloatingActionButtonProps = {
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
};

export function FloatingActionButton({
  label,
  accessibilityLabel,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
    >
      <Icon source={Add01Icon} color="textInverse" />
      <Text weight="medium" color="textInverse">
        {label}
      </Text>
    </Touchable>
  );
}

/** Returns the bottom padding with which a list's last row scrolls clear of the button. */
export function useFloatingButtonPadding(): number {
  return useSafeAreaInsets().bottom + sizes.control + spacing.xxl;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
}));
