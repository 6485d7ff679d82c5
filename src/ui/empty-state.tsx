import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/theme/tokens";

import type { IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type EmptyStateProps = {
  readonly icon: IconSource;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  /** The buttons that lead out of this state. */
  readonly children?: ReactNode;
};

/** An empty, error or completed state. It centres itself in the free space of its parent. */
export function EmptyState({
  icon,
  tone = "success",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  useAnnouncement(tone === "error" ? title : undefined);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <View role={tone === "error" ? "alert" : undefined} style={styles.texts}>
        <Text role="heading" variant="title" weight="medium" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  texts: { gap: spacing.sm, maxWidth: "100%" },
  centered: { textAlign: "center" },
  actions: { gap: spacing.sm, maxWidth: "100%" },
});
