import { reviseFields } from "@/domain/field-revisions";
import {
  masterDataSchema,
  type ItemInput,
  type MasterDataCollection,
  type MasterDataItem,
} from "@/domain/master-data";

import { runTransaction } from "../persistence/transaction";
import { selectMasterDataIndex } from "../records/record-selectors";
import type { AppThunk } from "../types";
import { masterDataMerged } from "./master-data-slice";

const changedItemsSchema = masterDataSchema.partial();

/** Creates a manual item, or replaces the fields of the item with `input.id`. */
export function saveItem<Collection extends MasterDataCollection>(
  collection: Collection,
  input: ItemInput<MasterDataItem<Collection>>,
): AppThunk<Promise<void>> {
  return updateItem(collection, input.id, (previous) => ({
    ...input,
    active: previous?.active ?? true,
    source: previous?.source ?? "manual",
  }));
}

export function setItemActive(
  collection: MasterDataCollection,
  itemId: string,
  active: boolean,
): AppThunk<Promise<void>> {
  return updateItem(collection, itemId, (previous) => ({ ...previous, active }));
}

function updateItem(
  collection: MasterDataCollection,
  itemId: string,
  createContent: (previous: MasterDataItem | undefined) => Record<string, unknown>,
): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState, now) => {
    const previous = selectMasterDataIndex(getState())[collection].get(itemId);
    const item = reviseFields(previous, createContent(previous), now);
    if (item !== undefined) {
      dispatch(masterDataMerged(changedItemsSchema.parse({ [collection]: [item] })));
    }
  });
}
