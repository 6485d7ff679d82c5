import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { MasterDataIndex } from "@/domain/master-data";
import { listChangedItemNames, refreshSnapshot } from "@/domain/snapshot";
import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

import type { CommonValues } from "./record-form-definition";

/** Offers to update an edited record whose master data has changed since it was saved. */
export function SnapshotNotice({
  masterData,
}: {
  readonly masterData: MasterDataIndex;
}): ReactElement | null {
  const { t } = useLocalization();
  const { field } = useController<CommonValues, "retainedSnapshot">({ name: "retainedSnapshot" });
  const changedNames = listChangedItemNames(field.value, masterData);
  if (changedNames.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      title={t("recordForm.snapshot.title")}
      message={t("recordForm.snapshot.message", { names: changedNames.join(", ") })}
    >
      <Button
        variant="outline"
        label={t("recordForm.snapshot.action")}
        onPress={() => field.onChange(refreshSnapshot(field.value, masterData))}
      />
    </Notice>
  );
}
