import { configureStore } from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";
import { persistReducer, persistStore, type PersistConfig } from "redux-persist";

import type { AppServices } from "@/services/app-services";

import { createDocumentStorage } from "./persistence/document-storage";
import { openStorageEngine } from "./persistence/storage-engine";
import {
  PERSISTED_SLICE_NAMES,
  reduceRootState,
  type PersistedState,
  type RootState,
} from "./root-reducer";
import { refreshToday } from "./session-slice";
import type { AppStore, ThunkContext } from "./types";

/** Loads the stored state. If the load fails, this rejects and no store exists that could write. */
export async function openAppStore(services: AppServices): Promise<AppStore> {
  const engine = await openStorageEngine(
    createDocumentStorage(services),
    createDefaultState(services),
  );

  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: "root",
    storage: engine,
    whitelist: PERSISTED_SLICE_NAMES,
    // The engine compares references, so it exchanges objects instead of JSON.
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  const context: ThunkContext = {
    ...services,
    persistence: { mutex: new Mutex(), flushWrites, getStoredState: engine.getStoredState },
    syncMutex: new Mutex(),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, reduceRootState),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);

  /** `persistor.flush()` resolves even if the write failed. */
  async function flushWrites(): Promise<void> {
    await persistor.flush();
    engine.throwWriteFailure();
  }

  await new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  await flushWrites();
  store.dispatch(refreshToday());
  return store;
}

function createDefaultState({ createUuid }: AppServices): PersistedState {
  const state = reduceRootState(undefined, { type: "defaultStateRequested" });
  const deviceLabel = `Phone-${createUuid().slice(-4).toUpperCase()}`;
  return { ...state, settings: { ...state.settings, deviceLabel } };
}
