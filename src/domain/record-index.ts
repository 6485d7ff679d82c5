import { groupBy } from "./collections";
import type { FarmRecord, RecordOfType, RecordType } from "./record";
import { compareCodeUnits } from "./text";

/** Read access to the records of all devices. Deleted records are absent. */
export type RecordIndex = {
  /** Returns the seasons that have records, newest first. */
  readonly listSeasons: () => readonly number[];
  /** Returns the records of one type and season, newest first. The result is cached. */
  readonly listRecords: <Type extends RecordType>(
    type: Type,
    season: number,
  ) => readonly RecordOfType<Type>[];
};

/** A subset of the records, grouped by season. An unchanged partition is reused by the next index. */
export type RecordPartition = ReadonlyMap<number, readonly FarmRecord[]>;

export function createRecordPartition(records: readonly FarmRecord[]): RecordPartition {
  return groupBy(records, (record) => record.season);
}

/** No record id may occur twice in `partitions`. A season is sorted only when it is requested. */
export function createRecordIndex(partitions: readonly RecordPartition[]): RecordIndex {
  const cachedLists = new Map<string, readonly FarmRecord[]>();
  let cachedSeasons: readonly number[] | undefined;

  function listSeasons(): readonly number[] {
    cachedSeasons ??= [...new Set(partitions.flatMap((partition) => [...partition.keys()]))].sort(
      (first, second) => second - first,
    );
    return cachedSeasons;
  }

  function listRecords<Type extends RecordType>(
    type: Type,
    season: number,
  ): readonly RecordOfType<Type>[] {
    const cacheKey = `${type}:${season}`;
    const records =
      cachedLists.get(cacheKey) ??
      partitions
        .flatMap((partition) => partition.get(season) ?? [])
        .filter((record) => record.type === type)
        .sort(compareNewestFirst);
    cachedLists.set(cacheKey, records);
    return records as readonly RecordOfType<Type>[];
  }

  return { listSeasons, listRecords };
}

/** Orders by date, then by spray time, creation time and id, so all devices agree on the order. */
export function compareNewestFirst(first: FarmRecord, second: FarmRecord): number {
  return (
    compareCodeUnits(second.date, first.date) ||
    compareCodeUnits(getTime(second), getTime(first)) ||
    compareCodeUnits(second.createdAt, first.createdAt) ||
    compareCodeUnits(second.id, first.id)
  );
}

function getTime(record: FarmRecord): string {
  return record.type === "spray" ? record.time : "";
}
