import HelpCircleIcon from "@hugeicons/core-free-icons/HelpCircleIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";

import type { LocalDate } from "@/domain/local-date";
import type { HarvestClearance } from "@/domain/season-report/harvest-clearance";
import { useLocalization } from "@/i18n/use-localization";
import { Badge } from "@/ui/badge";

const LABEL_KEYS = {
  short: {
    clear: "seasonReport.clearance.clear",
    waiting: "seasonReport.clearance.from",
    unknown: "seasonReport.clearance.unknown",
  },
  long: {
    clear: "seasonReport.clearance.clearToHarvest",
    waiting: "terms.noHarvestBefore",
    unknown: "terms.waitingPeriodUnknown",
  },
} as const;

type ClearanceBadgeProps = {
  readonly clearance: HarvestClearance;
  readonly today: LocalDate;
  readonly variant?: keyof typeof LABEL_KEYS;
};

export function ClearanceBadge({
  clearance,
  today,
  variant = "short",
}: ClearanceBadgeProps): ReactElement {
  const { t, formatShortDate } = useLocalization();
  const labelKeys = LABEL_KEYS[variant];
  if (clearance.status === "unknown") {
    return <Badge tone="warning" icon={HelpCircleIcon} label={t(labelKeys.unknown)} />;
  }
  if (clearance.runningPeriod !== undefined) {
    const date = formatShortDate(clearance.runningPeriod.earliestHarvestDate, today);
    return <Badge tone="warning" label={t(labelKeys.waiting, { date })} />;
  }
  return <Badge tone="success" icon={Tick02Icon} label={t(labelKeys.clear)} />;
}
