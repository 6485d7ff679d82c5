import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { LocalDate } from "@/domain/local-date";
import type { AuditFinding } from "@/domain/season-report/audit-finding";
import { RecordRow } from "@/features/records";
import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";
import { SectionHeader } from "@/ui/section-header";

import { ReportList } from "../report-list";
import { useAuditFindings, useReportScope } from "../use-season-report";
import { createFindingView } from "./finding-view";

/** Lists the findings of the route's `kind`. The list shrinks as the grower fixes them. */
export function FindingsScreen(): ReactElement {
  const { t } = useLocalization();
  const params = useLocalSearchParams<{ kind: string }>();
  const { today } = useReportScope();
  const findings = useAuditFindings().filter((finding) => finding.kind === params.kind);
  const kind = findings[0]?.kind;
  if (kind === undefined) {
    return <FindingsResolvedScreen />;
  }
  return (
    <Screen>
      <ScreenHeader title={t(`seasonReport.findings.${kind}.title`)} />
      <ReportList
        data={findings}
        renderItem={({ item }) => <FindingRow finding={item} today={today} />}
        ListHeaderComponent={
          <PageSection>
            <Notice
              title={t("seasonReport.audit.findingCount", { count: findings.length })}
              message={t(`seasonReport.findings.${kind}.advice`)}
            />
          </PageSection>
        }
      />
    </Screen>
  );
}

type FindingRowProps = { readonly finding: AuditFinding; readonly today: LocalDate };

function FindingRow({ finding, today }: FindingRowProps): ReactElement {
  const { subject, details, href } = createFindingView(finding, useLocalization(), today);
  if (href !== undefined) {
    return (
      <ListRow
        title={subject}
        subtitle={details}
        hasChevron
        onPress={() => router.navigate(href)}
      />
    );
  }
  return (
    <>
      <SectionHeader title={subject} detail={details} />
      {"records" in finding &&
        finding.records.map((record) => <RecordRow key={record.id} record={record} />)}
    </>
  );
}

function FindingsResolvedScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={t("seasonReport.audit.title")} />
      <ScrollContent>
        <EmptyState
          icon={CheckmarkCircle02Icon}
          title={t("seasonReport.audit.resolvedTitle")}
          message={t("seasonReport.audit.resolvedMessage")}
        >
          <Button
            variant="secondary"
            label={t("seasonReport.audit.backToBook")}
            onPress={() => router.dismissTo("/book")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
