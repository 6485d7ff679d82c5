import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";

import type { NetworkMonitor } from "@/services/app-services";

import { createNetworkMonitor } from "../network-monitor";
import { appStateMonitor } from "./app-state-monitor";

/** The subscriptions last for the lifetime of the process. */
export function startNetworkMonitor(): NetworkMonitor {
  const monitor = createNetworkMonitor();

  // `isInternetReachable` is ignored: a WebDAV server can be on a farm network without internet.
  // `isConnected` is ignored: Android reports false for every network of unknown type.
  function applyState(state: NetworkState): void {
    monitor.setIsOnline(state.type !== NetworkStateType.NONE);
  }

  function refreshState(): void {
    getNetworkStateAsync().then(applyState, () => monitor.setIsOnline(true));
  }

  refreshState();
  addNetworkStateListener(applyState);
  // A suspended app receives no network events.
  appStateMonitor.subscribe((state) => state === "foreground" && refreshState());
  return monitor;
}
