import GrapesIcon from "@hugeicons/core-free-icons/GrapesIcon";
import Tree06Icon from "@hugeicons/core-free-icons/Tree06Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { calculateHarvestClearance } from "@/domain/season-report/harvest-clearance";
import type { PlotTotals } from "@/domain/season-report/plot-totals";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { IconTile } from "@/ui/icon-tile";
import { ListRow } from "@/ui/list-row";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import { ClearanceBadge } from "../clearance/clearance-badge";
import { createPlotHref } from "../report-links";
import type { ReportScope } from "../use-season-report";

type PlotRowProps = { readonly totals: PlotTotals; readonly scope: ReportScope };

export function PlotRow({ totals, scope }: PlotRowProps): ReactElement {
  const { t, formatFixed } = useLocalization();
  const isNarrow = useIsNarrowLayout();
  const { plot, sprayCount, yieldTonnesPerHa } = totals;
  const { book, today, isPastSeason } = scope;
  const badge = !isPastSeason && (
    <ClearanceBadge clearance={calculateHarvestClearance(book, plot, today)} today={today} />
  );
  return (
    <ListRow
      leading={<IconTile icon={plot.crop === "wine" ? GrapesIcon : Tree06Icon} tone="success" />}
      title={plot.name}
      subtitle={joinDetails(
        plot.variety,
        t("terms.count.spray", { count: sprayCount }),
        yieldTonnesPerHa > 0 && `${formatFixed(yieldTonnesPerHa, 1)}\u00A0t/ha`,
      )}
      trailing={!isNarrow && badge}
      hasChevron={isPastSeason}
      onPress={() => router.navigate(createPlotHref(plot.id))}
    >
      {isNarrow && badge}
    </ListRow>
  );
}
