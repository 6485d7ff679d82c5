import type { Action } from "@reduxjs/toolkit";

import { storedStateRestored, type RootState } from "../root-reducer";
import type { AppThunk } from "../types";

/** Dispatches actions and reads the state. It must be synchronous, so it cannot hold the queue. */
export type TransactionBody<Result> = (
  dispatch: (action: Action) => void,
  getState: () => RootState,
  now: Date,
) => Result;

/**
 * Every change to persisted state goes through this thunk. Transactions run one at a time, so
 * `body` never sees a change that is later rolled back. The promise resolves after the write. If
 * the write fails, the state returns to what storage holds and the promise rejects with a
 * `StorageWriteError`.
 */
export function runTransaction<Result>(body: TransactionBody<Result>): AppThunk<Promise<Result>> {
  return (dispatch, getState, { persistence, logger, getCurrentTime }) =>
    persistence.mutex.runExclusive(async () => {
      try {
        const result = body(dispatch, getState, getCurrentTime());
        await persistence.flushWrites();
        return result;
      } catch (error) {
        logger.logError("Transaction rolled back", error);
        dispatch(storedStateRestored(persistence.getStoredState()));
        await persistence.flushWrites();
        throw error;
      }
    });
}

/** Runs a transaction that consists of `action`. */
export function commitAction(action: Action): AppThunk<Promise<void>> {
  return runTransaction((dispatch) => {
    dispatch(action);
  });
}
