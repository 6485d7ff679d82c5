import { groupBy } from "../collections";
import type { FarmBook } from "../farm-book";
import type { MasterDataIndex } from "../master-data";
import type { RecordInput, SprayRecord } from "../record";
import { resolveLines, resolveOperator, resolvePlots } from "../record-references";
import { getPlotSpecies } from "../species";
import { compareByName } from "../text";
import { getWaitingDays } from "../waiting-period";
import type { MissingFieldFinding, RequiredField } from "./audit-finding";

type Spray = RecordInput<SprayRecord>;
type Item = MissingFieldFinding["item"];

/** Returns one finding for each master data item that lacks `field`, however many sprays use it. */
export function auditRequiredField(
  book: FarmBook,
  sprays: readonly Spray[],
  field: RequiredField,
): MissingFieldFinding[] {
  const items = sprays.flatMap((spray) => listIncompleteItems(spray, field, book.masterData));
  return [...groupBy(items, (item) => item.id).values()]
    .map((uses) => ({ kind: field, item: uses[0], sprayCount: uses.length }))
    .sort((first, second) => compareByName(first.item, second.item));
}

function listIncompleteItems(
  spray: Spray,
  field: RequiredField,
  masterData: MasterDataIndex,
): Item[] {
  const { plots, products } = spray.snapshot;
  switch (field) {
    case "waitingDays":
      return products.filter((product) =>
        plots.some((plot) => getWaitingDays(product, plot.crop, masterData) === "unknown"),
      );
    case "registrationNo":
      return resolveLines(spray, masterData)
        .map((line) => line.product)
        .filter((product) => product.kind === "pesticide" && product.registrationNo === undefined);
    case "eppoCode":
      return resolvePlots(spray, masterData).filter((plot) => getPlotSpecies(plot) === undefined);
    case "parcelNo":
      return resolvePlots(spray, masterData).filter((plot) => plot.parcelNo === undefined);
    case "certificateNo": {
      const operator = resolveOperator(spray, masterData);
      const hasPesticide = products.some((product) => product.kind === "pesticide");
      return hasPesticide && operator.certificateNo === undefined ? [operator] : [];
    }
  }
}
