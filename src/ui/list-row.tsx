import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement, ReactNode } from "react";
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type ViewProps,
} from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Divider } from "./divider";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** At the default font size. Larger text gets more lines, so it loses no words. */
const MAX_LINE_COUNT = 4;

export type ListRowProps = AccessibilityProps &
  Pick<ViewProps, "tabIndex"> & {
    readonly title: string;
    readonly subtitle?: string;
    readonly leading?: ReactNode;
    readonly trailing?: ReactNode;
    /** Rendered below the subtitle. */
    readonly children?: ReactNode;
    readonly hasChevron?: boolean;
    readonly isDisabled?: boolean;
    readonly onPress?: () => void;
  };

/** A full-width row with its own page margin and bottom divider. A press closes the keyboard. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  hasChevron = false,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * fontScale);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="bodyLarge" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon source={ArrowRight01Icon} size="medium" color="textSecondary" />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable
          feedback="highlight"
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.row}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row} {...accessibilityProps}>
          {content}
        </View>
      )}
      <Divider isInset />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  details: { marginTop: spacing.xs, gap: spacing.xs },
  trailing: { maxWidth: "42%", alignItems: "flex-end" },
});
