import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { getPrimaryPlotId } from "@/domain/primary-plot";
import { RecordRow } from "@/features/records";
import { NotFoundScreen, SeasonSelector } from "@/features/shell";
import { useLocalization } from "@/i18n/use-localization";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { SectionHeader } from "@/ui/section-header";

import { ReportList } from "../report-list";
import { usePlotTotals, useReportScope } from "../use-season-report";
import { PlotHeading } from "./plot-heading";
import { PlotSummary } from "./plot-summary";

export function PlotSeasonScreen(): ReactElement {
  const { t } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { book, season } = useReportScope();
  const plotId = getPrimaryPlotId(id, book.masterData);
  const totals = usePlotTotals().find(({ plot }) => plot.id === plotId);
  const plot = totals?.plot ?? book.masterData.plots.get(plotId);
  if (plot === undefined) {
    return <NotFoundScreen />;
  }
  const records = totals?.records ?? [];
  return (
    <Screen>
      <ScreenHeader actions={<SeasonSelector />} />
      <ReportList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <RecordRow record={item} />}
        ListHeaderComponent={
          <>
            <PlotHeading plot={plot} />
            {totals && <PlotSummary totals={totals} />}
            {records.length > 0 && (
              <SectionHeader title={t("terms.count.entries", { count: records.length })} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Calendar03Icon}
            tone="neutral"
            title={t("seasonReport.noEntries", { season })}
            message={t("seasonReport.plot.noEntries")}
          />
        }
      />
    </Screen>
  );
}
