import { getSeason } from "@/domain/local-date";
import {
  isFarmRecord,
  recordSchema,
  type FarmRecord,
  type RecordInput,
  type Tombstone,
} from "@/domain/record";
import { createRevision, isEqualContent } from "@/domain/revision";
import { applyLocalChange } from "@/domain/sync-state";

import { runTransaction } from "../persistence/transaction";
import type { AppThunk } from "../types";
import { selectNewestVersion } from "./record-selectors";
import { entriesStored, selectLocalEntry } from "./records-slice";

/** Creates or replaces the record with `input.id`. Saving unchanged content writes nothing. */
export function saveRecord(input: RecordInput): AppThunk<Promise<FarmRecord>> {
  return runTransaction((dispatch, getState, now) => {
    const state = getState();
    const previousVersion = selectNewestVersion(state, input.id);
    const previous = previousVersion && isFarmRecord(previousVersion) ? previousVersion : undefined;
    const record = recordSchema.parse({
      ...input,
      revision: createRevision(previousVersion?.revision, now),
      season: getSeason(input.date),
      createdAt: previous?.createdAt ?? now.toISOString(),
      updatedAt: now.toISOString(),
      deviceLabel: previous?.deviceLabel ?? state.settings.deviceLabel,
    });
    if (previous !== undefined && hasEqualInput(record, previous)) {
      return previous;
    }
    dispatch(entriesStored([applyLocalChange(selectLocalEntry(state, input.id), record)]));
    return record;
  });
}

/** Replaces a record of this device with its tombstone. */
export function deleteRecord(recordId: string): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState, now) => {
    const entry = selectLocalEntry(getState(), recordId);
    const previous = selectNewestVersion(getState(), recordId);
    if (entry === undefined || previous === undefined || !isFarmRecord(previous)) {
      return;
    }
    const tombstone: Tombstone = {
      type: "tombstone",
      id: recordId,
      revision: createRevision(previous.revision, now),
      season: previous.season,
      deletedAt: now.toISOString(),
    };
    dispatch(entriesStored([applyLocalChange(entry, tombstone)]));
  });
}

function hasEqualInput(record: FarmRecord, previous: FarmRecord): boolean {
  const { revision, updatedAt } = previous;
  return isEqualContent({ ...record, revision, updatedAt }, previous);
}
