import type { ReactElement } from "react";
import { View } from "react-native";

import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { Card } from "./card";
import { Text } from "./text";
import { useIsNarrowLayout } from "./use-is-narrow-layout";

export type Statistic = {
  readonly label: string;
  readonly value: string;
  readonly isZero: boolean;
};

/** Up to four key figures side by side, or in two columns on a narrow layout. */
export function StatisticsCard({
  statistics,
}: {
  readonly statistics: readonly Statistic[];
}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const columnCount = isNarrow ? 2 : statistics.length;
  return (
    <Card style={[styles.card, isNarrow && styles.wrappingCard]}>
      {statistics.map(({ label, value, isZero }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.cell,
            isNarrow && styles.halfCell,
            index % columnCount > 0 && styles.dividedCell,
          ]}
        >
          <Text variant="headline" weight="medium" color={isZero ? "textSecondary" : "textPrimary"}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  wrappingCard: { flexWrap: "wrap", rowGap: spacing.md },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "22%",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  halfCell: { flexGrow: 0, width: "50%" },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
