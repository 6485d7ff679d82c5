import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectUnsentCount } from "@/store/records/queue-selectors";
import { iconSizes, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { TAB_ROLE } from "@/ui/tab-role";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

export const TABS = [
  { routeName: "index", labelKey: "spray" },
  { routeName: "fertilizing", labelKey: "fertilization" },
  { routeName: "harvest", labelKey: "harvestDelivery" },
  { routeName: "purchases", labelKey: "purchase" },
  { routeName: "sync", labelKey: "sync" },
] as const;

const MAX_DISPLAYED_COUNT = 99;

/** With more padding, the English tabs push the count off a phone that is 360 dp wide. */
const TAB_PADDING = 6;

export type TabBarProps = {
  readonly state: { readonly index: number };
  readonly navigation: { readonly navigate: (routeName: string) => void };
};

/** The tabs fill the width, and scroll to keep the selected one visible if they exceed it. */
export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const unsentCount = useAppSelector(selectUnsentCount);
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Readonly<Record<number, number>>>({});
  const selectedTabCenter = tabCenters[state.index] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedTabCenter - width / 2, 0) });
  }, [selectedTabCenter, width]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {TABS.map(({ routeName, labelKey }, index) => {
          const isSelected = index === state.index;
          const label = t(`shell.tabs.${labelKey}`);
          const count = routeName === "sync" ? unsentCount : 0;
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={count > 0 ? `${label}, ${t("shell.waitingCount", { count })}` : label}
              onPress={() => navigation.navigate(routeName)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }))
              }
              style={styles.tab}
            >
              <View style={[styles.tabContent, isSelected && styles.selectedTabContent]}>
                <Text weight="medium" color={isSelected ? "textPrimary" : "textSecondary"}>
                  {label}
                </Text>
                {count > 0 && (
                  <View style={styles.count}>
                    <Text variant="caption" weight="medium" color="textInverse">
                      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
                    </Text>
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: {
    flexGrow: 1,
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg - TAB_PADDING,
  },
  tab: { minWidth: sizes.touchTarget, alignItems: "center", paddingHorizontal: TAB_PADDING },
  tabContent: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selectedTabContent: { borderBottomColor: colors.textPrimary },
  count: {
    minWidth: iconSizes.medium,
    minHeight: iconSizes.medium,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
}));
