import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { Card } from "@/ui/card";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { Text } from "@/ui/text";

import type { SaveWarning } from "./record-form-definition";

const MAX_VISIBLE_CAUSE_COUNT = 3;

type SaveWarningSheetProps = {
  readonly warning: SaveWarning;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
};

export function SaveWarningSheet({
  warning,
  onConfirm,
  onCancel,
}: SaveWarningSheetProps): ReactElement {
  const { t } = useLocalization();
  const hiddenCount = warning.causes.length - MAX_VISIBLE_CAUSE_COUNT;
  return (
    <ConfirmationSheet
      icon={HourglassIcon}
      tone="warning"
      title={warning.title}
      message={warning.message}
      confirmLabel={t("recordForm.saveAnyway")}
      cancelLabel={t("recordForm.goBack")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {warning.causes.slice(0, MAX_VISIBLE_CAUSE_COUNT).map((cause) => (
        <Card key={cause.id} variant="filled" accessible>
          <Text variant="bodyLarge" weight="medium">
            {cause.title}
          </Text>
          <Text color="textSecondary">{cause.subtitle}</Text>
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Text color="textSecondary">{t("recordForm.moreCauses", { count: hiddenCount })}</Text>
      )}
    </ConfirmationSheet>
  );
}
