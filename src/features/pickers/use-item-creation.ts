import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import type { MasterDataCollection, MasterDataItem, ProductKind } from "@/domain/master-data";
import { useServices } from "@/services/services-context";

export type NewItemParams = {
  readonly collection: MasterDataCollection;
  readonly name: string;
  readonly kind?: ProductKind;
};

/**
 * Returns a function that opens the item form above the current screen. `onCreated` is called when
 * the user has returned and the new item is among `offeredItems`.
 */
export function useItemCreation(
  offeredItems: readonly MasterDataItem[],
  onCreated: (id: string) => void,
): (params: NewItemParams) => void {
  const { createUuid } = useServices();
  const newItemIdRef = useRef<string>(undefined);

  useFocusEffect(
    useCallback(() => {
      const createdItem = offeredItems.find(({ id }) => id === newItemIdRef.current);
      if (createdItem !== undefined) {
        newItemIdRef.current = undefined;
        onCreated(createdItem.id);
      }
    }, [offeredItems, onCreated]),
  );

  return function openItemForm(params) {
    const id = createUuid();
    newItemIdRef.current = id;
    router.navigate({ pathname: "/master-data/new", params: { ...params, id } });
  };
}
