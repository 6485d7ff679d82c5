import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import Edit02Icon from "@hugeicons/core-free-icons/Edit02Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { clsx } from "clsx";
import type { ReactElement } from "react";

import type { SyncState } from "@/domain/sync-state";
import { useLocalization } from "@/i18n/use-localization";
import { Badge } from "@/ui/badge";

const ICON_BY_TONE = {
  neutral: CloudUploadIcon,
  success: Tick02Icon,
  info: Edit02Icon,
  error: AlertCircleIcon,
};

export function SyncBadge({ syncState }: { readonly syncState: SyncState }): ReactElement {
  const { t } = useLocalization();
  const tone = clsx({
    neutral: syncState === "pending" || syncState === "deletedPending",
    success: syncState === "sent",
    info: syncState === "changed",
    error: syncState === "failed",
  }) as keyof typeof ICON_BY_TONE;
  return <Badge tone={tone} icon={ICON_BY_TONE[tone]} label={t(`terms.syncState.${syncState}`)} />;
}
