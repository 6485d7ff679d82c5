import ArrowLeft02Icon from "@hugeicons/core-free-icons/ArrowLeft02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { sizes, spacing } from "@/theme/tokens";

import { IconButton } from "./icon-button";
import { navigateBack } from "./navigate-back";
import { Text } from "./text";
import { useIsNarrowLayout } from "./use-is-narrow-layout";

type ScreenHeaderProps = {
  readonly title?: string;
  /** Forms use "close". */
  readonly navigationIcon?: "back" | "close";
  readonly onNavigateBack?: () => void;
  readonly actions?: ReactNode;
};

export function ScreenHeader({
  title,
  navigationIcon = "back",
  onNavigateBack = navigateBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.header, isNarrow && styles.wrappingHeader]}>
      <View style={styles.leading}>
        <IconButton
          icon={navigationIcon === "back" ? ArrowLeft02Icon : Cancel01Icon}
          accessibilityLabel={t(`common.${navigationIcon}`)}
          onPress={onNavigateBack}
        />
        <View style={styles.title}>
          {title ? (
            <Text role="heading" variant="title" weight="medium" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </View>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  // The actions move to a second line before the title breaks inside a word.
  wrappingHeader: { flexWrap: "wrap", alignContent: "center" },
  leading: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  actions: { marginLeft: "auto", flexDirection: "row", alignItems: "center" },
  title: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
