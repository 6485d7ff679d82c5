import { DEFAULT_FARM_PROFILE, type FarmProfile } from "@/domain/farm-profile";
import type { MasterData } from "@/domain/master-data";
import type { FarmRecord } from "@/domain/record";
import { applyLocalChange, applySendSuccess } from "@/domain/sync-state";
import { listRecordVersions, type DeviceFile } from "@/exchange/device-file/device-file";
import type { AppServices } from "@/services/app-services";
import { masterDataMerged } from "@/store/master-data/master-data-slice";
import { openAppStore } from "@/store/open-app-store";
import { runTransaction } from "@/store/persistence/transaction";
import { entriesStored } from "@/store/records/records-slice";
import { profileMerged } from "@/store/settings/profile-slice";
import { settingsChanged, type DeviceSettings } from "@/store/settings/settings-slice";
import { getLinkedDirectory } from "@/store/sync/linked-directory";
import { otherDeviceCached } from "@/store/sync/other-devices-slice";
import { linkChanged } from "@/store/sync/sync-slice";
import type { AppStore } from "@/store/types";

import { MEMORY_PROVIDER_ID } from "./fakes/memory-provider";

export const SEED_DIRECTORY_PATH = "/FarmRecords";

/** The stored state of a device that has completed onboarding. */
export type DeviceSeed = {
  readonly profile?: Partial<FarmProfile>;
  readonly settings?: Partial<DeviceSettings>;
  readonly masterData?: Partial<MasterData>;
  readonly sentRecords?: readonly FarmRecord[];
  readonly pendingRecords?: readonly FarmRecord[];
  /** Stored in the cache of other devices. */
  readonly otherDeviceFiles?: readonly DeviceFile[];
  /** Signs in to the in-memory provider and links `SEED_DIRECTORY_PATH`. */
  readonly isLinked?: boolean;
};

/** Writes `seed` to the device's storage through the real store. No remote file is written. */
export async function seedDevice(services: AppServices, seed: DeviceSeed): Promise<AppStore> {
  const {
    profile,
    settings,
    masterData = {},
    sentRecords = [],
    pendingRecords = [],
    otherDeviceFiles = [],
  } = seed;
  const store = await openAppStore(services);
  await store.dispatch(
    runTransaction((dispatch) => {
      dispatch(
        settingsChanged({ isOnboardingComplete: true, deviceLabel: "Orchard", ...settings }),
      );
      dispatch(masterDataMerged(masterData));
      dispatch(
        entriesStored([
          ...sentRecords.map((record) =>
            applySendSuccess(applyLocalChange(undefined, record), record.updatedAt),
          ),
          ...pendingRecords.map((record) => applyLocalChange(undefined, record)),
        ]),
      );
      for (const file of otherDeviceFiles) {
        const { deviceId, deviceLabel, writtenAt } = file;
        dispatch(
          otherDeviceCached({
            deviceId,
            deviceLabel,
            writtenAt,
            fileName: `records-${deviceLabel}.json`,
            fileVersion: "seed",
            versions: listRecordVersions(file),
          }),
        );
      }
      if (profile !== undefined) {
        dispatch(profileMerged({ ...DEFAULT_FARM_PROFILE, revision: 1, ...profile }));
      }
      if (seed.isLinked) {
        dispatch(
          linkChanged({ providerId: MEMORY_PROVIDER_ID, directoryPath: SEED_DIRECTORY_PATH }),
        );
      }
    }),
  );
  if (seed.isLinked) {
    await getLinkedDirectory(store.getState(), services).syncFolder.signIn();
  }
  return store;
}
