import type { Language } from "@/domain/language";
import type { SheetOption } from "@/ui/option-sheet";

/** Each name is in its own language, so it can be found whichever language is active. */
export const LANGUAGE_OPTIONS: readonly SheetOption<Language>[] = [
  { value: "de", label: "Deutsch" },
  { value: "en", label: "English" },
  { value: "it", label: "Italiano" },
];
