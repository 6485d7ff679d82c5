import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { MAX_FONT_SCALE, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/use-theme";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { useInputStyles } from "./input-styles";

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  /** Also the accessible name. */
  readonly placeholder: string;
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
};

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Icon source={Search01Icon} size="medium" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={inputStyles.text}
      />
      {query !== "" && (
        <IconButton
          icon={Cancel01Icon}
          size="medium"
          color="textSecondary"
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => onChangeQuery("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryBackground,
  },
}));
