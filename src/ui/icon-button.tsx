import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, type ColorName } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Touchable } from "./touchable";

type IconButtonProps = {
  readonly icon: IconSource;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly size?: "medium" | "large";
  readonly color?: ColorName;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  size,
  color,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon source={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
