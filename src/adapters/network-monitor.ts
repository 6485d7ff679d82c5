import type { NetworkMonitor } from "@/services/app-services";

export type WritableNetworkMonitor = NetworkMonitor & {
  readonly setIsOnline: (isOnline: boolean) => void;
};

/** Starts online, so an unknown network state never blocks a send. */
export function createNetworkMonitor(): WritableNetworkMonitor {
  const listeners = new Set<() => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline: (isOnline) => {
      if (isOnline !== isCurrentlyOnline) {
        isCurrentlyOnline = isOnline;
        listeners.forEach((listener) => listener());
      }
    },
  };
}
