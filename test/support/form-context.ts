import { getLocalization } from "@/i18n/localization";
import { settingsSlice } from "@/store/settings/settings-slice";

import { createTestBook } from "./fixtures";

export const FORM_TIME = new Date("2026-08-10T06:42:00");

export function createFormContext(overrides = {}) {
  return {
    recordId: "record-id",
    book: createTestBook([]),
    settings: settingsSlice.getInitialState(),
    localization: getLocalization("en"),
    today: "2026-08-10",
    ...overrides,
  };
}

/** Validates a new form with `values`. Returns the record input or the messages by field path. */
export function submitValues(definition, values, context = createFormContext()) {
  const { data, error } = definition
    .createSchema(context)
    .safeParse({ ...definition.createNewValues(context, FORM_TIME), ...values });
  return {
    input: data,
    errors:
      error &&
      Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message])),
  };
}
