import { calculateDosePerHa } from "@/domain/dosing";
import type { EnteredDose } from "@/domain/record";
import type { DoseSuggestion } from "@/domain/suggestions";
import { getProductUnit } from "@/domain/units";
import { parseNumberInput } from "@/i18n/field-schemas";
import type { Localization } from "@/i18n/localization";

import type { SprayValues } from "./spray-definition";

/** Returns the changes that suggest `waterLPerHa`. A typed or repeated volume is never replaced. */
export function suggestWater(
  values: SprayValues,
  waterLPerHa: number | undefined,
  { formatNumberInput }: Localization,
): Partial<SprayValues> {
  const text = formatNumberInput(waterLPerHa);
  return values.waterLPerHa === values.suggestedWaterLPerHa
    ? { waterLPerHa: text, suggestedWaterLPerHa: text }
    : {};
}

/**
 * A dose means the same only under the conditions of its spray. The first product of a tank brings
 * its treated share, and the first dose per hl its water volume and concentration. If the tank's
 * conditions still give another dose per hectare, the earlier dose per hectare is returned instead.
 */
export function adaptDoseSuggestion(
  values: SprayValues,
  { dose, dosePerHa, record }: DoseSuggestion,
  localization: Localization,
): { readonly dose: EnteredDose; readonly changes: Partial<SprayValues> } {
  const { formatNumberInput } = localization;
  const spray = record.type === "spray" ? record : undefined;
  const changes: Partial<SprayValues> = {};
  if (values.treatedAreaPercent === "" && values.lines.every((line) => line.dose === "")) {
    changes.treatedAreaPercent = formatNumberInput(spray?.treatedAreaPercent);
  }
  if (dose.basis === "hl" && values.lines.every((line) => line.basis !== "hl")) {
    Object.assign(changes, suggestWater(values, spray?.waterLPerHa, localization));
    changes.concentrationFactor = formatNumberInput(dose.concentrationFactor);
  }

  const { waterLPerHa, concentrationFactor } = { ...values, ...changes };
  const tankDose = {
    ...dose,
    concentrationFactor: parseNumberInput(concentrationFactor, localization),
  };
  if (calculateDosePerHa(tankDose, parseNumberInput(waterLPerHa, localization)) === dosePerHa) {
    return { dose, changes };
  }
  return {
    dose: { value: dosePerHa, unit: getProductUnit(dose.unit), basis: "ha" },
    changes: { ...changes, concentrationFactor: values.concentrationFactor },
  };
}
