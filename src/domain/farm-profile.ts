import { z } from "zod";

import { LANGUAGES } from "./language";
import { revisionSchema } from "./revision";
import { textSchema } from "./text";

/** The settings that all devices of a farm share. An empty string is a field that is not set. */
export const farmProfileSchema = z.object({
  revision: revisionSchema,
  name: textSchema,
  farmNo: textSchema,
  address: textSchema,
  /** If absent, the record book uses the language of the app that writes it. */
  bookLanguage: z.enum(LANGUAGES).optional(),
  /** Some schemes count the first harvest day as spray date + waiting days + 1. */
  hasExtraWaitingDay: z.boolean(),
});

export type FarmProfile = z.infer<typeof farmProfileSchema>;

/** Revision 0 loses against the profile of any device on which it was edited. */
export const DEFAULT_FARM_PROFILE: FarmProfile = {
  revision: 0,
  name: "",
  farmNo: "",
  address: "",
  hasExtraWaitingDay: false,
};
