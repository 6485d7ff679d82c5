import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDate } from "@/domain/local-date";
import type { HarvestClearance } from "@/domain/season-report/harvest-clearance";
import { useLocalization } from "@/i18n/use-localization";
import { spacing, type ColorName } from "@/theme/tokens";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";

import { SummaryLine } from "../summary-card";
import { ClearanceBadge } from "./clearance-badge";
import { calculateElapsedFraction, formatRemainingTime } from "./clearance-view";

type ClearanceLineProps = {
  readonly label: string;
  readonly labelColor?: ColorName;
  readonly clearance: HarvestClearance;
  readonly today: LocalDate;
};

/** Shows a countdown only if its end is certain, and a badge otherwise. */
export function ClearanceLine({
  clearance,
  today,
  ...labelProps
}: ClearanceLineProps): ReactElement {
  const localization = useLocalization();
  const { status, runningPeriod } = clearance;
  if (status === "unknown" || runningPeriod === undefined) {
    return (
      <SummaryLine {...labelProps}>
        <ClearanceBadge clearance={clearance} today={today} />
      </SummaryLine>
    );
  }
  return (
    <View style={styles.countdown}>
      <SummaryLine {...labelProps}>
        <Text color="textSecondary">{formatRemainingTime(runningPeriod, localization, today)}</Text>
      </SummaryLine>
      <ProgressBar
        fraction={calculateElapsedFraction(runningPeriod, today)}
        accessibilityLabel={localization.t("terms.waitingPeriod", {
          count: runningPeriod.waitingDays,
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.xs },
});
