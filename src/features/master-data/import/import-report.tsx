import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import type { ReactElement } from "react";

import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import type { ImportSummary } from "@/domain/master-data-import";
import type { SkippedContent } from "@/exchange/master-data-workbook/find-table";
import { useLocalization } from "@/i18n/use-localization";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { ScrollContent } from "@/ui/scroll-content";
import { SectionHeader } from "@/ui/section-header";
import { StatisticsCard } from "@/ui/statistics-card";
import { Text } from "@/ui/text";

import { COLLECTION_ICONS } from "../collections";
import { ImportHeading } from "./import-heading";
import { formatChanges, formatSkippedContent, listChangeStatistics } from "./import-report-view";

type ImportReportProps = {
  readonly summary: ImportSummary;
  readonly skippedContent: readonly SkippedContent[];
};

export function ImportReport({ summary, skippedContent }: ImportReportProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const skippedText = formatSkippedContent(skippedContent, localization);
  return (
    <ScrollContent>
      <ImportHeading
        icon={CheckmarkCircle02Icon}
        tone="success"
        title={t("masterDataImport.imported.title")}
        message={t("masterDataImport.imported.message")}
      />
      <PageSection>
        <StatisticsCard statistics={listChangeStatistics(summary, localization)} />
      </PageSection>
      <SectionHeader title={t("masterDataImport.fileContent")} />
      {MASTER_DATA_COLLECTIONS.map((collection) => (
        <ListRow
          key={collection}
          leading={<Icon source={COLLECTION_ICONS[collection]} />}
          title={t(`terms.count.${collection}`, { count: summary[collection].fileItemCount })}
        >
          <Text color="textSecondary">{formatChanges(summary[collection], localization)}</Text>
        </ListRow>
      ))}
      {skippedText !== "" && (
        <PageSection>
          <Notice title={t("masterDataImport.skipped.title")} message={skippedText} />
        </PageSection>
      )}
    </ScrollContent>
  );
}
