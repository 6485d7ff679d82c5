import { z } from "zod";

import { FERTILIZATION_METHODS, type FertilizationRecord } from "@/domain/record";

import { buildApplicationFields, createApplicationShape } from "../application/application-schema";
import {
  createEditApplicationValues,
  createNewApplicationValues,
  type ApplicationValues,
} from "../application/application-values";
import type { RecordFormDefinition } from "../form/record-form-definition";

export type FertilizationValues = ApplicationValues & Pick<FertilizationRecord, "method">;

export const fertilizationDefinition: RecordFormDefinition<
  FertilizationValues,
  FertilizationRecord
> = {
  type: "fertilization",

  createNewValues: (context, now) => ({
    ...createNewApplicationValues("fertilization", context, now),
    method: "soil",
  }),

  createEditValues: (record, context) => ({
    ...createEditApplicationValues(record, context),
    method: record.method,
  }),

  createSchema: (context) =>
    z
      .object({ ...createApplicationShape(context), method: z.enum(FERTILIZATION_METHODS) })
      .transform((values, issues) => ({
        type: "fertilization" as const,
        ...buildApplicationFields(values, context, issues),
        method: values.method,
      })),
};
