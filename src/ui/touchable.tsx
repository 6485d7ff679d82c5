import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

type TouchableProps = Omit<PressableProps, "style"> & {
  /** "highlight" suits rows and controls without a fill of their own. */
  readonly feedback?: "fade" | "highlight";
  readonly style?: StyleProp<ViewStyle>;
};

/** The base of every pressable control: a button by default, with visible press feedback. */
export function Touchable({ feedback = "fade", style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.pressedBackground },
}));
