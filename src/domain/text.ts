import { z } from "zod";

import { MAX_TEXT_LENGTH } from "./limits";

export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Returns a comparison key that ignores letter case, outer spaces and repeated spaces. */
export function normalizeText(text: string): string {
  return text.trim().replace(/\s+/g, " ").normalize("NFC").toLowerCase();
}

/** Orders by name, with embedded numbers in numeric order: "Row 2" is before "Row 10". */
export function compareByName(
  first: { readonly name: string },
  second: { readonly name: string },
): number {
  return nameCollator.compare(first.name, second.name);
}

/** Orders dates, times and ids. On Hermes, each `localeCompare` call creates a platform collator. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** The matcher accepts `fields` that contain every word of `query`, ignoring case and accents. */
export function createSearchMatcher(
  query: string,
): (fields: readonly (string | undefined)[]) => boolean {
  const words = removeCaseAndAccents(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return (fields) => {
    const searchedText = removeCaseAndAccents(fields.join(" "));
    return words.every((word) => searchedText.includes(word));
  };
}

function removeCaseAndAccents(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
