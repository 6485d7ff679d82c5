import { buildSeasonFiles } from "@/exchange/season-files";
import { joinPath } from "@/services/remote-path";

import type { RecordShard } from "../records/record-shards";
import { selectIsFormOpen } from "../session-slice";
import { createSeasonExport } from "./create-season-export";
import { listOutdatedSeasons } from "./outdated-seasons";
import { pullChanges, type PullResult } from "./pull-changes";
import { sendStatusChanged } from "./send-status-slice";
import type { SyncContext } from "./sync-context";
import { SendError } from "./sync-run";
import { seasonHashStored, selectFileProblems } from "./sync-slice";

/** Rebuilds the record books or CSV files of the seasons whose inputs changed. */
export async function pushSeasonFiles(context: SyncContext, pull: PullResult): Promise<void> {
  const writtenSeasonCount = await writeOutdatedSeasons(context, pull);
  // If another device sent in the meantime, these files may have replaced its more complete ones.
  if (writtenSeasonCount > 0 && !context.hasStorageFailed()) {
    await writeOutdatedSeasons(context, await pullWithSentRecords(context, pull.state.records));
  }
}

/** Leaves out what was saved after `sentShards`, so that season files never precede device files. */
export async function pullWithSentRecords(
  context: SyncContext,
  sentShards: RecordShard[],
): Promise<PullResult> {
  const { scan, state } = await pullChanges(context);
  return { scan, state: { ...state, records: sentShards } };
}

async function writeOutdatedSeasons(context: SyncContext, pull: PullResult): Promise<number> {
  const { syncFolder, directoryPath, services, tryCommit } = context;
  const { scan, state } = pull;
  assertCompletePull(pull);
  let writtenSeasonCount = 0;
  for (const { season, hash } of listOutdatedSeasons(state, scan.entries)) {
    // Building blocks the JavaScript thread, which would freeze typing.
    if (selectIsFormOpen(context.getState())) {
      context.dispatch(sendStatusChanged({ deferredShards: state.records }));
      break;
    }
    await tryCommit((dispatch) => dispatch(seasonHashStored({ season, hash: null })));
    const seasonExport = createSeasonExport(state, services, season);
    for (const { fileName, bytes } of await buildSeasonFiles(state.settings.format, seasonExport)) {
      await syncFolder.write(joinPath(directoryPath, fileName), bytes);
    }
    await tryCommit((dispatch) => dispatch(seasonHashStored({ season, hash })));
    writtenSeasonCount += 1;
  }
  return writtenSeasonCount;
}

/** An intact file that this device could not read has records that the current book may contain. */
function assertCompletePull({ scan, state }: PullResult): void {
  if (scan.downloadError !== undefined) {
    throw scan.downloadError;
  }
  const newerFile = selectFileProblems(state).find(({ errorCode }) => errorCode === "newerVersion");
  if (newerFile !== undefined) {
    throw new SendError("newerVersion", `${newerFile.fileName} has a newer schemaVersion`);
  }
}
