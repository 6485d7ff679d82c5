import { farmProfileSchema, type FarmProfile } from "@/domain/farm-profile";
import { reviseFields, type FieldRevisions } from "@/domain/field-revisions";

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
  changes: Partial<Omit<FarmProfile, keyof FieldRevisions>>,
): AppThunk<Promise<void>> {
  return runTransaction((dispatch, getState, now) => {
    const profile = selectProfile(getState());
    const revisedProfile = reviseFields(profile, { ...profile, ...changes }, now);
    if (revisedProfile !== undefined) {
      dispatch(profileMerged(farmProfileSchema.parse(revisedProfile)));
    }
  });
}
