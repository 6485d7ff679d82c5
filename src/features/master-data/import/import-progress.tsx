import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";
import { Text } from "@/ui/text";

export function ImportProgress(): ReactElement {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t("masterDataImport.running")}
        size="large"
        color={colors.textPrimary}
      />
      <Text aria-hidden variant="bodyLarge" color="textSecondary">
        {t("masterDataImport.running")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
