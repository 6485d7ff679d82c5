import Unlink04Icon from "@hugeicons/core-free-icons/Unlink04Icon";
import { useState, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectUnsentCount } from "@/store/records/queue-selectors";
import { unlinkDirectory } from "@/store/sync/link-thunks";
import { selectSyncLink } from "@/store/sync/sync-slice";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";

import { StoreWriteSheet } from "../store-write-sheet";

export function UnlinkRow(): ReactElement | null {
  const { t } = useLocalization();
  const link = useAppSelector(selectSyncLink);
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);
  if (link === undefined) {
    return null;
  }
  return (
    <>
      <ListRow
        title={t("sync.unlink.action")}
        subtitle={t("sync.unlink.description")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <StoreWriteSheet
          icon={Unlink04Icon}
          tone="error"
          title={t("sync.unlink.title")}
          message={t("sync.unlink.message")}
          confirmLabel={t("sync.unlink.confirm")}
          successTitle={t("sync.unlink.done")}
          thunk={unlinkDirectory()}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && <Notice title={t("sync.status.waiting", { count: unsentCount })} />}
        </StoreWriteSheet>
      )}
    </>
  );
}
