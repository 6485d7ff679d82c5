import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";

import { useStoreWrite } from "@/features/forms";
import { joinDetails } from "@/i18n/localization";
import { useServices } from "@/services/services-context";
import { useAppSelector } from "@/store/hooks";
import { selectRecord } from "@/store/records/record-selectors";
import { deleteRecord } from "@/store/records/record-thunks";
import { Card } from "@/ui/card";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { Text } from "@/ui/text";
import { showToast } from "@/ui/toast";

import { getPresenter } from "./record-presenters";
import { usePresentationContext } from "./use-presentation-context";

type DeleteRecordSheetProps = {
  readonly recordId: string;
  readonly onDeleted?: () => void;
  readonly onClose: () => void;
};

export function DeleteRecordSheet({
  recordId,
  onDeleted,
  onClose,
}: DeleteRecordSheetProps): ReactElement | null {
  const context = usePresentationContext();
  const { t, formatShortDate } = context.localization;
  const { triggerHaptic } = useServices();
  const writeToStore = useStoreWrite();
  const record = useAppSelector((state) => selectRecord(state, recordId));
  if (record === undefined) {
    return null;
  }
  const summary = getPresenter(record.type).formatSummary(record, context);

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await writeToStore(deleteRecord(recordId))) {
      triggerHaptic("warning");
      showToast({ kind: "success", title: t("recordList.deleted") });
      onDeleted?.();
    }
  }

  return (
    <ConfirmationSheet
      icon={Delete02Icon}
      tone="error"
      title={t("recordList.deletion.title")}
      message={t("recordList.deletion.message")}
      confirmLabel={t(`recordList.deletion.confirm.${record.type}`)}
      cancelLabel={t("recordList.deletion.cancel")}
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    >
      <Card variant="filled" accessible>
        <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
          {summary.title}
        </Text>
        <Text color="textSecondary" numberOfLines={3}>
          {joinDetails(formatShortDate(record.date, context.today), summary.subtitle)}
        </Text>
      </Card>
    </ConfirmationSheet>
  );
}
