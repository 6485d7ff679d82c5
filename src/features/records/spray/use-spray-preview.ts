import { parseNumberInput } from "@/i18n/field-schemas";

import {
  buildApplicationPreview,
  type ApplicationPreview,
} from "../application/application-preview";
import type { FormContext } from "../form/record-form-definition";
import { useFormValues } from "../form/use-form-values";
import type { SprayValues } from "./spray-definition";

export function useSprayPreview(context: FormContext): ApplicationPreview {
  const values = useFormValues<SprayValues>();
  const { localization } = context;
  const conditions = {
    waterLPerHa: parseNumberInput(values.waterLPerHa, localization),
    concentrationFactor: parseNumberInput(values.concentrationFactor, localization),
    treatedAreaPercent: parseNumberInput(values.treatedAreaPercent, localization),
  };
  return buildApplicationPreview(values, conditions, context);
}
