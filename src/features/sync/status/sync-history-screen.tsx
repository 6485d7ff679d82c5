import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import type { ReactElement } from "react";

import { toLocalDate, toLocalTime } from "@/domain/local-date";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import type { SyncRun } from "@/store/sync/sync-run";
import { selectSyncRuns } from "@/store/sync/sync-slice";
import { EmptyState } from "@/ui/empty-state";
import { IconTile } from "@/ui/icon-tile";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";
import { Text } from "@/ui/text";

import { formatRunTitle } from "../sync-texts";

const RESULT_STYLES = {
  ok: { icon: CheckmarkCircle02Icon, tone: "success" },
  partial: { icon: Alert02Icon, tone: "warning" },
  error: { icon: AlertCircleIcon, tone: "error" },
} as const;

export function SyncHistoryScreen(): ReactElement {
  const { t } = useLocalization();
  const runs = useAppSelector(selectSyncRuns);
  return (
    <Screen>
      <ScreenHeader title={t("sync.history.title")} />
      <ScrollContent>
        {runs.length === 0 && (
          <EmptyState
            icon={Clock01Icon}
            tone="neutral"
            title={t("sync.neverSent")}
            message={t("sync.history.emptyMessage")}
          />
        )}
        {runs.map((run) => (
          <RunRow key={run.id} run={run} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

function RunRow({ run }: { readonly run: SyncRun }): ReactElement {
  const { t, formatRelativeDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const startTime = new Date(run.startedAt);
  return (
    <ListRow
      leading={<IconTile {...RESULT_STYLES[run.result]} />}
      title={formatRunTitle(run, t)}
      subtitle={joinDetails(
        formatRelativeDate(toLocalDate(startTime), today),
        toLocalTime(startTime),
      )}
    >
      {run.errorCode && <Text>{t(`sync.errors.${run.errorCode}.title`)}</Text>}
    </ListRow>
  );
}
