import type { MasterDataIndex, MasterDataItem, Plot } from "@/domain/master-data";
import { getPrimaryPlotId } from "@/domain/primary-plot";
import { compareByName } from "@/domain/text";

export type PickerRow<Item> =
  | { readonly kind: "header"; readonly key: "recent" | "others" }
  | { readonly kind: "item"; readonly key: string; readonly item: Item };

/** Returns the items that a picker offers, by name. `retainedIds` stay although they are inactive. */
export function listOfferedItems<Item extends MasterDataItem>(
  items: Iterable<Item>,
  retainedIds: readonly string[],
): Item[] {
  return [...items]
    .filter((item) => item.active || retainedIds.includes(item.id))
    .sort(compareByName);
}

/** Offers each piece of land once, so that its area cannot be counted twice. */
export function listOfferedPlots(
  masterData: MasterDataIndex,
  retainedIds: readonly string[],
): Plot[] {
  const retainedPrimaryIds = retainedIds.map((id) => getPrimaryPlotId(id, masterData));
  return listOfferedItems(masterData.plots.values(), retainedIds).filter(
    ({ id }) =>
      retainedIds.includes(id) ||
      (getPrimaryPlotId(id, masterData) === id && !retainedPrimaryIds.includes(id)),
  );
}

/** Puts recent items first. Headers appear only if both groups have items. */
export function buildPickerRows<Item extends MasterDataItem>(
  items: readonly Item[],
  recentIds: readonly string[],
): PickerRow<Item>[] {
  const recentRows = items.filter(({ id }) => recentIds.includes(id)).map(createItemRow);
  const otherRows = items.filter(({ id }) => !recentIds.includes(id)).map(createItemRow);
  if (recentRows.length === 0 || otherRows.length === 0) {
    return [...recentRows, ...otherRows];
  }
  return [
    { kind: "header", key: "recent" },
    ...recentRows,
    { kind: "header", key: "others" },
    ...otherRows,
  ];
}

function createItemRow<Item extends MasterDataItem>(item: Item): PickerRow<Item> {
  return { kind: "item", key: `item:${item.id}`, item };
}
