import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Mutex } from "async-mutex";

import type { AppServices } from "@/services/app-services";

import type { PersistedState, RootState } from "./root-reducer";

/** The extra argument of every thunk. */
export type ThunkContext = AppServices & {
  /** For `runTransaction` only. */
  readonly persistence: {
    readonly mutex: Mutex;
    readonly flushWrites: () => Promise<void>;
    readonly getStoredState: () => PersistedState;
  };
  /** Serializes operations on the exchange directory. It is never acquired inside a transaction. */
  readonly syncMutex: Mutex;
};

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, "dispatch"> & { readonly dispatch: AppDispatch };
