import { useState } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppStore } from "@/store/hooks";
import { selectUnsentCount } from "@/store/records/queue-selectors";
import { sendRecords } from "@/store/sync/send-records";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { showToast } from "@/ui/toast";

import { formatOfflineTitle, formatRunTitle } from "./sync-texts";

type SendNow = {
  /** True during a send that `sendNow` started. An automatic send does not set it. */
  readonly isSending: boolean;
  readonly sendNow: () => void;
};

/** Sends at the grower's request and shows the result, or why nothing was sent, as a toast. */
export function useSendNow(): SendNow {
  const { t } = useLocalization();
  const { networkMonitor } = useServices();
  const store = useAppStore();
  const [isSending, setIsSending] = useState(false);

  async function sendAndShowResult(): Promise<void> {
    setIsSending(true);
    const run = await store.dispatch(sendRecords());
    setIsSending(false);
    if (run !== undefined) {
      showToast({
        kind: run.result === "ok" ? "success" : "error",
        title: formatRunTitle(run, t),
        message:
          run.errorCode &&
          `${t(`sync.errors.${run.errorCode}.title`)}. ${t("sync.entriesAreSafe")}`,
      });
    }
  }

  function sendNow(): void {
    const state = store.getState();
    if (selectSyncLink(state) === undefined) {
      showToast({
        kind: "info",
        title: t("sync.status.notLinked"),
        message: t("sync.connectOnSyncTab"),
      });
    } else if (!networkMonitor.isOnline()) {
      showToast({ kind: "info", title: formatOfflineTitle(selectUnsentCount(state), t) });
    } else {
      void sendAndShowResult();
    }
  }

  return { isSending, sendNow };
}
