import type { Action } from "@reduxjs/toolkit";

import { MASTER_DATA_FILE_NAME } from "@/exchange/exchange-file";

import { masterDataMerged, selectLastImport } from "../master-data/master-data-slice";
import { entriesStored } from "../records/records-slice";
import type { RootState } from "../root-reducer";
import { getAppLanguage } from "../settings/app-language";
import { profileMerged, selectProfile } from "../settings/profile-slice";
import type { ScannedFile } from "./download-device-file";
import { isOwnFile, type KnownFile } from "./known-file";
import { createSentEntries } from "./local-entries";
import {
  createOtherDevice,
  listFileProblems,
  listReplacedDevices,
  mergeWithCache,
} from "./other-device-cache";
import { otherDeviceCached, otherDeviceRemoved } from "./other-devices-slice";
import { scanDirectory, type DirectoryScan } from "./scan-directory";
import type { SyncContext } from "./sync-context";
import {
  directoryScanned,
  remoteSeasonsFound,
  seasonHashesInvalidated,
  selectKnownFiles,
} from "./sync-slice";

/** `state` contains everything that `scan` found, even if storage is too full to keep it. */
export type PullResult = { readonly scan: DirectoryScan; readonly state: RootState };

/** Reads the changed device files and merges them. It writes nothing to the exchange directory. */
export async function pullChanges(context: SyncContext): Promise<PullResult> {
  const scan = await scanDirectory(context, selectKnownFiles(context.getState()));
  const mergedState = await mergeScan(context, scan);
  if (context.hasStorageFailed()) {
    return { scan, state: mergedState };
  }
  // A second transaction, so that a cache is removed only after its replacement was stored.
  const state = await context.tryCommit((dispatch, getState) => {
    for (const { deviceId } of listReplacedDevices(getState(), selectKnownFiles(getState()))) {
      dispatch(otherDeviceRemoved(deviceId));
    }
  });
  return { scan, state };
}

function mergeScan(
  { deviceId, deviceLabel, services, tryCommit }: SyncContext,
  scan: DirectoryScan,
): Promise<RootState> {
  return tryCommit((dispatch, getState, now) => {
    const knownFiles = scan.deviceFiles.map((file) => file.knownFile);
    for (const file of scan.deviceFiles) {
      listMergeActions(getState(), file, deviceId, now).forEach((action) => dispatch(action));
    }
    const versions = scan.deviceFiles.flatMap((file) => file.versions ?? []);
    dispatch(remoteSeasonsFound(versions.map((version) => version.season)));

    const state = getState();
    const profile = selectProfile(state);
    if (profile.bookLanguage === undefined) {
      // Without a new revision, this default loses against a grower's choice on any device.
      dispatch(
        profileMerged({ ...profile, bookLanguage: getAppLanguage(state.settings, services) }),
      );
    }
    // Another device may have built the season files while this device's records were unavailable.
    if (!containsLatestUpload(state, knownFiles)) {
      dispatch(seasonHashesInvalidated({ firstSeason: 0 }));
    }
    dispatch(
      directoryScanned({
        knownFiles,
        fileProblems: listFileProblems(state, knownFiles, { deviceId, deviceLabel }),
        outdatedImportVersion: findOutdatedImportVersion(state, scan),
      }),
    );
  });
}

function listMergeActions(
  state: RootState,
  file: ScannedFile,
  deviceId: string,
  now: Date,
): Action[] {
  const { knownFile, content, versions } = file;
  const actions: Action[] = content
    ? [masterDataMerged(content.masterData), profileMerged(content.profile)]
    : [];
  const device = createOtherDevice(file);
  if (versions !== undefined && isOwnFile(knownFile, deviceId)) {
    actions.push(entriesStored(createSentEntries(state, versions, now.toISOString())));
  } else if (device !== undefined) {
    actions.push(otherDeviceCached(mergeWithCache(state, device)));
  }
  return actions;
}

/** False if this device's file is missing, unreadable, reverted or replaced by another device's. */
function containsLatestUpload(state: RootState, knownFiles: readonly KnownFile[]): boolean {
  return state.sync.uploadedHashes.some((hash) =>
    knownFiles.some((file) => file.contentHash === hash),
  );
}

function findOutdatedImportVersion(
  state: RootState,
  { entries }: DirectoryScan,
): string | undefined {
  const importedVersion = selectLastImport(state)?.fileVersion;
  const entry = entries.find(({ name }) => name.toLowerCase() === MASTER_DATA_FILE_NAME);
  return entry === undefined || entry.version === importedVersion ? undefined : importedVersion;
}
