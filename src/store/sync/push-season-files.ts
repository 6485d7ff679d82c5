import type { RecordShard } from "../records/record-shards";
import { listOutdatedSeasons } from "./outdated-seasons";
import { pullChanges, type PullResult } from "./pull-changes";
import { sendStatusChanged } from "./send-status-slice";
import type { SyncContext } from "./sync-context";
import { SendError } from "./sync-run";
import { selectIsBuildAllowed } from "./sync-selectors";
import { selectFileProblems } from "./sync-slice";
import { updateSeason } from "./update-season";

/** Updates the record books or CSV files of the seasons whose inputs changed. */
export async function pushSeasonFiles(context: SyncContext, pull: PullResult): Promise<void> {
  const writtenFileCount = await updateOutdatedSeasons(context, pull);
  // If another device sent in the meantime, these files may have replaced its more complete ones.
  if (writtenFileCount > 0 && !context.hasStorageFailed()) {
    await updateOutdatedSeasons(context, await pullWithSentRecords(context, pull.state.records));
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

/** Each season awaits the network and storage, so the app handles input between two seasons. */
async function updateOutdatedSeasons(context: SyncContext, pull: PullResult): Promise<number> {
  const { scan, state } = pull;
  assertCompletePull(pull);
  let writtenFileCount = 0;
  for (const outdatedSeason of listOutdatedSeasons(state, scan.entries)) {
    if (!selectIsBuildAllowed(context.getState())) {
      context.dispatch(sendStatusChanged({ deferredShards: state.records }));
      break;
    }
    writtenFileCount += await updateSeason(context, pull, outdatedSeason);
  }
  return writtenFileCount;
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
