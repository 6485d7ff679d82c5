import type { Timestamp } from "@/domain/local-date";
import { SyncFolderError, type SyncFolderErrorCode } from "@/services/sync-folder";

import { StorageWriteError } from "../persistence/storage-engine";

export type SyncErrorCode =
  | SyncFolderErrorCode
  | "labelConflict"
  | "newerVersion"
  | "tooLarge"
  | "storageFull"
  | "unknown";

export type SyncRun = {
  readonly id: string;
  readonly startedAt: Timestamp;
  readonly finishedAt: Timestamp;
  readonly sentCount: number;
  /** "partial" means that the device file is up to date and a later step failed. */
  readonly result: "ok" | "partial" | "error";
  /** Absent if `result` is "ok". It is translated when shown, so it follows the app's language. */
  readonly errorCode?: SyncErrorCode;
};

/** A send refused to continue, because it would overwrite data that it could not merge. */
export class SendError extends Error {
  override readonly name = "SendError";
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof SyncFolderError || error instanceof SendError) {
    return error.code;
  }
  return error instanceof StorageWriteError ? "storageFull" : "unknown";
}
