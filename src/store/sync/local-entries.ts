import { createSelector } from "@reduxjs/toolkit";

import { indexById } from "@/domain/collections";
import type { Timestamp } from "@/domain/local-date";
import type { RecordVersion } from "@/domain/record";
import { isNewerRevision, mergeByRevision } from "@/domain/revision";
import { applyLocalChange, applySendSuccess, type LocalEntry } from "@/domain/sync-state";
import { createDeviceFile, type DeviceFile } from "@/exchange/device-file/device-file";

import { selectMasterData } from "../master-data/master-data-slice";
import { selectUnsentEntries } from "../records/queue-selectors";
import { selectLocalEntries } from "../records/record-selectors";
import type { RootState } from "../root-reducer";
import { selectProfile } from "../settings/profile-slice";

export const selectLocalVersions = createSelector(
  [selectLocalEntries],
  (entries): RecordVersion[] => entries.map((entry) => entry.version),
);

export function createLocalDeviceFile(
  state: RootState,
  header: Pick<DeviceFile, "deviceId" | "deviceLabel" | "writtenAt">,
): DeviceFile {
  return createDeviceFile(
    { ...header, profile: selectProfile(state), masterData: selectMasterData(state) },
    selectLocalVersions(state),
  );
}

/** Returns the `candidates` that `versions` lacks or holds in an older revision, once per id. */
export function listNewerVersions(
  candidates: readonly RecordVersion[],
  versions: readonly RecordVersion[],
): RecordVersion[] {
  const versionsById = mergeByRevision([versions]);
  return [...mergeByRevision([candidates]).values()].filter((candidate) =>
    isNewerRevision(candidate, versionsById.get(candidate.id)),
  );
}

/** Returns the entries that add `remoteVersions` from the exchange directory to the local ones. */
export function createSentEntries(
  state: RootState,
  remoteVersions: readonly RecordVersion[],
  sentAt: Timestamp,
): LocalEntry[] {
  return listNewerVersions(remoteVersions, selectLocalVersions(state)).map((version) =>
    applySendSuccess(applyLocalChange(undefined, version), sentAt),
  );
}

/** Returns the unsent entries of `batch` that were neither edited nor deleted since it was taken. */
export function listUnchangedEntries(state: RootState, batch: readonly LocalEntry[]): LocalEntry[] {
  const batchVersions = indexById(batch.map((entry) => entry.version));
  return selectUnsentEntries(state).filter(
    ({ version }) => batchVersions.get(version.id)?.revision === version.revision,
  );
}
