import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLocalization } from "./localization";
import { findSupportedLanguage, i18n } from "./translator";
import { LocalizationContext } from "./use-localization";

/** The only caller of `useTranslation`, which is too slow to mount in every row of a list. */
export function LocalizationProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const localization = getLocalization(findSupportedLanguage([language]));
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
