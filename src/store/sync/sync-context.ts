import type { AppServices } from "@/services/app-services";

import { StorageWriteError } from "../persistence/storage-engine";
import { runTransaction, type TransactionBody } from "../persistence/transaction";
import type { RootState } from "../root-reducer";
import type { AppDispatch, AppThunk } from "../types";
import { getDeviceId } from "./device-id";
import { resolveLink, type LinkedDirectory } from "./linked-directory";
import type { SyncLink } from "./sync-slice";

/** What the steps of one operation on the exchange directory share. */
export type SyncContext = LinkedDirectory & {
  readonly services: AppServices;
  readonly dispatch: AppDispatch;
  readonly getState: () => RootState;
  readonly deviceId: string;
  /** The label at the start. A rename during the operation takes effect with the next one. */
  readonly deviceLabel: string;
  /**
   * Runs a transaction and returns the state that `body` produced, even if it could not be stored:
   * a phone with full storage must still be able to send its records.
   */
  readonly tryCommit: (body: TransactionBody<void>) => Promise<RootState>;
  readonly hasStorageFailed: () => boolean;
};

export function createSyncContext(link: SyncLink): AppThunk<Promise<SyncContext>> {
  return async (dispatch, getState, services) => {
    let hasStorageFailed = false;

    async function tryCommit(body: TransactionBody<void>): Promise<RootState> {
      let producedState = getState();
      try {
        await dispatch(
          runTransaction((...parameters) => {
            body(...parameters);
            producedState = getState();
          }),
        );
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        hasStorageFailed = true;
      }
      return producedState;
    }

    return {
      ...resolveLink(link, services),
      services,
      dispatch,
      getState,
      deviceId: await getDeviceId(services),
      // Read in a transaction, so that it is not a label whose write is about to fail.
      deviceLabel: await dispatch(runTransaction(() => getState().settings.deviceLabel)),
      tryCommit,
      hasStorageFailed: () => hasStorageFailed,
    };
  };
}
