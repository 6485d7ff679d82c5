import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import { Redirect, router } from "expo-router";
import { TopTabs } from "expo-router/js-top-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { sizes, spacing } from "@/theme/tokens";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import { SeasonSelector } from "./season-selector";
import { TabBar, TABS, type TabBarProps } from "./tab-bar";

// A horizontal swipe belongs to the rows, where it deletes.
const TAB_OPTIONS = { swipeEnabled: false, animationEnabled: false, lazy: true };

export function TabsLayout(): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const farmName = useAppSelector((state) => state.profile.name);
  const isOnboardingComplete = useAppSelector((state) => state.settings.isOnboardingComplete);
  if (!isOnboardingComplete) {
    return <Redirect href="/welcome" />;
  }
  return (
    <Screen>
      <View style={styles.header}>
        <Text
          role="heading"
          variant={isNarrow ? "title" : "headline"}
          weight="medium"
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.title}
        >
          {farmName || t("common.appName")}
        </Text>
        <SeasonSelector />
        <IconButton
          icon={BookOpen01Icon}
          accessibilityLabel={t("shell.openRecordBook")}
          onPress={() => router.navigate("/book")}
        />
      </View>
      <TopTabs screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
        {TABS.map(({ routeName }) => (
          <TopTabs.Screen key={routeName} name={routeName} />
        ))}
      </TopTabs>
    </Screen>
  );
}

function renderTabBar({ state, navigation }: TabBarProps): ReactElement {
  return <TabBar state={state} navigation={navigation} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
