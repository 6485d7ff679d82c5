import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectOtherDevices } from "@/store/sync/other-devices-slice";

import { SummaryCard } from "../summary-card";
import { useHarvestClearances, useReportScope } from "../use-season-report";
import { ClearanceLine } from "./clearance-line";
import {
  formatClearanceSummary,
  formatDataAge,
  formatPlotLabel,
  pickPreviewClearances,
} from "./clearance-view";

/** Renders nothing for a past season, because clearance describes today, or without recent sprays. */
export function HarvestClearanceCard(): ReactElement | null {
  const localization = useLocalization();
  const { book, season, today, isPastSeason } = useReportScope();
  const clearances = useHarvestClearances();
  const otherDevices = useAppSelector(selectOtherDevices);
  const hasRecentSprays =
    book.listRecords("spray", season).length > 0 ||
    clearances.some(({ status }) => status !== "clear");
  if (isPastSeason || !hasRecentSprays || clearances.length === 0) {
    return null;
  }
  return (
    <SummaryCard
      title={formatClearanceSummary(clearances, localization)}
      href="/clearance"
      caption={formatDataAge(otherDevices, localization, today)}
    >
      {pickPreviewClearances(clearances).map((clearance) => (
        <ClearanceLine
          key={clearance.plot.id}
          label={formatPlotLabel(clearance, clearances)}
          clearance={clearance}
          today={today}
        />
      ))}
    </SummaryCard>
  );
}
