import TestTube01Icon from "@hugeicons/core-free-icons/TestTube01Icon";
import Tree06Icon from "@hugeicons/core-free-icons/Tree06Icon";
import UserIcon from "@hugeicons/core-free-icons/UserIcon";
import { router } from "expo-router";

import type { MasterDataCollection, MasterDataItem } from "@/domain/master-data";
import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import type { IconSource } from "@/ui/icon";

export const COLLECTION_ICONS: Record<MasterDataCollection, IconSource> = {
  plots: Tree06Icon,
  products: TestTube01Icon,
  operators: UserIcon,
};

export function parseCollection(parameter: string | undefined): MasterDataCollection | undefined {
  return MASTER_DATA_COLLECTIONS.find((collection) => collection === parameter);
}

export function openNewItemForm(collection: MasterDataCollection): void {
  router.navigate({ pathname: "/master-data/new", params: { collection } });
}

export function countActiveItems(items: readonly MasterDataItem[]): number {
  return items.filter((item) => item.active).length;
}
