import { compareByName } from "@/domain/text";
import { isDeviceFileName } from "@/exchange/device-file/device-label";
import { MASTER_DATA_FILE_NAME } from "@/exchange/exchange-file";
import type { Logger } from "@/services/app-services";
import { hasSyncErrorCode, type SyncFolder } from "@/services/sync-folder";
import { getSyncErrorCode, type SyncErrorCode } from "@/store/sync/sync-run";

export type DirectoryListing = {
  readonly subdirectoryNames: readonly string[];
  /** Absent if the listing failed. */
  readonly content?: "missing" | "records" | "masterData" | "other";
  readonly errorCode?: SyncErrorCode;
};

/** Never rejects: the listing describes a failure. */
export async function loadDirectoryListing(
  syncFolder: SyncFolder,
  directoryPath: string,
  logger: Logger,
): Promise<DirectoryListing> {
  try {
    const entries = await syncFolder.list(directoryPath);
    const subdirectories = entries.filter(({ kind }) => kind === "directory").sort(compareByName);
    return {
      subdirectoryNames: subdirectories.map(({ name }) => name),
      content: classifyContent(entries.map(({ name }) => name)),
    };
  } catch (error) {
    if (hasSyncErrorCode(error, "notFound")) {
      return { subdirectoryNames: [], content: "missing" };
    }
    logger.logError(`Listing ${directoryPath} failed`, error);
    return { subdirectoryNames: [], errorCode: getSyncErrorCode(error) };
  }
}

function classifyContent(names: readonly string[]): DirectoryListing["content"] {
  if (names.some(isDeviceFileName)) {
    return "records";
  }
  return names.some((name) => name.toLowerCase() === MASTER_DATA_FILE_NAME)
    ? "masterData"
    : "other";
}
