import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { sumBy } from "@/domain/collections";
import { hashText } from "@/domain/text-hash";
import type { AppServices, AppStateMonitor } from "@/services/app-services";

import { selectMasterData } from "../master-data/master-data-slice";
import { selectUnsentCount } from "../records/queue-selectors";
import type { RecordShard } from "../records/record-shards";
import { selectShards } from "../records/records-slice";
import type { RootState } from "../root-reducer";
import { selectIsFormOpen } from "../session-slice";
import { selectProfile } from "../settings/profile-slice";
import { selectSettings } from "../settings/settings-slice";
import type { AppStore } from "../types";
import { finishDeferredSend, syncAutomatically } from "./background-thunks";
import { hashSharedData, hashVersion } from "./content-hash";
import { buildPaused, buildResumed, selectDeferredShards } from "./send-status-slice";
import { selectFailedRun, selectIsBuildAllowed } from "./sync-selectors";
import { selectSyncLink } from "./sync-slice";

export const AUTO_SEND_DELAY_MS = 60_000;
export const BUILD_PAUSE_MS = 15_000;
const MAX_ACTIVE_SYNC_COUNT = 2;

const hashShard = weakMapMemoize((shard: RecordShard): number =>
  sumBy(Object.values(shard), (entry) => hashVersion(entry.version)),
);

const selectSharedDataHash = createSelector([selectProfile, selectMasterData], hashSharedData);

/** Changes with everything that calls for a send, but not with the sync states that a send sets. */
const selectSendInputHash = createSelector(
  [selectShards, selectSharedDataHash, selectSettings, selectSyncLink],
  (shards, sharedDataHash, { deviceLabel, format, isAutoSendEnabled }, link) =>
    sumBy(shards, hashShard) +
    sharedDataHash +
    hashText(JSON.stringify([deviceLabel, format, isAutoSendEnabled, link])),
);

/**
 * Syncs now, when the connection returns, when the app enters the foreground or the background,
 * and `AUTO_SEND_DELAY_MS` after the last change. Returns the function that stops it.
 */
export function startAutoSend(
  store: AppStore,
  { networkMonitor, appStateMonitor }: Pick<AppServices, "networkMonitor" | "appStateMonitor">,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let activeSyncCount = 0;

  /** One sync can wait behind the running one, and it covers every later trigger. */
  async function enqueueSync(): Promise<void> {
    if (activeSyncCount < MAX_ACTIVE_SYNC_COUNT) {
      activeSyncCount += 1;
      await store.dispatch(syncAutomatically());
      activeSyncCount -= 1;
    }
  }

  function syncNow(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    // Servers throttle an account after repeated requests with rejected credentials.
    if (selectFailedRun(store.getState())?.errorCode !== "unauthorized") {
      void enqueueSync();
    }
  }

  function scheduleSend(): void {
    clearTimeout(timeoutId);
    const { isAutoSendEnabled } = selectSettings(store.getState());
    timeoutId = isAutoSendEnabled ? setTimeout(syncNow, AUTO_SEND_DELAY_MS) : undefined;
  }

  function hasChangesToSend(): boolean {
    const state = store.getState();
    return (
      state.settings.isAutoSendEnabled && (timeoutId !== undefined || selectUnsentCount(state) > 0)
    );
  }

  const subscriptions = [
    networkMonitor.subscribe(syncNow),
    appStateMonitor.subscribe((appState) => {
      if (appState === "foreground" || hasChangesToSend()) {
        syncNow();
      }
    }),
    subscribeToValue(store, selectSendInputHash, scheduleSend),
    // The order matters: in the background, new records are sent before a deferred build resumes,
    // and a closed form starts its pause before the next listener could finish that build.
    startBuildPauses(store, appStateMonitor),
    subscribeToValue(store, selectCanFinishSend, (canFinishSend) => {
      if (canFinishSend) {
        void store.dispatch(finishDeferredSend());
      }
    }),
  ];
  void enqueueSync();

  return () => {
    clearTimeout(timeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/**
 * Keeps season files from being built for `BUILD_PAUSE_MS` from now, after the app enters the
 * foreground, and after a form closes. Returns the function that stops it.
 */
function startBuildPauses(store: AppStore, appStateMonitor: AppStateMonitor): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function resumeBuild(): void {
    store.dispatch(buildResumed());
  }

  function pauseBuild(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(resumeBuild, BUILD_PAUSE_MS);
    store.dispatch(buildPaused());
  }

  const subscriptions = [
    appStateMonitor.subscribe((appState) =>
      appState === "foreground" ? pauseBuild() : resumeBuild(),
    ),
    subscribeToValue(store, selectIsFormOpen, pauseBuild),
  ];
  pauseBuild();

  return () => {
    clearTimeout(timeoutId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

function selectCanFinishSend(state: RootState): boolean {
  return selectDeferredShards(state) !== undefined && selectIsBuildAllowed(state);
}

function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
