import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, tones, type Tone } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import { Icon, type IconSource } from "./icon";

type IconTileProps = {
  readonly icon: IconSource;
  readonly tone: Tone;
  readonly isLarge?: boolean;
};

export function IconTile({ icon, tone, isLarge = false }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} size={isLarge ? "display" : "large"} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.input,
    alignItems: "center",
    justifyContent: "center",
  },
  largeTile: { width: sizes.row, height: sizes.row, borderRadius: radii.sheet },
});
