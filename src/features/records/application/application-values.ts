import { getEnteredDose } from "@/domain/dosing";
import { toLocalDate } from "@/domain/local-date";
import type { ProductUnit } from "@/domain/master-data";
import type { ApplicationRecord, EnteredDose } from "@/domain/record";
import { EMPTY_SNAPSHOT, getSnapshotItem } from "@/domain/snapshot";
import { findLastValue } from "@/domain/suggestions";
import { getProductUnit, getQuantityUnit } from "@/domain/units";
import type { Localization } from "@/i18n/localization";

import type { CommonValues, FormContext } from "../form/record-form-definition";

export type DoseUnit = { isSubunit: boolean; basis: EnteredDose["basis"] };

export type LineValues = DoseUnit & { productId: string; dose: string };

/** The fields that the spray and fertilization forms share. */
export type ApplicationValues = CommonValues & {
  plotIds: string[];
  lines: LineValues[];
  operatorId: string;
};

/** Without `dose`, the line is empty and uses the product's unit per hectare. */
export function createLineValues(
  productId: string,
  dose: EnteredDose | undefined,
  { formatNumberInput }: Localization,
): LineValues {
  return {
    productId,
    dose: formatNumberInput(dose?.value),
    isSubunit: dose !== undefined && dose.unit !== getProductUnit(dose.unit),
    basis: dose?.basis ?? "ha",
  };
}

export function createEnteredDose(
  value: number,
  { isSubunit, basis }: DoseUnit,
  productUnit: ProductUnit,
  concentrationFactor: number | undefined,
): EnteredDose {
  const unit = getQuantityUnit(productUnit, isSubunit);
  return basis === "hl" ? { value, unit, basis, concentrationFactor } : { value, unit, basis };
}

export function isDefaultDoseUnit({ isSubunit, basis }: DoseUnit): boolean {
  return !isSubunit && basis === "ha";
}

export function formatDoseUnit(productUnit: ProductUnit, { isSubunit, basis }: DoseUnit): string {
  return `${getQuantityUnit(productUnit, isSubunit)}/${basis}`;
}

export function createNewApplicationValues(
  type: ApplicationRecord["type"],
  context: FormContext,
  now: Date,
): ApplicationValues {
  return {
    date: toLocalDate(now),
    retainedSnapshot: EMPTY_SNAPSHOT,
    plotIds: [],
    lines: [],
    operatorId: suggestOperatorId(type, context),
  };
}

export function createEditApplicationValues(
  record: ApplicationRecord,
  { localization }: FormContext,
): ApplicationValues {
  return {
    date: record.date,
    retainedSnapshot: record.snapshot,
    plotIds: record.plotIds,
    lines: record.lines.map((line) => {
      const { unit } = getSnapshotItem(record.snapshot.products, line.productId);
      return createLineValues(line.productId, getEnteredDose(line, unit), localization);
    }),
    operatorId: record.operatorId,
  };
}

/** Prefers the default operator, then the last one used on this device, then the only one. */
function suggestOperatorId(
  type: ApplicationRecord["type"],
  { book, settings }: FormContext,
): string {
  const activeIds = [...book.masterData.operators.values()]
    .filter(({ active }) => active)
    .map(({ id }) => id);
  const candidateIds = [
    settings.defaultOperatorId,
    findLastValue(book, type, (record) =>
      record.deviceLabel === settings.deviceLabel ? record.operatorId : undefined,
    ),
    activeIds.length === 1 ? activeIds[0] : undefined,
  ];
  return candidateIds.find((id) => id !== undefined && activeIds.includes(id)) ?? "";
}
