import { lightFormat } from "date-fns/lightFormat";

import type { Language } from "@/domain/language";
import { parseLocalDate, type LocalDate } from "@/domain/local-date";
import { getLocalization, type Localization } from "@/i18n/localization";

import type { SeasonExport } from "../season-export";

/** Excel format codes, which use the PC's separators. "_)" pads by the width of ")". */
export const NUMBER_FORMATS = {
  general: "General_)",
  oneDecimal: "0.0_)",
  amount: "0.000_)",
  dose: "0.000#_)",
  area: "0.00##_)",
} as const;

/** The input of every sheet. */
export type BookContext = SeasonExport &
  Localization & {
    /** Excel format codes. */
    readonly dateFormat: string;
    readonly dateTimeFormat: string;
    /** Formats a date inside a text as `dateFormat` formats a date cell. */
    readonly formatNumericDate: (date: LocalDate) => string;
  };

const DATE_SEPARATORS: Record<Language, string> = { en: "/", de: ".", it: "/" };

export function createBookContext(seasonExport: SeasonExport): BookContext {
  const separator = DATE_SEPARATORS[seasonExport.language];
  // Without the backslash, Excel substitutes the PC's separator.
  const dateFormat = ["dd", "mm", "yyyy"].join(`\\${separator}`);
  const datePattern = ["dd", "MM", "yyyy"].join(separator);
  return {
    ...seasonExport,
    ...getLocalization(seasonExport.language),
    dateFormat,
    dateTimeFormat: `${dateFormat} hh:mm`,
    formatNumericDate: (date) => lightFormat(parseLocalDate(date), datePattern),
  };
}
