import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement } from "react";

import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import type { ImportSummary } from "@/domain/master-data-import";
import { useLocalization } from "@/i18n/use-localization";
import { Card } from "@/ui/card";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { Text } from "@/ui/text";

import { formatShortList } from "./import-report-view";

type DeactivationSheetProps = {
  readonly summary: ImportSummary;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
};

export function DeactivationSheet({
  summary,
  onConfirm,
  onCancel,
}: DeactivationSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <ConfirmationSheet
      icon={Alert02Icon}
      tone="warning"
      title={t("masterDataImport.confirmation.title")}
      message={t("masterDataImport.confirmation.message")}
      confirmLabel={t("masterDataImport.confirmation.confirm")}
      cancelLabel={t("masterDataImport.confirmation.cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {MASTER_DATA_COLLECTIONS.map((collection) => {
        const names = summary[collection].deactivatedNames;
        return (
          names.length > 0 && (
            <Card key={collection} variant="filled">
              <Text variant="bodyLarge" weight="medium">
                {t(`terms.count.${collection}`, { count: names.length })}
              </Text>
              <Text color="textSecondary">{formatShortList(names, localization)}</Text>
            </Card>
          )
        );
      })}
    </ConfirmationSheet>
  );
}
