import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import CloudOffIcon from "@hugeicons/core-free-icons/CloudOffIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import { SEND_STEPS } from "@/store/sync/send-status-slice";
import type { Tone } from "@/theme/tokens";
import type { IconSource } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { ProgressBar } from "@/ui/progress-bar";

import { listStatusNotices, type StatusNotice, type SyncStatus } from "./sync-status-view";

const NOTICE_STYLES: Record<StatusNotice["kind"], { icon: IconSource; tone: Tone }> = {
  notLinked: { icon: CloudOffIcon, tone: "neutral" },
  sending: { icon: CloudUploadIcon, tone: "neutral" },
  offline: { icon: WifiDisconnected01Icon, tone: "neutral" },
  waiting: { icon: CloudUploadIcon, tone: "neutral" },
  sent: { icon: CheckmarkCircle02Icon, tone: "success" },
  warning: { icon: Alert02Icon, tone: "warning" },
  error: { icon: AlertCircleIcon, tone: "error" },
};

export function StatusNotices({ status }: { readonly status: SyncStatus }): ReactElement[] {
  const localization = useLocalization();
  const today = useAppSelector(selectToday);
  return listStatusNotices(status, localization, today).map(({ kind, title, message }) => (
    <Notice key={title} title={title} message={message} {...NOTICE_STYLES[kind]}>
      {kind === "sending" && status.sendStep !== undefined && (
        <ProgressBar
          fraction={(SEND_STEPS.indexOf(status.sendStep) + 1) / (SEND_STEPS.length + 1)}
          accessibilityLabel={message}
        />
      )}
    </Notice>
  ));
}
