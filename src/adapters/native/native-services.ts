import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { AppServices } from "@/services/app-services";

import { createSyncProviders } from "../sync-providers";
import { appStateMonitor } from "./app-state-monitor";
import { NativeDateTimePicker } from "./date-time-picker";
import { createFileLogger } from "./file-logger";
import { pickFile, shareFile } from "./file-transfer";
import { triggerHaptic } from "./haptics";
import { startNetworkMonitor } from "./native-network-monitor";
import { secureCredentialStorage } from "./secure-credential-storage";

export function createNativeServices(): AppServices {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    storage: AsyncStorage,
    credentialStorage: secureCredentialStorage,
    syncProviders: createSyncProviders({
      credentialStorage: secureCredentialStorage,
      allowsHttp: false,
    }),
    networkMonitor: startNetworkMonitor(),
    appStateMonitor,
    logger: createFileLogger(),
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    pickFile,
    shareFile,
    triggerHaptic,
    DateTimePicker: NativeDateTimePicker,
  };
}
