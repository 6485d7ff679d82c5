import { useState, type ComponentProps, type ReactElement } from "react";

import { useStoreWrite } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import type { AppThunk } from "@/store/types";
import { ConfirmationSheet } from "@/ui/confirmation-sheet";
import { showToast } from "@/ui/toast";

type StoreWriteSheetProps = Pick<
  ComponentProps<typeof ConfirmationSheet>,
  "icon" | "tone" | "title" | "message" | "confirmLabel" | "children"
> & {
  readonly thunk: AppThunk<Promise<void>>;
  readonly successTitle: string;
  readonly onWritten?: () => void;
  /** Also called after a successful write. */
  readonly onClose: () => void;
};

/** Asks before it dispatches `thunk`, and stays open if the write fails. */
export function StoreWriteSheet({
  thunk,
  successTitle,
  onWritten,
  onClose,
  ...sheetProps
}: StoreWriteSheetProps): ReactElement {
  const { t } = useLocalization();
  const writeToStore = useStoreWrite();
  const [isWriting, setIsWriting] = useState(false);

  async function writeAndClose(): Promise<void> {
    setIsWriting(true);
    const isWritten = await writeToStore(thunk);
    setIsWriting(false);
    if (isWritten) {
      showToast({ kind: "success", title: successTitle });
      onClose();
      onWritten?.();
    }
  }

  return (
    <ConfirmationSheet
      cancelLabel={t("common.cancel")}
      isBusy={isWriting}
      onConfirm={() => void writeAndClose()}
      onCancel={onClose}
      {...sheetProps}
    />
  );
}
