import Share03Icon from "@hugeicons/core-free-icons/Share03Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { sumAreaHa } from "@/domain/amounts";
import { RECORD_TYPES } from "@/domain/record";
import { buildRecordBook } from "@/exchange/record-book/build-record-book";
import { SeasonSelector, useShareFile } from "@/features/shell";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppStore } from "@/store/hooks";
import { createSeasonExport } from "@/store/sync/create-season-export";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenFooter } from "@/ui/screen-footer";
import { ScreenHeader } from "@/ui/screen-header";
import { SectionHeader } from "@/ui/section-header";
import { StatisticsCard } from "@/ui/statistics-card";

import { NoPlots } from "../no-plots";
import { SearchableReportList } from "../report-list";
import { usePlotTotals, useReportScope } from "../use-season-report";
import { AuditSection } from "./audit-section";
import { PlotRow } from "./plot-row";

export function RecordBookScreen(): ReactElement {
  const { t, formatArea } = useLocalization();
  const scope = useReportScope();
  const { book, season } = scope;
  const plotTotals = usePlotTotals();
  const hasRecords = book.listSeasons().includes(season);
  const areaHa = sumAreaHa(plotTotals.map(({ plot }) => plot));
  return (
    <Screen>
      <ScreenHeader title={t("seasonReport.book.title")} actions={<SeasonSelector />} />
      {plotTotals.length === 0 && !hasRecords ? (
        <NoPlots message={t("seasonReport.book.noPlots")} />
      ) : (
        <SearchableReportList
          data={plotTotals}
          searchPlaceholder={t("seasonReport.searchPlots")}
          listSearchFields={({ plot }) => [plot.name, plot.variety]}
          keyExtractor={({ plot }) => plot.id}
          renderItem={({ item }) => <PlotRow totals={item} scope={scope} />}
          ListHeaderComponent={
            <>
              <PageSection>
                <RecordCounts />
                {hasRecords && book.profile.name === "" && <FarmNameNotice />}
                {!hasRecords && (
                  <Notice
                    title={t("seasonReport.noEntries", { season })}
                    message={t("seasonReport.book.noEntries")}
                  />
                )}
              </PageSection>
              {hasRecords && <AuditSection />}
              {plotTotals.length > 0 && (
                <SectionHeader
                  title={t("seasonReport.book.plots")}
                  detail={`${formatArea(areaHa)} ha`}
                />
              )}
            </>
          }
        />
      )}
      {hasRecords && <ShareFooter season={season} />}
    </Screen>
  );
}

function RecordCounts(): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { book, season } = useReportScope();
  const statistics = RECORD_TYPES.map((type) => {
    const count = book.listRecords(type, season).length;
    return {
      label: t(`seasonReport.book.counts.${type}`),
      value: formatNumber(count),
      isZero: count === 0,
    };
  });
  return <StatisticsCard statistics={statistics} />;
}

function FarmNameNotice(): ReactElement {
  const { t } = useLocalization();
  return (
    <Notice
      tone="info"
      title={t("seasonReport.book.noFarmName.title")}
      message={t("seasonReport.book.noFarmName.message")}
    >
      <Button
        variant="outline"
        label={t("seasonReport.book.noFarmName.action")}
        onPress={() => router.navigate("/settings/farm")}
      />
    </Notice>
  );
}

function ShareFooter({ season }: { readonly season: number }): ReactElement {
  const { t } = useLocalization();
  const store = useAppStore();
  const services = useServices();
  const { isSharing, startSharing } = useShareFile(() =>
    buildRecordBook(createSeasonExport(store.getState(), services, season)),
  );
  return (
    <ScreenFooter>
      <Button
        icon={Share03Icon}
        label={t("seasonReport.book.share")}
        isBusy={isSharing}
        onPress={startSharing}
      />
    </ScreenFooter>
  );
}
