import type { Language } from "@/domain/language";
import { findSupportedLanguage } from "@/i18n/translator";
import type { AppServices } from "@/services/app-services";

import type { DeviceSettings } from "./settings-slice";

export function getAppLanguage(
  { language }: Pick<DeviceSettings, "language">,
  { getLanguageTags }: Pick<AppServices, "getLanguageTags">,
): Language {
  return language ?? findSupportedLanguage(getLanguageTags());
}
