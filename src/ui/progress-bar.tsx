import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationsMs, radii, type ColorName } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/use-theme";

const BAR_HEIGHT = 6;

type ProgressBarProps = {
  /** From 0 to 1. Other values are clamped. */
  readonly fraction: number;
  readonly accessibilityLabel: string;
  readonly color?: ColorName;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = "textPrimary",
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationsMs.standard }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: BAR_HEIGHT, borderRadius: radii.full },
}));
