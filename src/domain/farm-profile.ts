import { z } from "zod";

import { fieldRevisionsSchema } from "./field-revisions";
import { LANGUAGES } from "./language";
import { textSchema } from "./text";

/** The settings that all devices of a farm share. An empty string is a field that is not set. */
export const farmProfileSchema = z.object({
  ...fieldRevisionsSchema.shape,
  name: textSchema,
  farmNo: textSchema,
  address: textSchema,
  /** If absent, the record book uses the language of the app that writes it. */
  bookLanguage: z.enum(LANGUAGES).optional(),
  /** Some schemes count the first harvest day as spray date + waiting days + 1. */
  hasExtraWaitingDay: z.boolean(),
});

export type FarmProfile = z.infer<typeof farmProfileSchema>;

/** Revision 0 loses against any edit on any device. */
export const DEFAULT_FARM_PROFILE: FarmProfile = {
  revision: 0,
  name: "",
  farmNo: "",
  address: "",
  hasExtraWaitingDay: false,
};
