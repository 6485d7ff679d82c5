import { z } from "zod";

import { operatorSchema, plotSchema, productSchema, type MasterDataIndex } from "./master-data";
import { isEqualContent } from "./revision";

const ITEM_METADATA = {
  active: true,
  source: true,
  revision: true,
  baseRevision: true,
  fieldRevisions: true,
} as const;

const plotSnapshotSchema = plotSchema.omit({ ...ITEM_METADATA, plantingYear: true });
const productSnapshotSchema = productSchema.omit({ ...ITEM_METADATA, openingStock: true });
const operatorSnapshotSchema = operatorSchema.omit(ITEM_METADATA);

/** The master data that a record used, as it was when the record first referenced it. */
export const snapshotSchema = z.object({
  plots: z.array(plotSnapshotSchema),
  products: z.array(productSnapshotSchema),
  operators: z.array(operatorSnapshotSchema),
});

export type PlotSnapshot = z.infer<typeof plotSnapshotSchema>;
export type ProductSnapshot = z.infer<typeof productSnapshotSchema>;
export type OperatorSnapshot = z.infer<typeof operatorSnapshotSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;

export const EMPTY_SNAPSHOT: Snapshot = { plots: [], products: [], operators: [] };

export type SnapshotReferences = {
  readonly plotIds?: readonly string[];
  readonly productIds?: readonly string[];
  readonly operatorIds?: readonly string[];
};

type Identified = { readonly id: string };

/** Items in `retainedSnapshot` keep their values. Other items are copied from `masterData`. */
export function createSnapshot(
  { plotIds = [], productIds = [], operatorIds = [] }: SnapshotReferences,
  masterData: MasterDataIndex,
  retainedSnapshot?: Snapshot,
): Snapshot {
  return snapshotSchema.parse({
    plots: lookUpItems(plotIds, masterData.plots, retainedSnapshot?.plots),
    products: lookUpItems(productIds, masterData.products, retainedSnapshot?.products),
    operators: lookUpItems(operatorIds, masterData.operators, retainedSnapshot?.operators),
  });
}

/** Replaces each item with its current values. An item that `masterData` lacks is retained. */
export function refreshSnapshot(snapshot: Snapshot, masterData: MasterDataIndex): Snapshot {
  return snapshotSchema.parse({
    plots: snapshot.plots.map((plot) => masterData.plots.get(plot.id) ?? plot),
    products: snapshot.products.map((product) => masterData.products.get(product.id) ?? product),
    operators: snapshot.operators.map(
      (operator) => masterData.operators.get(operator.id) ?? operator,
    ),
  });
}

/** Returns the names of the items that `refreshSnapshot` would change. */
export function listChangedItemNames(snapshot: Snapshot, masterData: MasterDataIndex): string[] {
  const currentItems = listItems(refreshSnapshot(snapshot, masterData));
  return listItems(snapshot)
    .filter((item, index) => !isEqualContent(item, currentItems[index]))
    .map((item) => item.name);
}

/** The record schema guarantees that a snapshot contains every id that its record references. */
export function getSnapshotItem<Item extends Identified>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) {
    throw new Error(`Snapshot has no item with id "${id}"`);
  }
  return item;
}

function listItems({ plots, products, operators }: Snapshot): { readonly name: string }[] {
  return [...plots, ...products, ...operators];
}

function lookUpItems(
  ids: readonly string[],
  currentItems: ReadonlyMap<string, Identified>,
  retainedItems: readonly Identified[] = [],
): (Identified | undefined)[] {
  return ids.map((id) => retainedItems.find((item) => item.id === id) ?? currentItems.get(id));
}
