import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { iconSizes, type ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

export type IconSource = IconSvgElement;

type IconProps = {
  readonly source: IconSource;
  readonly size?: keyof typeof iconSizes;
  readonly color?: ColorName;
};

/** Icons are decorative. The surrounding control carries the accessible name. */
export function Icon({ source, size = "large", color = "textPrimary" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={source} size={iconSizes[size]} color={colors[color]} strokeWidth={1.5} />
    </View>
  );
}
