import type { Timestamp } from "./local-date";
import type { RecordVersion } from "./record";

export type SyncState = "pending" | "sent" | "changed" | "deletedPending" | "failed";

/** A record or tombstone of this device. `syncState` affects badges and counts, never file content. */
export type LocalEntry = {
  readonly version: RecordVersion;
  readonly syncState: SyncState;
  /** True once a send has included this id. The remote file may hold it even if the send failed. */
  readonly wasSendAttempted: boolean;
  readonly sentAt?: Timestamp;
  /** The error code of the failed send. */
  readonly lastError?: string;
};

/** Returns the entry after the grower created, edited or deleted a record. */
export function applyLocalChange(
  entry: LocalEntry | undefined,
  version: RecordVersion,
): LocalEntry {
  if (entry === undefined) {
    return { version, syncState: getChangedSyncState(undefined, version), wasSendAttempted: false };
  }
  return {
    ...entry,
    version,
    syncState: getChangedSyncState(entry, version),
    lastError: undefined,
  };
}

export function applySendSuccess(entry: LocalEntry, sentAt: Timestamp): LocalEntry {
  return { version: entry.version, syncState: "sent", wasSendAttempted: true, sentAt };
}

export function applySendFailure(entry: LocalEntry, errorCode: string): LocalEntry {
  return { ...entry, syncState: "failed", wasSendAttempted: true, lastError: errorCode };
}

export function isUnsent(entry: LocalEntry): boolean {
  return entry.syncState !== "sent";
}

function getChangedSyncState(entry: LocalEntry | undefined, version: RecordVersion): SyncState {
  if (version.type === "tombstone") {
    // No remote file can hold a record that no send included, so its deletion is not queued.
    return entry?.wasSendAttempted ? "deletedPending" : "sent";
  }
  return entry?.sentAt === undefined ? "pending" : "changed";
}
