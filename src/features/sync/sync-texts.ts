import type { LocalDate, Timestamp } from "@/domain/local-date";
import { isFarmRecord, type RecordVersion } from "@/domain/record";
import { joinDetails, type Localization } from "@/i18n/localization";
import type { Translate } from "@/i18n/translator";
import type { SyncRun } from "@/store/sync/sync-run";

export function formatOfflineTitle(unsentCount: number, t: Translate): string {
  return unsentCount === 0
    ? t("sync.status.offline")
    : t("sync.status.offlineWaiting", { count: unsentCount });
}

export function formatRunTitle({ result, sentCount, errorCode }: SyncRun, t: Translate): string {
  if (result === "error") {
    return t("sync.run.failed");
  }
  // Full storage is the one partial result in which the record book was written.
  if (result === "partial" && errorCode !== "storageFull") {
    return t("sync.run.partial");
  }
  return sentCount === 0 ? t("sync.run.upToDate") : t("sync.run.sent", { count: sentCount });
}

export function formatLastSend(
  lastSendAt: Timestamp | undefined,
  { t, formatTimestamp }: Localization,
  today: LocalDate,
): string {
  return lastSendAt === undefined
    ? t("sync.neverSent")
    : t("sync.lastSent", { time: formatTimestamp(lastSendAt, today) });
}

/** "12 entries · Last sent yesterday, 19:05". */
export function formatDeviceSummary(
  device: { readonly versions: readonly RecordVersion[]; readonly writtenAt?: Timestamp },
  localization: Localization,
  today: LocalDate,
): string {
  return joinDetails(
    localization.t("terms.count.entries", { count: device.versions.filter(isFarmRecord).length }),
    formatLastSend(device.writtenAt, localization, today),
  );
}
