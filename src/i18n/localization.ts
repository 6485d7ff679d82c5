import type { Locale } from "date-fns";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";

import type { DecimalSeparator } from "@/domain/decimal";
import type { Language } from "@/domain/language";
import type { Plot } from "@/domain/master-data";
import { getPlotSpecies } from "@/domain/species";

import { createDateFormatters, type DateFormatters } from "./date-formatters";
import { createNumberFormatters, type NumberFormatters } from "./number-formatters";
import { createTranslator, type Translate } from "./translator";

/** Texts and formats of one language. It has no React dependency, so view models and exports use it. */
export type Localization = NumberFormatters &
  DateFormatters & {
    readonly language: Language;
    readonly languageTag: string;
    readonly decimalSeparator: DecimalSeparator;
    readonly t: Translate;
    /** The species ("Apple"), or the crop ("Fruit") if the species is unknown. */
    readonly formatCrop: (plot: Pick<Plot, "crop" | "eppoCode">) => string;
  };

type LocaleDefinition = {
  readonly languageTag: string;
  readonly decimalSeparator: DecimalSeparator;
  readonly dateLocale: Locale;
  readonly dayMonthPattern: string;
};

const LOCALE_DEFINITIONS: Record<Language, LocaleDefinition> = {
  en: { languageTag: "en-GB", decimalSeparator: ".", dateLocale: enGB, dayMonthPattern: "d MMM" },
  de: { languageTag: "de-DE", decimalSeparator: ",", dateLocale: de, dayMonthPattern: "d. MMM" },
  it: { languageTag: "it-IT", decimalSeparator: ",", dateLocale: it, dayMonthPattern: "d MMM" },
};

const cachedLocalizations: Partial<Record<Language, Localization>> = {};

export function getLocalization(language: Language): Localization {
  return (cachedLocalizations[language] ??= createLocalization(language));
}

/** Joins the non-empty `parts` as "Apple · Gala · 1.20 ha". */
export function joinDetails(...parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

function createLocalization(language: Language): Localization {
  const { languageTag, decimalSeparator, dateLocale, dayMonthPattern } =
    LOCALE_DEFINITIONS[language];
  const t = createTranslator(language);
  return {
    language,
    languageTag,
    decimalSeparator,
    t,
    formatCrop: (plot) => {
      const species = getPlotSpecies(plot);
      return species === undefined ? t(`terms.crop.${plot.crop}`) : t(`terms.species.${species}`);
    },
    ...createNumberFormatters(languageTag, decimalSeparator),
    ...createDateFormatters(dateLocale, dayMonthPattern, t),
  };
}
