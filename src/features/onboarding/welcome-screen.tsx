import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";
import PrinterIcon from "@hugeicons/core-free-icons/PrinterIcon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { useStoreWrite } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { updateSettings } from "@/store/settings/settings-thunks";
import { createTreeSvg, ILLUSTRATION_TREE } from "@/theme/espalier-tree";
import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/use-theme";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenFooter } from "@/ui/screen-footer";
import { ScrollContent } from "@/ui/scroll-content";
import { Text } from "@/ui/text";

const ILLUSTRATION_HEIGHT_FRACTION = 0.3;

const STEPS = [
  { key: "record", icon: SmartPhone01Icon },
  { key: "send", icon: Folder01Icon },
  { key: "print", icon: PrinterIcon },
] as const;

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocalization();
  const { height } = useWindowDimensions();
  const writeToStore = useStoreWrite();

  async function skipLinking(): Promise<void> {
    if (await writeToStore(updateSettings({ isOnboardingComplete: true }))) {
      router.replace("/");
    }
  }

  return (
    <Screen>
      <ScrollContent>
        <PageSection>
          <View
            aria-hidden
            style={[styles.illustration, { height: height * ILLUSTRATION_HEIGHT_FRACTION }]}
          >
            <SvgXml
              xml={createTreeSvg(ILLUSTRATION_TREE, colors)}
              width="100%"
              height="100%"
              preserveAspectRatio="xMidYMax meet"
            />
          </View>
          <View style={styles.introduction}>
            <Text role="heading" variant="headline" weight="medium">
              {t("common.appName")}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {t("shell.welcome.tagline")}
            </Text>
          </View>
          {STEPS.map(({ key, icon }) => (
            <View key={key} accessible style={styles.step}>
              <Icon source={icon} />
              <View style={styles.stepTexts}>
                <Text variant="bodyLarge" weight="medium">
                  {t(`shell.welcome.${key}.title`)}
                </Text>
                <Text color="textSecondary">{t(`shell.welcome.${key}.message`)}</Text>
              </View>
            </View>
          ))}
        </PageSection>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t("shell.welcome.connect")} onPress={() => router.navigate("/link")} />
        <Button variant="text" label={t("shell.welcome.skip")} onPress={() => void skipLinking()} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.successBackground,
  },
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  stepTexts: { flex: 1 },
}));
