import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { PageHeading, type PageHeadingProps } from "@/ui/page-heading";

/** A `PageHeading` and its notices above full-width rows, at the same position as in a form. */
export function PageHeadingSection({
  children,
  ...headingProps
}: PageHeadingProps & { readonly children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <PageHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
