import type { RecordOfType, RecordType } from "@/domain/record";
import type { RecordIndex } from "@/domain/record-index";

export function listRecordsOldestFirst<Type extends RecordType>(
  index: RecordIndex,
  type: Type,
  season: number,
): RecordOfType<Type>[] {
  return [...index.listRecords(type, season)].reverse();
}
