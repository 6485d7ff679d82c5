import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import DashboardSpeed01Icon from "@hugeicons/core-free-icons/DashboardSpeed01Icon";
import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { AuditFindingKind } from "@/domain/season-report/audit-finding";
import { useLocalization } from "@/i18n/use-localization";
import { Icon, type IconSource } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { SectionHeader } from "@/ui/section-header";

import { useAuditFindings, useReportScope } from "../use-season-report";
import { createFindingGroupViews } from "./finding-view";

const FINDING_ICONS: Partial<Record<AuditFindingKind, IconSource>> = {
  earlyDelivery: HourglassIcon,
  excessDose: DashboardSpeed01Icon,
  excessApplications: DashboardSpeed01Icon,
  excessCopper: DashboardSpeed01Icon,
  duplicateDelivery: Copy01Icon,
  duplicateApplication: Copy01Icon,
  stockShortfall: PackageIcon,
};

export function AuditSection(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { today } = useReportScope();
  const findings = useAuditFindings();
  if (findings.length === 0) {
    return (
      <PageSection>
        <Notice
          tone="success"
          icon={CheckmarkCircle02Icon}
          title={t("seasonReport.audit.noFindingsTitle")}
          message={t("seasonReport.audit.noFindingsMessage")}
        />
      </PageSection>
    );
  }
  return (
    <>
      <SectionHeader
        title={t("seasonReport.audit.title")}
        detail={t("seasonReport.audit.findingCount", { count: findings.length })}
      />
      {createFindingGroupViews(findings, localization, today).map(({ kind, summary, href }) => (
        <ListRow
          key={kind}
          leading={<Icon source={FINDING_ICONS[kind] ?? Alert02Icon} />}
          title={t(`seasonReport.findings.${kind}.title`)}
          subtitle={summary}
          hasChevron
          onPress={() => router.navigate(href)}
        />
      ))}
    </>
  );
}
