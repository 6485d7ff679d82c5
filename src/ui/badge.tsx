import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, type Tone } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

type BadgeProps = {
  readonly label: string;
  /** "warning" is the yellow mark of waiting periods. */
  readonly tone?: Tone;
  readonly icon?: IconSource;
};

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          tone === "warning" && styles.mark,
          { backgroundColor: colors[background] },
        ]}
      >
        {icon && <Icon source={icon} size="small" color={foreground} />}
        <Text variant="caption" weight="medium" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at the width of its label inside a column.
  container: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  mark: { paddingVertical: spacing.xs / 2, borderRadius: radii.mark },
  label: { flexShrink: 1 },
});
