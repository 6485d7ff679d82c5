import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useIsOnline } from "@/services/use-is-online";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnsentEntries } from "@/store/records/queue-selectors";
import { buildResumed, selectIsBuildPaused, selectSendStep } from "@/store/sync/send-status-slice";
import { selectFailedRun, selectHasMasterDataFileChanged } from "@/store/sync/sync-selectors";
import { selectFileProblems, selectLastSendAt, selectSyncLink } from "@/store/sync/sync-slice";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { ScrollContent } from "@/ui/scroll-content";
import { StatisticsCard } from "@/ui/statistics-card";

import { useSendNow } from "../use-send-now";
import { StatusNotices } from "./status-notices";
import { SyncRows } from "./sync-rows";
import type { SyncStatus } from "./sync-status-view";

const COUNTED_SYNC_STATES = ["pending", "changed", "deletedPending", "failed"] as const;

export function SyncScreen(): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { isSending, sendNow } = useSendNow();
  useBuildWithoutPause();
  const unsentEntries = useAppSelector(selectUnsentEntries);
  const hasMasterDataFileChanged = useAppSelector(selectHasMasterDataFileChanged);
  const sendStep = useAppSelector(selectSendStep);
  const status: SyncStatus = {
    isLinked: useAppSelector(selectSyncLink) !== undefined,
    isOnline: useIsOnline(),
    unsentCount: unsentEntries.length,
    fileProblems: useAppSelector(selectFileProblems),
    // A requested send has no step yet while it waits for another operation to finish.
    sendStep: sendStep ?? (isSending ? "reading" : undefined),
    failedRun: useAppSelector(selectFailedRun),
    lastSendAt: useAppSelector(selectLastSendAt),
  };
  const statistics = COUNTED_SYNC_STATES.map((syncState) => {
    const count = unsentEntries.filter((entry) => entry.syncState === syncState).length;
    return {
      label: t(`terms.syncState.${syncState}`),
      value: formatNumber(count),
      isZero: count === 0,
    };
  });

  return (
    <ScrollContent>
      <PageSection>
        <StatusNotices status={status} />
        {status.isLinked && hasMasterDataFileChanged && (
          <Notice
            tone="info"
            icon={FileImportIcon}
            title={t("sync.masterDataChanged.title")}
            message={t("sync.masterDataChanged.message")}
          />
        )}
        <StatisticsCard statistics={statistics} />
        <MainButton status={status} onSend={sendNow} />
        <Button
          variant="secondary"
          label={t("sync.importMasterData")}
          isDisabled={status.sendStep !== undefined}
          onPress={() =>
            router.navigate(
              status.isLinked ? "/master-data/import?source=folder" : "/master-data/import",
            )
          }
        />
      </PageSection>
      <SyncRows />
    </ScrollContent>
  );
}

/** Otherwise this screen would report a finished send whose season files are still outdated. */
function useBuildWithoutPause(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isBuildPaused = useAppSelector(selectIsBuildPaused);
  useEffect(() => {
    if (isFocused && isBuildPaused) {
      dispatch(buildResumed());
    }
  }, [dispatch, isFocused, isBuildPaused]);
}

type MainButtonProps = { readonly status: SyncStatus; readonly onSend: () => void };

/** "Send now", unless something else has to happen before a send can succeed. */
function MainButton({ status, onSend }: MainButtonProps): ReactElement {
  const { t } = useLocalization();
  const isSending = status.sendStep !== undefined;
  const errorCode = isSending ? undefined : status.failedRun?.errorCode;
  if (!status.isLinked) {
    return <Button label={t("sync.connectAccount")} onPress={() => router.navigate("/link")} />;
  }
  if (errorCode === "unauthorized") {
    return (
      <Button label={t("sync.reconnect")} onPress={() => router.navigate("/link?mode=reconnect")} />
    );
  }
  if (errorCode === "labelConflict") {
    return (
      <Button
        label={t("sync.conflict.resolve")}
        onPress={() => router.navigate("/label-conflict")}
      />
    );
  }
  return (
    <Button label={t("sync.sendNow")} isDisabled={isSending || !status.isOnline} onPress={onSend} />
  );
}
