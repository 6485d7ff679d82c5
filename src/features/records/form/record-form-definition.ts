import { z } from "zod";

import { getMaxRecordDate, type LocalDate } from "@/domain/local-date";
import type { FarmRecord, RecordInput } from "@/domain/record";
import type { Snapshot } from "@/domain/snapshot";
import type { DeviceSettings } from "@/store/settings/settings-slice";

import type { PresentationContext } from "../record-presenter";

export type CommonValues = {
  date: LocalDate;
  /** The edited record's snapshot, whose items keep their values. It is empty for a new record. */
  retainedSnapshot: Snapshot;
};

export type FormContext = PresentationContext & {
  readonly recordId: string;
  readonly settings: DeviceSettings;
};

/** A reason to confirm a save. It never blocks the save. */
export type SaveWarning = {
  readonly title: string;
  readonly message: string;
  readonly causes: readonly {
    readonly id: string;
    readonly title: string;
    readonly subtitle: string;
  }[];
};

/** What a record type contributes to the shared form lifecycle. */
export type RecordFormDefinition<Values extends CommonValues, Saved extends FarmRecord> = {
  readonly type: Saved["type"];
  readonly createNewValues: (context: FormContext, now: Date) => Values;
  readonly createEditValues: (record: Saved, context: FormContext) => Values;
  readonly createSchema: (context: FormContext) => z.ZodType<RecordInput<Saved>, Values>;
  readonly findWarning?: (
    input: RecordInput<Saved>,
    context: FormContext,
  ) => SaveWarning | undefined;
};

type CommonShape = {
  readonly date: z.ZodType<LocalDate, LocalDate>;
  readonly retainedSnapshot: z.ZodType<Snapshot, Snapshot>;
};

export function createCommonShape({ today, localization }: FormContext): CommonShape {
  return {
    date: z
      .string()
      .refine(
        (date) => date <= getMaxRecordDate(today),
        localization.t("recordForm.errors.futureDate"),
      ),
    retainedSnapshot: z.custom<Snapshot>(),
  };
}
