import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { useIsNarrowLayout } from "./use-is-narrow-layout";

type FieldRowProps = {
  readonly children: readonly [ReactNode, ReactNode];
  /** The width of the first field divided by the width of the second. */
  readonly widthRatio?: number;
};

/** Two fields side by side. They stack on a narrow layout. */
export function FieldRow({
  children: [first, second],
  widthRatio = 1,
}: FieldRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <View style={!isNarrow && { flex: widthRatio }}>{first}</View>
      <View style={!isNarrow && { flex: 1 }}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.lg },
});
