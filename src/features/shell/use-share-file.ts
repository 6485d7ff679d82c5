import { useState } from "react";

import { useLocalization } from "@/i18n/use-localization";
import type { SharedFile } from "@/services/app-services";
import { useServices } from "@/services/services-context";
import { showToast } from "@/ui/toast";

export type FileShare = { readonly isSharing: boolean; readonly startSharing: () => void };

/** Creates a file and opens the share sheet. A failure is logged and shown as a toast. */
export function useShareFile(createFile: () => SharedFile | Promise<SharedFile>): FileShare {
  const { shareFile, logger } = useServices();
  const { t } = useLocalization();
  const [isSharing, setIsSharing] = useState(false);

  async function createAndShareFile(): Promise<void> {
    try {
      await shareFile(await createFile());
    } catch (error) {
      logger.logError("Sharing a file failed", error);
      showToast({
        kind: "error",
        title: t("common.shareFailed.title"),
        message: t("common.shareFailed.message"),
      });
    }
    setIsSharing(false);
  }

  function startSharing(): void {
    setIsSharing(true);
    // `createFile` can block the thread, so the busy state is rendered first.
    setTimeout(() => void createAndShareFile());
  }

  return { isSharing, startSharing };
}
