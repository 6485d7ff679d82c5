import { createSlice, current, freeze, type PayloadAction } from "@reduxjs/toolkit";

import type { LocalEntry } from "@/domain/sync-state";

import { findShardIndex, upsertEntries, type RecordShard } from "./record-shards";

const initialState: RecordShard[] = [];

/** The records and tombstones of this device, of all four record types. */
export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    // Immer would create a proxy for every shard that is searched, and traverse an unfrozen result.
    entriesStored: (state, action: PayloadAction<readonly LocalEntry[]>): RecordShard[] =>
      action.payload.length === 0 ? state : freeze(upsertEntries(current(state), action.payload)),
  },
  selectors: {
    selectShards: (shards): readonly RecordShard[] => shards,
    selectLocalEntry: (shards, recordId: string): LocalEntry | undefined =>
      shards[findShardIndex(shards, recordId)]?.[recordId],
  },
});

export const { entriesStored } = recordsSlice.actions;
export const { selectShards, selectLocalEntry } = recordsSlice.selectors;
