import { z } from "zod";

import { DOSE_BASES, type ApplicationRecord, type ProductLine } from "@/domain/record";
import { createFieldSchemas } from "@/i18n/field-schemas";

import { createCommonShape, type FormContext } from "../form/record-form-definition";
import { buildApplicationPreview, type DoseConditions } from "./application-preview";
import { isDefaultDoseUnit, type ApplicationValues } from "./application-values";

const MAX_ENTERED_DOSE = 100_000;

type ApplicationShape = {
  readonly [Name in keyof ApplicationValues]: z.ZodType<
    ApplicationValues[Name],
    ApplicationValues[Name]
  >;
};

type ApplicationFields = Pick<
  ApplicationRecord,
  "id" | "date" | "plotIds" | "lines" | "operatorId" | "snapshot"
>;

export function createApplicationShape(context: FormContext): ApplicationShape {
  const { localization } = context;
  const { t, formatNumberInput } = localization;
  const lineSchema = z.object({
    productId: z.string(),
    // The valid dose stays text, which is the input type of `buildApplicationPreview`.
    dose: createFieldSchemas(localization)
      .createNumber({ maximum: MAX_ENTERED_DOSE })
      .transform((dose) => formatNumberInput(dose)),
    isSubunit: z.boolean(),
    basis: z.enum(DOSE_BASES),
  });
  return {
    ...createCommonShape(context),
    plotIds: z.array(z.string()).min(1, t("application.errors.noPlots")),
    lines: z.array(lineSchema).min(1, t("application.errors.noProducts")),
    operatorId: z.string().min(1, t("application.errors.noOperator")),
  };
}

/** Converts valid `values` to record fields. A dose that gives no amount is added to `issues`. */
export function buildApplicationFields(
  values: ApplicationValues & DoseConditions,
  context: FormContext,
  issues: z.RefinementCtx,
): ApplicationFields {
  const { t } = context.localization;
  const { date, plotIds, operatorId } = values;
  const preview = buildApplicationPreview(values, values, context);

  const lines = preview.lines.map((line, index): ProductLine => {
    const { dosePerHa, totalAmount = 0, enteredDose } = line;
    if (dosePerHa === undefined) {
      issues.addIssue({
        code: "custom",
        path: ["waterLPerHa"],
        message: t("application.errors.waterRequired"),
      });
      return z.NEVER;
    }
    if (dosePerHa === 0) {
      issues.addIssue({
        code: "custom",
        path: ["lines", index, "dose"],
        message: t("application.errors.doseTooSmall"),
      });
    }
    return {
      productId: line.product.id,
      dosePerHa,
      totalAmount,
      enteredDose: isDefaultDoseUnit(line.values) ? undefined : enteredDose,
    };
  });
  return { id: context.recordId, date, plotIds, lines, operatorId, snapshot: preview.snapshot };
}
