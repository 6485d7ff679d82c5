import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";

type PageHeadingProps = { readonly title: string; readonly message: string };

/** The question of a page. It is announced, because a new step of a flow is not a new route. */
export function PageHeading({ title, message }: PageHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline" weight="medium">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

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
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  section: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
