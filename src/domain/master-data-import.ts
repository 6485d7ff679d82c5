import { indexById } from "./collections";
import { reviseFields } from "./field-revisions";
import type {
  ItemInput,
  MasterData,
  MasterDataCollection,
  MasterDataInput,
  MasterDataItem,
  Plot,
} from "./master-data";

export type CollectionSummary = {
  readonly fileItemCount: number;
  readonly addedNames: readonly string[];
  readonly changedNames: readonly string[];
  readonly deactivatedNames: readonly string[];
  /** More than half of the active imported items are missing, which suggests a wrong file. */
  readonly isMostlyDeactivated: boolean;
};

export type ImportSummary = Record<MasterDataCollection, CollectionSummary>;

type ImportPlan = { readonly revisedItems: MasterData; readonly summary: ImportSummary };

type ImportedItem<Item extends MasterDataItem> = ItemInput<Item> &
  Pick<MasterDataItem, "active" | "source" | "revision">;

/**
 * Upserts `input` by id and deactivates the imported items that it lacks. A key that an input item
 * lacks keeps its stored value, so details entered on a phone survive a workbook without that column.
 */
export function planImport(current: MasterData, input: MasterDataInput, now: Date): ImportPlan {
  const plots = planCollection(
    current.plots,
    clearOutdatedSpecies(current.plots, input.plots),
    now,
  );
  const products = planCollection(current.products, input.products, now);
  const operators = planCollection(current.operators, input.operators, now);
  return {
    revisedItems: { plots: plots.items, products: products.items, operators: operators.items },
    summary: { plots: plots.summary, products: products.summary, operators: operators.summary },
  };
}

function planCollection<Item extends MasterDataItem>(
  currentItems: readonly Item[],
  inputs: readonly ItemInput<Item>[],
  now: Date,
): { items: (Item | ImportedItem<Item>)[]; summary: CollectionSummary } {
  const currentById = indexById(currentItems);
  const inputIds = new Set(inputs.map((input) => input.id));

  const upsertedItems = inputs.flatMap((input) => {
    const previous = currentById.get(input.id);
    const content = { ...previous, ...input, active: true, source: "file" as const };
    return reviseFields(previous, content, now) ?? [];
  });
  const activeImportedItems = currentItems.filter((item) => item.active && item.source === "file");
  const deactivatedItems = activeImportedItems
    .filter((item) => !inputIds.has(item.id))
    .flatMap((item) => reviseFields(item, { ...item, active: false }, now) ?? []);

  return {
    items: [...upsertedItems, ...deactivatedItems],
    summary: {
      fileItemCount: inputs.length,
      addedNames: listNames(upsertedItems.filter((item) => !currentById.has(item.id))),
      changedNames: listNames(upsertedItems.filter((item) => currentById.has(item.id))),
      deactivatedNames: listNames(deactivatedItems),
      isMostlyDeactivated: deactivatedItems.length > activeImportedItems.length / 2,
    },
  };
}

/** A plot that changes from wine to fruit must not keep grapevine as its species. */
function clearOutdatedSpecies(
  currentPlots: readonly Plot[],
  inputs: readonly ItemInput<Plot>[],
): ItemInput<Plot>[] {
  const currentById = indexById(currentPlots);
  return inputs.map((input) =>
    currentById.get(input.id)?.crop === input.crop ? input : { eppoCode: undefined, ...input },
  );
}

function listNames(items: readonly { readonly name: string }[]): string[] {
  return items.map((item) => item.name);
}
