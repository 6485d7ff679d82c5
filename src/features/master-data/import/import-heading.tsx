import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/theme/tokens";
import type { IconSource } from "@/ui/icon";
import { IconTile } from "@/ui/icon-tile";
import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";

type ImportHeadingProps = {
  readonly icon: IconSource;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
};

/** Introduces an import state that continues with a list. */
export function ImportHeading({ icon, tone, title, message }: ImportHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <PageSection>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" weight="medium">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      </View>
    </PageSection>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.sm, paddingBottom: spacing.sm } });
