import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { isUnsent, type LocalEntry } from "@/domain/sync-state";

import type { RootState } from "../root-reducer";
import type { RecordShard } from "./record-shards";
import { selectShards } from "./records-slice";

const listUnsentEntries = weakMapMemoize((shard: RecordShard): LocalEntry[] =>
  Object.values(shard).filter(isUnsent),
);

export const selectUnsentEntries = createSelector([selectShards], (shards): LocalEntry[] =>
  shards.flatMap((shard) => listUnsentEntries(shard)),
);

export function selectUnsentCount(state: RootState): number {
  return selectUnsentEntries(state).length;
}
