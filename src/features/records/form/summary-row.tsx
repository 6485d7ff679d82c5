import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Icon, type IconSource } from "@/ui/icon";
import { Text } from "@/ui/text";

type SummaryRowProps = {
  readonly icon: IconSource;
  readonly label: string;
  readonly value: string;
  readonly isHighlighted?: boolean;
};

/** A computed result in a form's footer. */
export function SummaryRow({
  icon,
  label,
  value,
  isHighlighted = false,
}: SummaryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon source={icon} size="medium" />
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.value, isHighlighted && styles.highlightedValue]}>
        <Text
          variant="bodyLarge"
          weight="medium"
          color={isHighlighted ? "warningText" : "textPrimary"}
        >
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: spacing.xs },
  label: { flex: 1 },
  value: { maxWidth: "60%", paddingVertical: spacing.xs / 2 },
  highlightedValue: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.mark,
    backgroundColor: colors.warningBackground,
  },
}));
