import { LANGUAGES } from "@/domain/language";
import { createTranslator, type Translate } from "@/i18n/translator";

/**
 * Returns the key by which sheet names, headers, units and enum values are compared. It ignores
 * case, spaces, punctuation and accents, so "Fläche (m²)" equals "FLAECHE m2".
 */
export function createNameKey(name: string): string {
  return name
    .toLowerCase()
    // The Italian abbreviation of "number" must not match the nitrogen column, "N %".
    .replace(/^n\s*[.°]$/, "no")
    .normalize("NFKD")
    .replaceAll("ß", "ss")
    .replace(/[^a-z0-9]/g, "")
    .replace(/([aou])e/g, "$1");
}

/** Returns a function that finds the value of which a text is one of the names. */
export function createNameLookup<Value>(
  entries: readonly (readonly [value: Value, names: readonly string[]])[],
): (text: string) => Value | undefined {
  const valuesByKey = new Map(
    entries.flatMap(([value, names]) => names.map((name) => [createNameKey(name), value] as const)),
  );
  return (text) => valuesByKey.get(createNameKey(text));
}

/** Returns one text in every language of the app. */
export function listTranslations(translate: (t: Translate) => string): string[] {
  return LANGUAGES.map((language) => translate(createTranslator(language)));
}

/** Splits comma-separated lists of names. By convention each list holds one language. */
export function splitNames(...nameLists: readonly string[]): string[] {
  return nameLists.flatMap((nameList) => nameList.split(", "));
}
