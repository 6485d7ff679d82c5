import { Platform } from "react-native";

import { MIME_TYPES } from "@/exchange/exchange-file";
import { useServices } from "@/services/services-context";

import { useShareFile, type FileShare } from "./use-share-file";

export function useLogExport(): FileShare {
  const { logger, appVersion } = useServices();
  return useShareFile(() => {
    const header = `Espalier ${appVersion} on ${Platform.OS} ${Platform.Version}`;
    return {
      fileName: "espalier-log.txt",
      mimeType: MIME_TYPES.text,
      bytes: new TextEncoder().encode(`${header}\n${logger.readLog()}`),
    };
  });
}
