import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { LocalDate } from "@/domain/local-date";
import type { HarvestClearance } from "@/domain/season-report/harvest-clearance";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectOtherDevices } from "@/store/sync/other-devices-slice";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { Text } from "@/ui/text";

import { NoPlots } from "../no-plots";
import { SearchableReportList } from "../report-list";
import { ReportNote } from "../report-note";
import { useHarvestClearances, useReportScope } from "../use-season-report";
import { ClearanceBadge } from "./clearance-badge";
import { ClearanceLine } from "./clearance-line";
import {
  createClearanceHref,
  formatClearanceCauses,
  formatClearanceSummary,
  formatDataAge,
} from "./clearance-view";

export function ClearanceScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { book, today } = useReportScope();
  const clearances = useHarvestClearances();
  const dataAge = formatDataAge(useAppSelector(selectOtherDevices), localization, today);
  const ruleName = book.profile.hasExtraWaitingDay ? "extraDayRule" : "standardRule";
  return (
    <Screen>
      <ScreenHeader title={t("seasonReport.clearance.title")} />
      {clearances.length === 0 ? (
        <NoPlots message={t("seasonReport.clearance.empty")} />
      ) : (
        <SearchableReportList
          data={clearances}
          searchPlaceholder={t("seasonReport.searchPlots")}
          listSearchFields={({ plot }) => [plot.name, plot.variety]}
          keyExtractor={({ plot }) => plot.id}
          getItemType={({ status }) => status}
          renderItem={({ item }) => <ClearanceRow clearance={item} today={today} />}
          ListHeaderComponent={
            <PageSection>
              <Notice
                icon={HourglassIcon}
                title={formatClearanceSummary(clearances, localization)}
                message={dataAge ?? t("seasonReport.clearance.ownDataOnly")}
              />
            </PageSection>
          }
          ListFooterComponent={<ReportNote text={t(`seasonReport.clearance.${ruleName}`)} />}
        />
      )}
    </Screen>
  );
}

type ClearanceRowProps = { readonly clearance: HarvestClearance; readonly today: LocalDate };

function ClearanceRow({ clearance, today }: ClearanceRowProps): ReactElement {
  const localization = useLocalization();
  const { plot, status } = clearance;
  const variety = plot.variety || localization.formatCrop(plot);
  const rowProps = {
    title: plot.name,
    hasChevron: true,
    onPress: () => router.navigate(createClearanceHref(clearance)),
  };
  if (status === "clear") {
    return (
      <ListRow
        {...rowProps}
        subtitle={variety}
        trailing={<ClearanceBadge clearance={clearance} today={today} />}
      />
    );
  }
  return (
    <ListRow {...rowProps}>
      <ClearanceLine
        label={variety}
        labelColor="textSecondary"
        clearance={clearance}
        today={today}
      />
      {formatClearanceCauses(clearance, localization, today).map((cause) => (
        <Text key={cause} variant="caption" color="textSecondary">
          {cause}
        </Text>
      ))}
    </ListRow>
  );
}
