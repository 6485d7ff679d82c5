import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import isDeepEqual from "fast-deep-equal";

import type { FarmBook } from "@/domain/farm-book";
import { indexMasterData } from "@/domain/master-data";
import {
  isFarmRecord,
  type FarmRecord,
  type RecordType,
  type RecordVersion,
} from "@/domain/record";
import {
  createRecordIndex,
  createRecordPartition,
  type RecordIndex,
  type RecordPartition,
} from "@/domain/record-index";
import { isNewerRevision, mergeByRevision } from "@/domain/revision";
import type { LocalEntry, SyncState } from "@/domain/sync-state";

import { selectMasterData } from "../master-data/master-data-slice";
import type { RootState } from "../root-reducer";
import { selectProfile } from "../settings/profile-slice";
import { selectOtherDevices } from "../sync/other-devices-slice";
import type { RecordDraft } from "./drafts-slice";
import type { RecordShard } from "./record-shards";
import { selectLocalEntry, selectShards } from "./records-slice";

type VersionsById = ReadonlyMap<string, RecordVersion>;

type MergedShard = {
  /** The shard's records, except those of which another device has a newer version. */
  readonly partition: RecordPartition;
  /** The ids of which another device has an older or equal version. A restore causes these. */
  readonly supersededRemoteIds: readonly string[];
};

const selectRemoteVersions = createSelector([selectOtherDevices], (devices): VersionsById =>
  mergeByRevision(devices.map((device) => device.versions)),
);

// Memoized per shard, so a save reprocesses one shard instead of the farm's history.
const mergeShard = weakMapMemoize(
  (shard: RecordShard, remoteVersions: VersionsById): MergedShard => {
    const versions = Object.values(shard)
      .map((entry) => entry.version)
      .filter((version) => pickNewest(version, remoteVersions.get(version.id)) === version);
    return {
      partition: createRecordPartition(versions.filter(isFarmRecord)),
      supersededRemoteIds: versions.map(({ id }) => id).filter((id) => remoteVersions.has(id)),
    };
  },
);

const selectMergedShards = createSelector(
  [selectShards, selectRemoteVersions],
  (shards, remoteVersions) => shards.map((shard) => mergeShard(shard, remoteVersions)),
);

const selectSupersededRemoteIds = createSelector(
  [selectMergedShards],
  (shards) => shards.flatMap((shard) => shard.supersededRemoteIds),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

const selectRemotePartition = createSelector(
  [selectRemoteVersions, selectSupersededRemoteIds],
  (remoteVersions, supersededIds) => {
    const excludedIds = new Set(supersededIds);
    return createRecordPartition(
      [...remoteVersions.values()].filter(isFarmRecord).filter(({ id }) => !excludedIds.has(id)),
    );
  },
);

const selectRecordIndex = createSelector(
  [selectMergedShards, selectRemotePartition],
  (shards, remotePartition): RecordIndex =>
    createRecordIndex([remotePartition, ...shards.map((shard) => shard.partition)]),
);

export const selectMasterDataIndex = createSelector([selectMasterData], indexMasterData);

export const selectFarmBook = createSelector(
  [selectRecordIndex, selectMasterDataIndex, selectProfile],
  (recordIndex, masterData, profile): FarmBook => ({ ...recordIndex, masterData, profile }),
);

export const selectLocalEntries = createSelector([selectShards], (shards): LocalEntry[] =>
  shards.flatMap((shard) => Object.values(shard)),
);

export function selectNewestVersion(state: RootState, recordId: string): RecordVersion | undefined {
  const localVersion = selectLocalEntry(state, recordId)?.version;
  return pickNewest(localVersion, selectRemoteVersions(state).get(recordId));
}

/** Returns the record of any device, or undefined if it is unknown or deleted. */
export function selectRecord(state: RootState, recordId: string): FarmRecord | undefined {
  const version = selectNewestVersion(state, recordId);
  return version !== undefined && isFarmRecord(version) ? version : undefined;
}

/** Returns undefined for a record of another device. Such a record is read-only. */
export function selectSyncState(state: RootState, recordId: string): SyncState | undefined {
  const entry = selectLocalEntry(state, recordId);
  return entry?.version === selectNewestVersion(state, recordId) ? entry?.syncState : undefined;
}

/** A draft whose record exists was saved just before the process ended, and is ignored. */
export function selectDraft(state: RootState, type: RecordType): RecordDraft | undefined {
  return Object.values(state.drafts).findLast(
    (draft) => draft.type === type && selectLocalEntry(state, draft.recordId) === undefined,
  );
}

function pickNewest(
  localVersion: RecordVersion | undefined,
  remoteVersion: RecordVersion | undefined,
): RecordVersion | undefined {
  return remoteVersion && isNewerRevision(remoteVersion, localVersion)
    ? remoteVersion
    : localVersion;
}
