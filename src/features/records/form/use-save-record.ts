import { useState } from "react";

import { getSeason } from "@/domain/local-date";
import type { RecordInput } from "@/domain/record";
import { useStoreWrite } from "@/features/forms";
import { useLocalization } from "@/i18n/use-localization";
import { useServices } from "@/services/services-context";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveRecord } from "@/store/records/record-thunks";
import { seasonSelected, selectSeason } from "@/store/session-slice";
import { showToast } from "@/ui/toast";

type RecordSave = {
  readonly isSaving: boolean;
  readonly saveInput: (input: RecordInput) => Promise<void>;
};

/** Saves a record, reports the result, and selects the season in which the record is listed. */
export function useSaveRecord(onSaved: () => void): RecordSave {
  const { t } = useLocalization();
  const { triggerHaptic } = useServices();
  const dispatch = useAppDispatch();
  const writeToStore = useStoreWrite();
  const selectedSeason = useAppSelector(selectSeason);
  const [isSaving, setIsSaving] = useState(false);

  async function saveInput(input: RecordInput): Promise<void> {
    setIsSaving(true);
    if (!(await writeToStore(saveRecord(input)))) {
      setIsSaving(false);
      return;
    }
    const season = getSeason(input.date);
    const isOtherSeason = season !== selectedSeason;
    if (isOtherSeason) {
      dispatch(seasonSelected(season));
    }
    triggerHaptic("success");
    showToast({
      kind: "success",
      title: t(`recordForm.saved.${input.type}`),
      message: isOtherSeason ? t("recordForm.savedInSeason", { season }) : undefined,
    });
    onSaved();
  }

  return { isSaving, saveInput };
}
