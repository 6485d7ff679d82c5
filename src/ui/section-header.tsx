import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./text";

type SectionHeaderProps = { readonly title: string; readonly detail?: string };

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" weight="medium" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text color="textSecondary">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  title: { flexShrink: 1 },
});
