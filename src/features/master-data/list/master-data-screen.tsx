import FileSpreadsheetIcon from "@hugeicons/core-free-icons/FileSpreadsheetIcon";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { spacing } from "@/theme/tokens";
import { ChipGroup } from "@/ui/chip-group";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

import { countActiveItems, parseCollection } from "../collections";
import { ItemList } from "./item-list";

export function MasterDataScreen(): ReactElement {
  const { t } = useLocalization();
  const params = useLocalSearchParams<{ collection?: string }>();
  const collection = parseCollection(params.collection) ?? "plots";
  const masterData = useAppSelector(selectMasterData);
  return (
    <Screen>
      <ScreenHeader
        title={t("masterData.title")}
        actions={
          <IconButton
            icon={FileSpreadsheetIcon}
            accessibilityLabel={t("masterDataImport.otherSources")}
            onPress={() => router.navigate("/master-data/import")}
          />
        }
      />
      <View style={styles.collections}>
        <ChipGroup
          accessibilityLabel={t("masterData.title")}
          options={MASTER_DATA_COLLECTIONS.map((value) => ({
            value,
            label: t(`terms.count.${value}`, { count: countActiveItems(masterData[value]) }),
          }))}
          value={collection}
          onChange={(value) => router.setParams({ collection: value })}
        />
      </View>
      <ItemList key={collection} collection={collection} items={masterData[collection]} />
    </Screen>
  );
}

const styles = StyleSheet.create({ collections: { paddingHorizontal: spacing.lg } });
