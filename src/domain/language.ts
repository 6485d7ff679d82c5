export const LANGUAGES = ["en", "de", "it"] as const;

export type Language = (typeof LANGUAGES)[number];
