import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

/** Stacks cards, notices and buttons inside the page margin. */
export function PageSection({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
