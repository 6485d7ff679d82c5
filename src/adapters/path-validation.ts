import { splitPath } from "@/services/remote-path";
import { SyncFolderError } from "@/services/sync-folder";

/** A dot segment, or a segment with a backslash, control character or unpaired surrogate. */
const INVALID_SEGMENT_PATTERN = /^\.\.?$|[\\\p{Cc}\p{Cs}]/u;

/** Rejects a path that could resolve outside the account's root or cannot be encoded. */
export function assertValidPath(path: string): void {
  if (splitPath(path).some((segment) => INVALID_SEGMENT_PATTERN.test(segment))) {
    throw new SyncFolderError("invalidPath", `path ${JSON.stringify(path)} has an invalid segment`);
  }
}
