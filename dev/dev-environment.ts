import { Platform } from "react-native";

import { createNativeServices } from "@/adapters/native/native-services";
import { createSyncProviders } from "@/adapters/sync-providers";
import type { AppServices } from "@/services/app-services";
import { SYNC_TIMEOUT_MS } from "@/services/sync-folder";

import { createBrowserServices } from "./browser/browser-services";
import { openDemoFileSystem, writeDemoFiles } from "./demo-account";
import { applyNetworkFaults, applyStorageFaults, createFaults, type Faults } from "./fakes/faults";
import type { MemoryFileSystem } from "./fakes/memory-file-system";
import { createMemoryProvider } from "./fakes/memory-provider";
import { LINDEN_MASTER_DATA } from "./sample-farm/linden-master-data";

export type DevEnvironment = {
  readonly services: AppServices;
  readonly faults: Faults;
  readonly fileSystem: MemoryFileSystem;
  readonly freezeClock: (time: Date) => void;
};

/** The platform's services, with fault injection and the in-memory provider added. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const platformServices = Platform.OS === "web" ? createBrowserServices() : createNativeServices();
  const { storage, credentialStorage, networkMonitor } = platformServices;
  const faults = createFaults();
  const fileSystem = await openDemoFileSystem(storage);
  if (fileSystem.files.size === 0) {
    await writeDemoFiles(fileSystem, LINDEN_MASTER_DATA);
  }
  let frozenTime: Date | undefined;
  const services: AppServices = {
    ...platformServices,
    getCurrentTime: () => frozenTime ?? new Date(),
    storage: applyStorageFaults(storage, faults),
    networkMonitor: applyNetworkFaults(networkMonitor, faults),
    syncProviders: [
      createMemoryProvider({ fileSystem, credentialStorage, faults, timeoutMs: SYNC_TIMEOUT_MS }),
      ...createSyncProviders({ credentialStorage, allowsHttp: true }),
    ],
  };
  return {
    services,
    faults,
    fileSystem,
    freezeClock: (time) => {
      frozenTime = time;
    },
  };
}
