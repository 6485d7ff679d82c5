import { createBoundedLogger } from "@/adapters/bounded-logger";
import { createNetworkMonitor } from "@/adapters/network-monitor";
import type { AppServices, AppStateMonitor, SharedFile } from "@/services/app-services";
import type { SyncFolder } from "@/services/sync-folder";

import { applyNetworkFaults, applyStorageFaults, createFaults, type Faults } from "./faults";
import { createMemoryFileSystem, type MemoryFileSystem } from "./memory-file-system";
import { createMemoryProvider } from "./memory-provider";
import { createMemoryStorage, type MemoryStorage } from "./memory-storage";

type AppStateListener = Parameters<AppStateMonitor["subscribe"]>[0];

/** One simulated device for tests and benchmarks, with the handles that control and inspect it. */
export type FakeServices = AppServices & {
  readonly storage: MemoryStorage;
  readonly credentialStorage: MemoryStorage;
  readonly faults: Faults;
  readonly fileSystem: MemoryFileSystem;
  /** The `SyncFolder` of the in-memory provider. */
  readonly syncFolder: SyncFolder;
  readonly sharedFiles: SharedFile[];
  /** `pickFile` consumes these in order, and reports a cancellation when none is left. */
  readonly filesToPick: Pick<SharedFile, "fileName" | "bytes">[];
  readonly setCurrentTime: (time: Date) => void;
  readonly emitAppState: AppStateListener;
};

type FakeServicesOptions = {
  /** The clock stands still. The default is 10 August 2026, 06:42 local time. */
  readonly currentTime?: Date;
  readonly fileSystem?: MemoryFileSystem;
  readonly languageTags?: readonly string[];
};

let uuidCount = 0;

export function createFakeServices({
  currentTime = new Date("2026-08-10T06:42:00"),
  fileSystem = createMemoryFileSystem(),
  languageTags = ["en-GB"],
}: FakeServicesOptions = {}): FakeServices {
  const clock = { currentTime };
  const faults = createFaults();
  const credentialStorage = createMemoryStorage();
  const provider = createMemoryProvider({ fileSystem, credentialStorage, faults });
  const appStateListeners = new Set<AppStateListener>();
  const sharedFiles: SharedFile[] = [];
  const filesToPick: FakeServices["filesToPick"] = [];

  return {
    appVersion: "1.0.0",
    storage: applyStorageFaults(createMemoryStorage(), faults),
    credentialStorage,
    syncProviders: [provider],
    networkMonitor: applyNetworkFaults(createNetworkMonitor(), faults),
    appStateMonitor: {
      subscribe: (listener) => {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
    },
    logger: createBoundedLogger({ getCurrentTime: () => clock.currentTime }),
    getCurrentTime: () => clock.currentTime,
    createUuid: createSequentialUuid,
    getLanguageTags: () => languageTags,
    pickFile: async () => {
      const file = filesToPick.shift();
      return (
        file && {
          fileName: file.fileName,
          byteCount: file.bytes.length,
          readBytes: async () => file.bytes,
        }
      );
    },
    shareFile: async (file) => void sharedFiles.push(file),
    triggerHaptic: () => undefined,
    DateTimePicker: () => null,
    faults,
    fileSystem,
    syncFolder: provider.syncFolder,
    sharedFiles,
    filesToPick,
    setCurrentTime: (time) => {
      clock.currentTime = time;
    },
    emitAppState: (state) => appStateListeners.forEach((listener) => listener(state)),
  };
}

/** Unique across all simulated devices of this process. */
function createSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${uuidCount.toString(16).padStart(12, "0")}`;
}
