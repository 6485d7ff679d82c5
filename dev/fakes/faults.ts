import { createNetworkMonitor } from "@/adapters/network-monitor";
import type { KeyValueStorage, NetworkMonitor } from "@/services/app-services";

export type FaultName =
  | "offline"
  | "timeout"
  | "expiredSignIn"
  | "missingMasterData"
  | "fullStorage"
  | "unreadableStorage";

/** The switches of the simulated failures. */
export type Faults = {
  readonly isActive: (name: FaultName) => boolean;
  readonly setActive: (name: FaultName, isActive: boolean) => void;
  readonly subscribe: (listener: () => void) => () => void;
};

export function createFaults(): Faults {
  const activeNames = new Set<FaultName>();
  const listeners = new Set<() => void>();
  return {
    isActive: (name) => activeNames.has(name),
    setActive: (name, isActive) => {
      if (isActive) {
        activeNames.add(name);
      } else {
        activeNames.delete(name);
      }
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function applyStorageFaults<Storage extends KeyValueStorage>(
  storage: Storage,
  faults: Faults,
): Storage {
  return {
    ...storage,
    getItem: async (key) => {
      if (faults.isActive("unreadableStorage")) {
        throw new Error("disk I/O error (code 10 SQLITE_IOERR)");
      }
      return storage.getItem(key);
    },
    setItem: async (key, value) => {
      if (faults.isActive("fullStorage")) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      return storage.setItem(key, value);
    },
  };
}

/** The result is offline while the "offline" fault is active or `deviceMonitor` is offline. */
export function applyNetworkFaults(deviceMonitor: NetworkMonitor, faults: Faults): NetworkMonitor {
  const monitor = createNetworkMonitor();
  function updateState(): void {
    monitor.setIsOnline(deviceMonitor.isOnline() && !faults.isActive("offline"));
  }
  updateState();
  deviceMonitor.subscribe(updateState);
  faults.subscribe(updateState);
  return monitor;
}
