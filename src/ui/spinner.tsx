import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { useColors } from "@/theme/use-theme";

type SpinnerProps = { readonly size?: "small" | "large"; readonly accessibilityLabel?: string };

/** The view carries the accessible name, because `ActivityIndicator` ignores `aria-*` props. */
export function Spinner({ size, accessibilityLabel }: SpinnerProps): ReactElement {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel ?? t("common.loading")}>
      <View aria-hidden>
        <ActivityIndicator size={size} color={colors.textSecondary} />
      </View>
    </View>
  );
}
