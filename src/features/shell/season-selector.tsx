import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { getSeason } from "@/domain/local-date";
import { useLocalization } from "@/i18n/use-localization";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectFarmBook } from "@/store/records/record-selectors";
import { seasonSelected, selectSeason, selectToday } from "@/store/session-slice";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Icon } from "@/ui/icon";
import { OptionSheet } from "@/ui/option-sheet";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

export function SeasonSelector(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const season = useAppSelector(selectSeason);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("shell.seasonValue", { season })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.touchTarget}
      >
        <View style={styles.pill}>
          <Text weight="medium">{season}</Text>
          <Icon source={ArrowDown01Icon} size="medium" />
        </View>
      </Touchable>
      {isSheetOpen && <SeasonSheet season={season} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

type SeasonSheetProps = { readonly season: number; readonly onClose: () => void };

function SeasonSheet({ season, onClose }: SeasonSheetProps): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectFarmBook);
  const currentSeason = getSeason(useAppSelector(selectToday));
  const seasons = new Set([season, currentSeason, currentSeason - 1, ...book.listSeasons()]);
  return (
    <OptionSheet
      title={t("shell.season")}
      options={[...seasons]
        .sort((first, second) => second - first)
        .map((value) => ({ value, label: String(value) }))}
      value={season}
      onSelect={(value) => dispatch(seasonSelected(value))}
      onClose={onClose}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryBackground,
  },
}));
