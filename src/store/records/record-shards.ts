import type { LocalEntry } from "@/domain/sync-state";

/** A shard whose JSON has reached this length receives no new records. */
const FULL_SHARD_LENGTH = 64_000;

/** Entries by record id. An entry stays in the shard that it was created in. */
export type RecordShard = Readonly<Record<string, LocalEntry>>;

/** Returns -1 if no shard has `recordId`. Recent shards are searched first. */
export function findShardIndex(shards: readonly RecordShard[], recordId: string): number {
  return shards.findLastIndex((shard) => Object.hasOwn(shard, recordId));
}

/** Replaces or appends `entries`, which have distinct ids. Untouched shards keep their reference. */
export function upsertEntries(
  shards: readonly RecordShard[],
  entries: readonly LocalEntry[],
): RecordShard[] {
  const changedShards = new Map<number, Record<string, LocalEntry>>();
  let lastShardIndex = Math.max(shards.length - 1, 0);
  let lastShardLength = JSON.stringify(shards[lastShardIndex] ?? {}).length;

  for (const entry of entries) {
    let shardIndex = findShardIndex(shards, entry.version.id);
    if (shardIndex === -1) {
      if (lastShardLength >= FULL_SHARD_LENGTH) {
        lastShardIndex += 1;
        lastShardLength = 0;
      }
      shardIndex = lastShardIndex;
      lastShardLength += JSON.stringify(entry).length;
    }
    const changedShard = changedShards.get(shardIndex) ?? { ...shards[shardIndex] };
    changedShard[entry.version.id] = entry;
    changedShards.set(shardIndex, changedShard);
  }

  const nextShards = [...shards];
  for (const [shardIndex, shard] of changedShards) {
    nextShards[shardIndex] = shard;
  }
  return nextShards;
}
