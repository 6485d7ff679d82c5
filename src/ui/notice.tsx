import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, tones, type Tone } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import { Card } from "./card";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type NoticeProps = {
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly icon?: IconSource;
  /** Rendered below the message, typically an outline button. */
  readonly children?: ReactNode;
};

/** A status or remark inside a page. */
export function Notice({
  title,
  message,
  tone = "neutral",
  icon = InformationCircleIcon,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isOnYellow = tone === "warning";
  useAnnouncement(tone === "error" ? title : undefined);
  return (
    <Card
      variant="filled"
      role={tone === "error" ? "alert" : undefined}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <View style={styles.row}>
        <Icon source={icon} color={tone === "neutral" ? "textPrimary" : foreground} />
        <View style={styles.texts}>
          <Text variant="bodyLarge" weight="medium" color={isOnYellow ? foreground : "textPrimary"}>
            {title}
          </Text>
          {message ? (
            <Text color={isOnYellow ? foreground : "textSecondary"}>{message}</Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 },
});
