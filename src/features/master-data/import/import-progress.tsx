import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Spinner } from "@/ui/spinner";
import { Text } from "@/ui/text";

export function ImportProgress(): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.container}>
      <Spinner size="large" accessibilityLabel={t("masterDataImport.running")} />
      <Text aria-hidden variant="bodyLarge" color="textSecondary">
        {t("masterDataImport.running")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
