import { useTranslation } from "react-i18next";

import { getLocalization, type Localization } from "./localization";
import { findSupportedLanguage } from "./translator";

/** Returns the texts and formats of the app's language and re-renders when it changes. */
export function useLocalization(): Localization {
  const { i18n } = useTranslation();
  return getLocalization(findSupportedLanguage([i18n.language]));
}
