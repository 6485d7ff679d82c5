import { randomUUID } from "expo-crypto";

import { createBoundedLogger } from "@/adapters/bounded-logger";
import { appStateMonitor } from "@/adapters/native/app-state-monitor";
import { startNetworkMonitor } from "@/adapters/native/native-network-monitor";
import type { AppServices } from "@/services/app-services";

import { version } from "../../package.json";
import { TextDateTimePicker } from "../fakes/text-date-time-picker";
import { downloadFile, pickBrowserFile } from "./browser-files";
import { createIndexedDbStorage } from "./indexed-db-storage";

/** Stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Omit<AppServices, "syncProviders"> {
  return {
    appVersion: version,
    storage: createIndexedDbStorage("espalier-storage"),
    credentialStorage: createIndexedDbStorage("espalier-credentials"),
    networkMonitor: startNetworkMonitor(),
    appStateMonitor,
    logger: createBoundedLogger({ getCurrentTime: () => new Date() }),
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    getLanguageTags: () => navigator.languages,
    pickFile: pickBrowserFile,
    shareFile: downloadFile,
    triggerHaptic: () => undefined,
    DateTimePicker: TextDateTimePicker,
  };
}
