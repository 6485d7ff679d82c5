import type { PreparedFile } from "@/exchange/exchange-file";
import { prepareSeasonFiles } from "@/exchange/season-files";
import { joinPath } from "@/services/remote-path";

import { selectUnsentEntries } from "../records/queue-selectors";
import { createSeasonExport } from "./create-season-export";
import type { FileEntry } from "./linked-directory";
import type { OutdatedSeason } from "./outdated-seasons";
import type { PullResult } from "./pull-changes";
import type { SyncContext } from "./sync-context";
import { seasonHashStored } from "./sync-slice";

const MAX_COMPARED_BYTE_COUNT = 20 * 1024 * 1024;

/**
 * Writes the season's files whose content differs from the remote file's, and returns their count.
 * A stored content hash could not replace that comparison, because every device writes these files.
 */
export async function updateSeason(
  context: SyncContext,
  { scan, state }: PullResult,
  { season, hash }: OutdatedSeason,
): Promise<number> {
  const { syncFolder, directoryPath, services, tryCommit } = context;
  await tryCommit((dispatch) => dispatch(seasonHashStored({ season, hash: null })));
  const seasonExport = createSeasonExport(state, services, season);
  // No remote file holds the records of this send yet, so a download would be wasted.
  const hasNewRecords = selectUnsentEntries(state).some(({ version }) => version.season === season);
  let writtenFileCount = 0;
  for (const file of prepareSeasonFiles(state.settings.format, seasonExport)) {
    if (hasNewRecords || !(await matchesRemoteFile(context, file, scan.entries))) {
      const { bytes } = await file.buildFile();
      await syncFolder.write(joinPath(directoryPath, file.fileName), bytes);
      writtenFileCount += 1;
    }
  }
  await tryCommit((dispatch) => dispatch(seasonHashStored({ season, hash })));
  return writtenFileCount;
}

/** Returns false if the download fails, so that the file is written. */
async function matchesRemoteFile(
  { syncFolder, directoryPath, services }: SyncContext,
  { fileName, hasEqualContent }: PreparedFile,
  entries: readonly FileEntry[],
): Promise<boolean> {
  const entry = entries.find(({ name }) => name === fileName);
  if (entry === undefined || entry.byteCount > MAX_COMPARED_BYTE_COUNT) {
    return false;
  }
  try {
    return hasEqualContent(await syncFolder.read(joinPath(directoryPath, fileName)));
  } catch (error) {
    services.logger.logError(`Downloading ${fileName} for comparison failed`, error);
    return false;
  }
}
