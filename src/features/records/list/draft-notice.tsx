import Edit02Icon from "@hugeicons/core-free-icons/Edit02Icon";
import type { ReactElement } from "react";

import type { RecordType } from "@/domain/record";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectDraft } from "@/store/records/record-selectors";
import { selectIsFormOpen } from "@/store/session-slice";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";

import { openNewRecord } from "../record-navigation";

/** Points to a record whose form was open when the system ended the app. */
export function DraftNotice({ type }: { readonly type: RecordType }): ReactElement | null {
  const { t } = useLocalization();
  const hasDraft = useAppSelector(
    (state) => !selectIsFormOpen(state) && selectDraft(state, type) !== undefined,
  );
  if (!hasDraft) {
    return null;
  }
  return (
    <PageSection>
      <Notice
        tone="info"
        icon={Edit02Icon}
        title={t("recordList.draft.title")}
        message={t("recordList.draft.message")}
      >
        <Button
          variant="outline"
          label={t("recordList.draft.action")}
          onPress={() => openNewRecord(type)}
        />
      </Notice>
    </PageSection>
  );
}
