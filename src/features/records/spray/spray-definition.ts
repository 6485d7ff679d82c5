import { z } from "zod";

import { toLocalTime } from "@/domain/local-date";
import { bbchStageSchema, type SprayRecord } from "@/domain/record";
import { findLastValue } from "@/domain/suggestions";
import { createFieldSchemas } from "@/i18n/field-schemas";

import { buildApplicationFields, createApplicationShape } from "../application/application-schema";
import {
  createEditApplicationValues,
  createNewApplicationValues,
  type ApplicationValues,
} from "../application/application-values";
import { repeatApplication } from "../application/repetition";
import type { FormContext, RecordFormDefinition } from "../form/record-form-definition";
import { findSprayWarning } from "./spray-warning";

const MAX_WATER_L_PER_HA = 20_000;
const MAX_CONCENTRATION_FACTOR = 50;

type MixValues = {
  waterLPerHa: string;
  /** While `waterLPerHa` equals this, a later suggestion may replace it. */
  suggestedWaterLPerHa: string;
  concentrationFactor: string;
  treatedAreaPercent: string;
  target: string;
};

export type SprayValues = ApplicationValues &
  MixValues & { time: string; weather: string; bbchStage: string };

export const sprayDefinition: RecordFormDefinition<SprayValues, SprayRecord> = {
  type: "spray",

  createNewValues: (context, now) => {
    const lastVolume = findLastValue(context.book, "spray", (spray) => spray.waterLPerHa);
    const waterLPerHa = context.localization.formatNumberInput(lastVolume);
    return {
      ...createNewApplicationValues("spray", context, now),
      time: toLocalTime(now),
      waterLPerHa,
      suggestedWaterLPerHa: waterLPerHa,
      concentrationFactor: "",
      treatedAreaPercent: "",
      target: "",
      weather: "",
      bbchStage: "",
    };
  },

  createEditValues: (record, context) => ({
    ...createEditApplicationValues(record, context),
    ...createMixValues(record, context),
    time: record.time,
    weather: record.weather ?? "",
    bbchStage: record.bbchStage ?? "",
  }),

  createSchema: (context) => {
    const { text, optionalText, createOptionalNumber } = createFieldSchemas(context.localization);
    return z
      .object({
        ...createApplicationShape(context),
        time: z.string(),
        suggestedWaterLPerHa: z.string(),
        waterLPerHa: createOptionalNumber({ maximum: MAX_WATER_L_PER_HA }),
        concentrationFactor: createOptionalNumber({ maximum: MAX_CONCENTRATION_FACTOR }),
        treatedAreaPercent: createOptionalNumber({ maximum: 100 }),
        target: text,
        weather: optionalText,
        bbchStage: optionalText.refine(
          (code) => bbchStageSchema.optional().safeParse(code).success,
          context.localization.t("spray.errors.invalidStage"),
        ),
      })
      .transform((values, issues) => ({
        type: "spray" as const,
        ...buildApplicationFields(values, context, issues),
        time: values.time,
        waterLPerHa: values.waterLPerHa,
        treatedAreaPercent: values.treatedAreaPercent,
        target: values.target,
        weather: values.weather,
        bbchStage: values.bbchStage,
      }));
  },

  findWarning: findSprayWarning,
};

/** The weather and the growth stage describe the earlier day, so they are not copied. */
export function repeatSpray(
  values: SprayValues,
  record: SprayRecord,
  context: FormContext,
): SprayValues {
  return { ...repeatApplication(values, record, context), ...createMixValues(record, context) };
}

function createMixValues(record: SprayRecord, { localization }: FormContext): MixValues {
  const { formatNumberInput } = localization;
  // The form has one concentration for the tank. The record stores it in each dose per hl.
  const hectolitreLine = record.lines.find((line) => line.enteredDose?.basis === "hl");
  return {
    waterLPerHa: formatNumberInput(record.waterLPerHa),
    suggestedWaterLPerHa: "",
    concentrationFactor: formatNumberInput(hectolitreLine?.enteredDose?.concentrationFactor),
    treatedAreaPercent: formatNumberInput(record.treatedAreaPercent),
    target: record.target,
  };
}
