import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export type PageHeadingProps = { readonly title: string; readonly message: string };

/** The question or result of a page. It is announced, because a new step is not a new route. */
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

const styles = StyleSheet.create({ heading: { gap: spacing.sm, paddingBottom: spacing.sm } });
