import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { countDaysBetween, getSeason } from "@/domain/local-date";
import { findLastValue } from "@/domain/suggestions";
import { useAppSelector } from "@/store/hooks";
import { selectSeason } from "@/store/session-slice";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import { formatNames } from "../application/application-texts";
import { createRepeatHref } from "../record-navigation";
import { usePresentationContext } from "../use-presentation-context";

const MAX_RELATIVE_DAY_COUNT = 30;

/** Repeats the farm's latest spray. It is hidden while an earlier season is selected. */
export function LastSprayCard(): ReactElement | null {
  const {
    book,
    today,
    localization: { t, formatShortDate },
  } = usePresentationContext();
  const season = useAppSelector(selectSeason);
  const isNarrow = useIsNarrowLayout();
  const spray = findLastValue(book, "spray", (record) => record);
  if (spray === undefined || season < getSeason(today)) {
    return null;
  }
  const dayCount = countDaysBetween(spray.date, today);
  return (
    <PageSection>
      <Card variant="filled" style={[styles.card, !isNarrow && styles.wideCard]}>
        <View accessible style={!isNarrow && styles.texts}>
          <Text variant="caption" color="textSecondary">
            {dayCount >= 0 && dayCount <= MAX_RELATIVE_DAY_COUNT
              ? t("spray.lastSprayAge", { count: dayCount })
              : t("spray.lastSprayDate", { date: formatShortDate(spray.date, today) })}
          </Text>
          <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
            {formatNames(spray.snapshot.products, 1)}
          </Text>
        </View>
        <Button
          variant="outline"
          icon={RepeatIcon}
          label={t("application.repeat")}
          onPress={() => router.navigate(createRepeatHref(spray))}
        />
      </Card>
    </PageSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  wideCard: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  texts: { flex: 1 },
});
