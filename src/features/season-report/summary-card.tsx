import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

type SummaryCardProps = {
  readonly title: string;
  readonly href: Href;
  readonly caption?: string;
  readonly children: ReactNode;
};

/** The preview of a report above a record list. It opens the full report. */
export function SummaryCard({ title, href, caption, children }: SummaryCardProps): ReactElement {
  return (
    <PageSection>
      <Touchable onPress={() => router.navigate(href)}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text variant="bodyLarge" weight="medium" style={styles.title}>
              {title}
            </Text>
            <Icon source={ArrowRight01Icon} size="medium" color="textSecondary" />
          </View>
          {children}
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </Card>
      </Touchable>
    </PageSection>
  );
}

type SummaryLineProps = {
  readonly label: string;
  readonly labelColor?: ColorName;
  readonly children: ReactNode;
};

/** A label and its value. The value moves below the label if both do not fit. */
export function SummaryLine({ label, labelColor, children }: SummaryLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text color={labelColor} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
