/** The maximum length of any text that a grower types or imports, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 2000;

/** The maximum waiting period. An unknown waiting period causes warnings for this many days. */
export const MAX_WAITING_DAYS = 365;

export const MIN_AREA_HA = 0.01;
export const MAX_AREA_HA = 100;
export const MIN_PLANTING_YEAR = 1900;
