import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import RepeatIcon from "@hugeicons/core-free-icons/RepeatIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { ApplicationRecord } from "@/domain/record";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterDataIndex } from "@/store/records/record-selectors";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";

import { createRepeatHref } from "../record-navigation";
import { listOmittedItemNames } from "./repetition";

type RepeatProps = { readonly record: ApplicationRecord };

export function RepeatButton({ record }: RepeatProps): ReactElement {
  const { t } = useLocalization();
  return (
    <IconButton
      icon={RepeatIcon}
      accessibilityLabel={t("application.repeat")}
      onPress={() => router.replace(createRepeatHref(record))}
    />
  );
}

/** Names the items of a repeated record that the new form leaves out. */
export function OmittedItemsNotice({ record }: RepeatProps): ReactElement | null {
  const { t } = useLocalization();
  const names = listOmittedItemNames(record, useAppSelector(selectMasterDataIndex));
  if (names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Alert02Icon}
      title={t("application.omittedItems")}
      message={names.join(", ")}
    />
  );
}
