import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MasterDataCollection } from "@/domain/master-data";
import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { sizes, spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { COLLECTION_ICONS, countActiveItems, openNewItemForm } from "./collections";

/** Leads a new grower to the first plot, product and operator. It then renders nothing. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useLocalization();
  const masterData = useAppSelector(selectMasterData);
  const steps = MASTER_DATA_COLLECTIONS.map((collection) => ({
    collection,
    activeCount: countActiveItems(masterData[collection]),
  }));
  if (steps.every((step) => step.activeCount > 0)) {
    return null;
  }
  return (
    <PageSection>
      <Card style={styles.card}>
        <View>
          <Text role="heading" variant="bodyLarge" weight="medium">
            {t("masterData.setup.title")}
          </Text>
          <Text color="textSecondary">{t("masterData.setup.message")}</Text>
        </View>
        <View>
          {steps.map((step) => (
            <SetupStep key={step.collection} {...step} />
          ))}
        </View>
        <Button
          variant="secondary"
          icon={FileImportIcon}
          label={t("masterData.importSpreadsheet")}
          onPress={() => router.navigate("/master-data/import")}
        />
      </Card>
    </PageSection>
  );
}

type SetupStepProps = { readonly collection: MasterDataCollection; readonly activeCount: number };

function SetupStep({ collection, activeCount }: SetupStepProps): ReactElement {
  const { t } = useLocalization();
  const isDone = activeCount > 0;
  return (
    <Touchable
      onPress={() =>
        isDone
          ? router.navigate({ pathname: "/master-data", params: { collection } })
          : openNewItemForm(collection)
      }
      style={styles.step}
    >
      <Icon
        source={isDone ? CheckmarkCircle02Icon : COLLECTION_ICONS[collection]}
        color={isDone ? "success" : "textPrimary"}
      />
      <Text
        variant="bodyLarge"
        color={isDone ? "textSecondary" : "textPrimary"}
        style={styles.label}
      >
        {isDone
          ? t(`masterData.${collection}.addedCount`, { count: activeCount })
          : t(`masterData.${collection}.addFirst`)}
      </Text>
      <Icon source={ArrowRight01Icon} size="medium" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  step: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  label: { flex: 1 },
});
