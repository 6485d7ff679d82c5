import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";

import { EmptyState } from "./empty-state";

export function NoMatches({ query }: { readonly query: string }): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon={Search01Icon}
      tone="neutral"
      title={t("common.noMatches.title")}
      message={t("common.noMatches.message", { query: query.trim() })}
    />
  );
}
