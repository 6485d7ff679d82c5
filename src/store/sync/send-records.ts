import { applySendSuccess } from "@/domain/sync-state";

import { selectUnsentEntries } from "../records/queue-selectors";
import { entriesStored } from "../records/records-slice";
import type { RootState } from "../root-reducer";
import type { AppThunk } from "../types";
import { listUnchangedEntries } from "./local-entries";
import { pullChanges } from "./pull-changes";
import { markRenamedFiles, pushDeviceFile } from "./push-device-file";
import { pushSeasonFiles } from "./push-season-files";
import { recordRun, type RunOutcome } from "./record-run";
import { buildResumed, sendStatusChanged } from "./send-status-slice";
import { createSyncContext, type SyncContext } from "./sync-context";
import { getSyncErrorCode, type SyncRun } from "./sync-run";
import { deviceFileSent, selectSyncLink, type SyncLink } from "./sync-slice";

/** Never rejects: the run describes a failure. Resolves to undefined if the device is not linked. */
export function sendRecords({ isAutomatic = false } = {}): AppThunk<Promise<SyncRun | undefined>> {
  return (dispatch, getState, { syncMutex, networkMonitor, getCurrentTime }) =>
    syncMutex.runExclusive(async () => {
      const link = selectSyncLink(getState());
      if (link === undefined) {
        return undefined;
      }
      const startTime = getCurrentTime();
      dispatch(sendStatusChanged({ step: "reading", deferredShards: undefined }));
      if (!isAutomatic) {
        dispatch(buildResumed());
      }
      const outcome = await dispatch(runSendSteps(link));
      // Losing the connection is normal in the field, and its return starts the next send.
      const isInterrupted = isAutomatic && outcome.result === "error" && !networkMonitor.isOnline();
      const run = isInterrupted ? undefined : await dispatch(recordRun(startTime, outcome));
      dispatch(sendStatusChanged({ step: undefined }));
      return run;
    });
}

function runSendSteps(link: SyncLink): AppThunk<Promise<RunOutcome>> {
  return async (dispatch, getState, { logger }) => {
    let batch = selectUnsentEntries(getState());
    let isBatchSent = false;
    try {
      const context = await dispatch(createSyncContext(link));
      const { scan, state } = await pullChanges(context);

      dispatch(sendStatusChanged({ step: "writing" }));
      batch = selectUnsentEntries(state);
      const contentHash = await pushDeviceFile(context, state);
      isBatchSent = true;
      const sentState = await markAsSent(context, state, contentHash);
      await markRenamedFiles(context, state);

      dispatch(sendStatusChanged({ step: "building" }));
      await pushSeasonFiles(context, { scan, state: sentState });
      return context.hasStorageFailed()
        ? { result: "partial", sentCount: batch.length, errorCode: "storageFull" }
        : { result: "ok", sentCount: batch.length };
    } catch (error) {
      logger.logError(`Send to ${link.directoryPath} failed`, error);
      const errorCode = getSyncErrorCode(error);
      return isBatchSent
        ? { result: "partial", sentCount: batch.length, errorCode }
        : { result: "error", sentCount: 0, errorCode, failedEntries: batch };
    }
  };
}

/** Marks the revisions in `state` as sent. Returns `state` with the time of this send. */
async function markAsSent(
  { services, tryCommit }: SyncContext,
  state: RootState,
  contentHash: number,
): Promise<RootState> {
  const sentAt = services.getCurrentTime().toISOString();
  await tryCommit((dispatch, getState) => {
    const entries = listUnchangedEntries(getState(), selectUnsentEntries(state));
    dispatch(entriesStored(entries.map((entry) => applySendSuccess(entry, sentAt))));
    dispatch(deviceFileSent({ sentAt, contentHash }));
  });
  return { ...state, sync: { ...state.sync, lastSendAt: sentAt } };
}
