import type { Href } from "expo-router";

import { groupBy } from "@/domain/collections";
import type { LocalDate } from "@/domain/local-date";
import type { AuditFinding, AuditFindingKind } from "@/domain/season-report/audit-finding";
import { joinDetails, type Localization } from "@/i18n/localization";

import {
  createFieldHref,
  createFindingsHref,
  createPlotHref,
  createProductStockHref,
  createRecordHref,
} from "../report-links";
import { formatProductQuantity } from "../stock/stock-view";

export type FindingView = {
  readonly subject: string;
  readonly details: string;
  /** Absent if the finding concerns several records, of which the grower has to choose one. */
  readonly href?: Href;
};

/** All findings of one kind, as one row of the record book screen. */
export type FindingGroupView = {
  readonly kind: AuditFindingKind;
  readonly summary: string;
  readonly href: Href;
};

export function createFindingGroupViews(
  findings: readonly AuditFinding[],
  localization: Localization,
  today: LocalDate,
): FindingGroupView[] {
  return [...groupBy(findings, (finding) => finding.kind)].map(([kind, [first, ...others]]) => {
    const { subject, details, href } = createFindingView(first, localization, today);
    if (others.length === 0) {
      return {
        kind,
        summary: joinDetails(subject, details),
        href: href ?? createFindingsHref(kind),
      };
    }
    const summary = localization.t("seasonReport.audit.andMore", { subject, count: others.length });
    return { kind, summary, href: createFindingsHref(kind) };
  });
}

export function createFindingView(
  finding: AuditFinding,
  localization: Localization,
  today: LocalDate,
): FindingView {
  const { t, formatNumber, formatShortDate } = localization;
  switch (finding.kind) {
    case "earlyDelivery":
      return {
        subject: finding.plot.name,
        details: t("seasonReport.findings.earlyDelivery.details", {
          date: formatShortDate(finding.delivery.date, today),
          product: finding.product.name,
          earliestDate: formatShortDate(finding.earliestHarvestDate, today),
        }),
        href: createRecordHref(finding.delivery.id),
      };
    case "excessDose": {
      const { product, dosePerHa } = finding.line;
      return {
        subject: product.name,
        details: t("seasonReport.findings.excessDose.details", {
          date: formatShortDate(finding.spray.date, today),
          dose: dosePerHa,
          limit: product.maxDosePerHa,
          unit: product.unit,
        }),
        href: createRecordHref(finding.spray.id),
      };
    }
    case "missingTarget":
      return {
        subject: finding.product.name,
        details: formatShortDate(finding.spray.date, today),
        href: createRecordHref(finding.spray.id),
      };
    case "excessApplications":
      return {
        subject: joinDetails(finding.product.name, finding.plot.name),
        details: t("seasonReport.findings.excessApplications.details", {
          applicationCount: finding.records.length,
          limit: finding.product.maxApplicationCount,
        }),
      };
    case "excessCopper":
      return {
        subject: finding.plot.name,
        details: t("seasonReport.findings.excessCopper.details", {
          total: formatNumber(finding.totalKgPerHa),
        }),
        href: createPlotHref(finding.plot.id),
      };
    case "stockShortfall": {
      const { product, closingQuantity } = finding.balance;
      return {
        subject: product.name,
        details: formatProductQuantity(-closingQuantity, product, localization),
        href: createProductStockHref(product),
      };
    }
    case "duplicateDelivery":
      return {
        subject: joinDetails(finding.records[0].noteNo, finding.records[0].receiver),
        details: t("terms.count.entries", { count: finding.records.length }),
      };
    case "duplicateApplication":
      return {
        subject: joinDetails(finding.product.name, finding.plot.name),
        details: t("terms.count.entries", { count: finding.records.length }),
      };
    default:
      return {
        subject: finding.item.name,
        details: t("seasonReport.audit.onSprays", { count: finding.sprayCount }),
        href: createFieldHref(finding.item.id, finding.kind),
      };
  }
}
