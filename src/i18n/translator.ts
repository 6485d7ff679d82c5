// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type TFunction } from "i18next";

import { LANGUAGES, type Language } from "@/domain/language";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { it } from "./locales/it";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de }, it: { translation: it } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // No output is HTML, and the workbook writer escapes XML itself.
  interpolation: { escapeValue: false },
});

export function createTranslator(language: Language): Translate {
  return i18n.getFixedT(language);
}

/** Returns the first supported language in the BCP 47 `languageTags`, or English. */
export function findSupportedLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split("-")[0]),
  );
  return supportedLanguages[0] ?? "en";
}
