import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { calculateHarvestClearance } from "@/domain/season-report/harvest-clearance";
import type { PlotSnapshot } from "@/domain/snapshot";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

import { ClearanceBadge } from "../clearance/clearance-badge";
import { useReportScope } from "../use-season-report";

export function PlotHeading({ plot }: { readonly plot: PlotSnapshot }): ReactElement {
  const { t, formatArea, formatCrop } = useLocalization();
  const { book, season, today, isPastSeason } = useReportScope();
  // A later year belongs to a replanting, not to the trees or vines of this season.
  const year = book.masterData.plots.get(plot.id)?.plantingYear;
  const hasPlantingYear = year !== undefined && year <= season;
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" weight="medium">
          {plot.name}
        </Text>
        <Text color="textSecondary">
          {joinDetails(
            formatCrop(plot),
            plot.variety,
            `${formatArea(plot.areaHa)} ha`,
            hasPlantingYear && t("terms.planted", { year }),
          )}
        </Text>
      </View>
      {!isPastSeason && (
        <ClearanceBadge
          variant="long"
          clearance={calculateHarvestClearance(book, plot, today)}
          today={today}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  texts: { gap: spacing.xs },
});
