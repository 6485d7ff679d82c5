import type { AppThunk } from "../types";
import { pullChanges } from "./pull-changes";
import { pullWithSentRecords, pushSeasonFiles } from "./push-season-files";
import { recordRun } from "./record-run";
import { sendRecords } from "./send-records";
import { selectDeferredShards, sendStatusChanged } from "./send-status-slice";
import { createSyncContext } from "./sync-context";
import { getSyncErrorCode } from "./sync-run";
import { errorResolved, selectSyncLink } from "./sync-slice";

/** Sends, or only reads if automatic send is off. It does nothing while offline and never rejects. */
export function syncAutomatically(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { networkMonitor }) => {
    if (!networkMonitor.isOnline()) {
      return;
    }
    if (getState().settings.isAutoSendEnabled) {
      await dispatch(sendRecords({ isAutomatic: true }));
    } else {
      await dispatch(refreshOtherDevices());
    }
  };
}

/** Merges the other devices' files without writing to the exchange directory. It never rejects. */
export function refreshOtherDevices(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncMutex, logger, getCurrentTime }) =>
    syncMutex.runExclusive(async () => {
      const link = selectSyncLink(getState());
      if (link === undefined) {
        return;
      }
      const startTime = getCurrentTime();
      try {
        const context = await dispatch(createSyncContext(link));
        await pullChanges(context);
        await context.tryCommit((commit) => commit(errorResolved("unauthorized")));
      } catch (error) {
        logger.logError(`Refresh from ${link.directoryPath} failed`, error);
        const errorCode = getSyncErrorCode(error);
        // Only this failure needs the grower; the next refresh retries the others.
        if (errorCode === "unauthorized") {
          await dispatch(recordRun(startTime, { result: "error", sentCount: 0, errorCode }));
        }
      }
    });
}

/** Writes the season files that a send deferred. It never rejects. */
export function finishDeferredSend(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncMutex, logger, getCurrentTime }) =>
    syncMutex.runExclusive(async () => {
      const link = selectSyncLink(getState());
      const sentShards = selectDeferredShards(getState());
      if (link === undefined || sentShards === undefined) {
        return;
      }
      const startTime = getCurrentTime();
      dispatch(sendStatusChanged({ step: "building", deferredShards: undefined }));
      try {
        const context = await dispatch(createSyncContext(link));
        await pushSeasonFiles(context, await pullWithSentRecords(context, sentShards));
      } catch (error) {
        logger.logError(`Writing deferred season files to ${link.directoryPath} failed`, error);
        const errorCode = getSyncErrorCode(error);
        await dispatch(recordRun(startTime, { result: "partial", sentCount: 0, errorCode }));
      }
      dispatch(sendStatusChanged({ step: undefined }));
    });
}
