import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { COPPER_LIMIT_KG_PER_HA, type CopperPeriod } from "@/domain/season-report/copper-period";
import { useLocalization } from "@/i18n/use-localization";
import { radii, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import { SummaryLine } from "../summary-card";

const BAR_WIDTH = 20;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 44;

type CopperCardProps = { readonly period: CopperPeriod };

export function CopperCard({ period }: CopperCardProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { totalKgPerHa, isAboveLimit, recordedSeasonCount } = period;
  const title = t("seasonReport.copper.title");
  return (
    <Card style={styles.card}>
      <View style={styles.total}>
        <SummaryLine label={title}>
          <Text weight="medium">
            {t("seasonReport.copper.total", {
              total: formatNumber(totalKgPerHa),
              limit: COPPER_LIMIT_KG_PER_HA,
            })}
          </Text>
        </SummaryLine>
        <ProgressBar
          fraction={totalKgPerHa / COPPER_LIMIT_KG_PER_HA}
          color={isAboveLimit ? "error" : "textPrimary"}
          accessibilityLabel={title}
        />
      </View>
      {isAboveLimit && (
        <Badge
          tone="error"
          icon={Alert02Icon}
          label={t("seasonReport.findings.excessCopper.title")}
        />
      )}
      <CopperChart period={period} />
      <Text variant="caption" color="textSecondary">
        {t("seasonReport.copper.coverage", { count: recordedSeasonCount })}
      </Text>
    </Card>
  );
}

function CopperChart({ period: { seasons } }: CopperCardProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  // The scale reaches at least the yearly share of the limit, so small amounts look small.
  const maxKgPerHa = Math.max(
    COPPER_LIMIT_KG_PER_HA / seasons.length,
    ...seasons.map(({ kgPerHa = 0 }) => kgPerHa),
  );
  const description = seasons
    .map(({ season, kgPerHa }) =>
      kgPerHa === undefined
        ? t("seasonReport.noEntries", { season })
        : `${season}: ${formatNumber(kgPerHa)} kg/ha`,
    )
    .join(". ");
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {seasons.map(({ season, kgPerHa }) => {
        const height = Math.max(MIN_BAR_HEIGHT, ((kgPerHa ?? 0) / maxKgPerHa) * MAX_BAR_HEIGHT);
        return (
          <View key={season} style={styles.column}>
            <Text variant="caption" color={kgPerHa ? "textPrimary" : "textSecondary"}>
              {kgPerHa === undefined ? "–" : formatNumber(kgPerHa, 1)}
            </Text>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(radii.mark, height / 2)}
                fill={kgPerHa ? colors.inputBorder : colors.divider}
              />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {isNarrow ? `’${String(season).slice(2)}` : season}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  total: { gap: spacing.sm },
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
});
