import type { ReactElement, Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { fontFamilies, MAX_FONT_SCALE, typography, type ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

export type TextProps = NativeTextProps & {
  readonly ref?: Ref<NativeText>;
  readonly variant?: keyof typeof typography;
  readonly weight?: keyof typeof fontFamilies;
  readonly color?: ColorName;
};

export function Text({
  variant = "body",
  weight = "regular",
  color = "textPrimary",
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { fontFamily: fontFamilies[weight], color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
