import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { useColors } from "@/theme/use-theme";

export function Spinner(): ReactElement {
  const { t } = useLocalization();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.textSecondary} />;
}
