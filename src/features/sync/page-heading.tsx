import type { ReactElement } from "react";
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

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
