import { de } from "@/i18n/locales/de";
import { en } from "@/i18n/locales/en";
import { it as italian } from "@/i18n/locales/it";

/** Returns "key: placeholder names" for each non-empty text. */
function listSignatures(translations, keyPrefix = "") {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== "string") {
      return listSignatures(value, `${keyPrefix}${key}.`);
    }
    const placeholderNames = new Set(value.match(/(?<=\{\{)\w+/g));
    return value === "" ? [] : `${keyPrefix}${key}: ${[...placeholderNames].sort().join()}`;
  });
}

test.each([
  ["German", de],
  ["Italian", italian],
])("%s has every English key with the same placeholders", (_name, translations) => {
  expect(new Set(listSignatures(translations))).toEqual(new Set(listSignatures(en)));
});
