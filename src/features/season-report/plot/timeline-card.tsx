import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { MAX_FONT_SCALE, spacing, typography } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Text } from "@/ui/text";

import { AXIS_INSET, LANE_HEIGHT, TIMELINE_LANES, TimelineLanes } from "./timeline-lanes";
import { createTimelineView, type TimelineInput } from "./timeline-view";

/** A narrower month shows only its initial. */
const MIN_MONTH_LABEL_WIDTH = 28;
const TODAY_LABEL_WIDTH = 96;

export function TimelineCard(props: TimelineInput): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const view = createTimelineView(props, localization);
  const { monthLabels, todayPosition } = view;
  const axisLabelHeight = typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const hasWideMonths = width / monthLabels.length >= MIN_MONTH_LABEL_WIDTH * fontScale;
  return (
    <Card accessible role="img" aria-label={view.description} style={styles.card}>
      <View style={{ marginBottom: axisLabelHeight }}>
        {TIMELINE_LANES.map((lane) => (
          <View key={lane} style={styles.laneLabel}>
            <Text variant="caption" color="textSecondary">
              {t(`seasonReport.timeline.lanes.${lane}`)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {todayPosition !== undefined && (
          <View style={styles.axis}>
            <Text
              variant="caption"
              weight="medium"
              style={[styles.todayLabel, { left: `${todayPosition * 100}%` }]}
            >
              {t("common.today")}
            </Text>
          </View>
        )}
        <TimelineLanes view={view} width={width} />
        <View style={styles.axis}>
          {monthLabels.map((label) => (
            <Text
              key={label}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="clip"
              style={styles.monthLabel}
            >
              {hasWideMonths ? label : label.charAt(0)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    overflow: "hidden",
  },
  laneLabel: { height: LANE_HEIGHT, justifyContent: "center" },
  chart: { flex: 1 },
  axis: { flexDirection: "row", marginHorizontal: AXIS_INSET },
  monthLabel: { flex: 1, textAlign: "center" },
  todayLabel: { width: TODAY_LABEL_WIDTH, marginLeft: -TODAY_LABEL_WIDTH / 2, textAlign: "center" },
});
