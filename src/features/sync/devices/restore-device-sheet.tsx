import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppDispatch } from "@/store/hooks";
import { syncAutomatically } from "@/store/sync/background-thunks";
import { restoreDevice } from "@/store/sync/device-thunks";
import type { OtherDevice } from "@/store/sync/other-devices-slice";

import { StoreWriteSheet } from "../store-write-sheet";

type RestoreDeviceSheetProps = {
  readonly device: OtherDevice;
  readonly onRestored?: () => void;
  readonly onClose: () => void;
};

export function RestoreDeviceSheet({
  device,
  onRestored,
  onClose,
}: RestoreDeviceSheetProps): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { deviceLabel } = device;
  return (
    <StoreWriteSheet
      icon={SmartPhone01Icon}
      tone="warning"
      title={t("sync.restore.title", { deviceLabel })}
      message={t("sync.restore.message")}
      confirmLabel={t("sync.restore.confirm")}
      successTitle={t("sync.restore.done", { deviceLabel })}
      thunk={restoreDevice(device)}
      onWritten={() => {
        void dispatch(syncAutomatically());
        onRestored?.();
      }}
      onClose={onClose}
    />
  );
}
