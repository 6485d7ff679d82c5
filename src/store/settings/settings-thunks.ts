import { farmProfileSchema, type FarmProfile } from "@/domain/farm-profile";
import { createRevision, isEqualContent } from "@/domain/revision";

import { commitAction, runTransaction } from "../persistence/transaction";
import type { AppThunk } from "../types";
import { profileMerged, selectProfile } from "./profile-slice";
import { settingsChanged, type DeviceSettings } from "./settings-slice";

/** `deviceLabel` is excluded because it names the device file; `renameDevice` changes it. */
export function updateSettings(
  changes: Partial<Omit<DeviceSettings, "deviceLabel">>,
): AppThunk<Promise<void>> {
  return commitAction(settingsChanged(changes));
}

export function updateProfile(
  changes: Partial<Omit<FarmProfile, "revision">>,
): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState, now) => {
    const profile = selectProfile(getState());
    const changedProfile = farmProfileSchema.parse({ ...profile, ...changes });
    if (!isEqualContent(changedProfile, profile)) {
      const revision = createRevision(profile.revision, now);
      dispatch(profileMerged({ ...changedProfile, revision }));
    }
  });
}
