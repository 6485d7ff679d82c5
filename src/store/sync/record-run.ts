import { applySendFailure, type LocalEntry } from "@/domain/sync-state";

import { runTransaction } from "../persistence/transaction";
import { entriesStored } from "../records/records-slice";
import type { AppThunk } from "../types";
import { listUnchangedEntries } from "./local-entries";
import { sendStatusChanged } from "./send-status-slice";
import type { SyncRun } from "./sync-run";
import { runFinished } from "./sync-slice";

export type RunOutcome = Pick<SyncRun, "result" | "sentCount" | "errorCode"> & {
  readonly failedEntries?: readonly LocalEntry[];
};

/** Adds the run to the history and marks `failedEntries` as failed. It never rejects. */
export function recordRun(
  startTime: Date,
  { failedEntries = [], ...outcome }: RunOutcome,
): AppThunk<Promise<SyncRun>> {
  return async (dispatch, _getState, { createUuid, getCurrentTime, logger }) => {
    const run: SyncRun = {
      id: createUuid(),
      startedAt: startTime.toISOString(),
      finishedAt: getCurrentTime().toISOString(),
      ...outcome,
    };
    logger.logInfo(`Sync run finished with result "${run.result}" and sentCount ${run.sentCount}`);
    try {
      await dispatch(storeRun(run, failedEntries));
      dispatch(sendStatusChanged({ unstoredRun: undefined }));
    } catch {
      dispatch(sendStatusChanged({ unstoredRun: run.result === "ok" ? undefined : run }));
    }
    return run;
  };
}

function storeRun(run: SyncRun, failedEntries: readonly LocalEntry[]): AppThunk<Promise<void>> {
  const { errorCode } = run;
  return runTransaction((dispatch, getState) => {
    if (errorCode !== undefined) {
      const entries = listUnchangedEntries(getState(), failedEntries);
      dispatch(entriesStored(entries.map((entry) => applySendFailure(entry, errorCode))));
    }
    dispatch(runFinished(run));
  });
}
