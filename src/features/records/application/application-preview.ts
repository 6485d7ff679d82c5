import { calculateTotalAmount, calculateTreatedAreaHa, sumAreaHa } from "@/domain/amounts";
import { calculateDosePerHa } from "@/domain/dosing";
import type { LocalDate } from "@/domain/local-date";
import type { EnteredDose } from "@/domain/record";
import { resolvePlots, resolveProduct, type ResolvedProduct } from "@/domain/record-references";
import { createSnapshot, type PlotSnapshot, type Snapshot } from "@/domain/snapshot";
import { parseNumberInput } from "@/i18n/field-schemas";

import type { PresentationContext } from "../record-presenter";
import { createEnteredDose, type ApplicationValues, type LineValues } from "./application-values";

/** The spray fields that change what a dose amounts to. A fertilization has none of them. */
export type DoseConditions = {
  readonly waterLPerHa?: number;
  readonly concentrationFactor?: number;
  readonly treatedAreaPercent?: number;
};

/** A result is absent while an input that it depends on is missing or invalid. */
export type LinePreview = {
  readonly values: LineValues;
  readonly product: ResolvedProduct;
  readonly enteredDose?: EnteredDose;
  readonly dosePerHa?: number;
  readonly totalAmount?: number;
};

/** The results of a partly or completely filled form. The form shows them and the save stores them. */
export type ApplicationPreview = {
  readonly date: LocalDate;
  readonly snapshot: Snapshot;
  readonly plots: readonly PlotSnapshot[];
  readonly conditions: DoseConditions;
  readonly treatedAreaHa: number;
  readonly lines: readonly LinePreview[];
};

export function buildApplicationPreview(
  values: ApplicationValues,
  conditions: DoseConditions,
  { book, localization }: PresentationContext,
): ApplicationPreview {
  const { waterLPerHa, concentrationFactor, treatedAreaPercent = 100 } = conditions;
  const references = {
    plotIds: values.plotIds,
    productIds: values.lines.map((line) => line.productId),
    operatorIds: [values.operatorId].filter(Boolean),
  };
  const snapshot = createSnapshot(references, book.masterData, values.retainedSnapshot);
  const treatedAreaHa = calculateTreatedAreaHa(sumAreaHa(snapshot.plots), treatedAreaPercent);

  const lines = values.lines.map((line): LinePreview => {
    const product = resolveProduct({ snapshot }, line.productId, book.masterData);
    const dose = parseNumberInput(line.dose, localization);
    const enteredDose =
      dose === undefined
        ? undefined
        : createEnteredDose(dose, line, product.unit, concentrationFactor);
    const dosePerHa = enteredDose && calculateDosePerHa(enteredDose, waterLPerHa);
    const totalAmount =
      dosePerHa === undefined || treatedAreaHa === 0
        ? undefined
        : calculateTotalAmount(dosePerHa, treatedAreaHa);
    return { values: line, product, enteredDose, dosePerHa, totalAmount };
  });
  return {
    date: values.date,
    snapshot,
    plots: resolvePlots({ snapshot }, book.masterData),
    conditions,
    treatedAreaHa,
    lines,
  };
}
