import { useState, type ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectToday } from "@/store/session-slice";
import type { OtherDevice } from "@/store/sync/other-devices-slice";
import { SelectionRow } from "@/ui/selection-row";

import { formatDeviceSummary } from "../sync-texts";
import { ChoiceStep } from "./choice-step";
import type { LinkTask } from "./use-link-task";

type DeviceStepProps = {
  readonly devices: readonly OtherDevice[];
  readonly task: LinkTask;
  readonly onSubmit: (restoredDevice: OtherDevice | undefined) => void;
};

export function DeviceStep({ devices, task, onSubmit }: DeviceStepProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useAppSelector(selectToday);
  const [restoredDevice, setRestoredDevice] = useState<OtherDevice>();
  return (
    <ChoiceStep
      title={t("onboarding.device.title")}
      message={t("onboarding.device.message")}
      submitLabel={t(restoredDevice ? "sync.restore.confirm" : "onboarding.device.submitNew")}
      task={task}
      onSubmit={() => onSubmit(restoredDevice)}
    >
      <SelectionRow
        role="radio"
        title={t("onboarding.device.new")}
        subtitle={t("onboarding.device.newDescription")}
        isSelected={restoredDevice === undefined}
        onPress={() => setRestoredDevice(undefined)}
      />
      {devices.map((device) => (
        <SelectionRow
          key={device.fileName}
          role="radio"
          title={t("sync.restore.action", { deviceLabel: device.deviceLabel })}
          subtitle={formatDeviceSummary(device, localization, today)}
          isSelected={device === restoredDevice}
          onPress={() => setRestoredDevice(device)}
        />
      ))}
    </ChoiceStep>
  );
}
