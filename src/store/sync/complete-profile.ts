import { DEFAULT_FARM_PROFILE, type FarmProfile } from "@/domain/farm-profile";
import type { Language } from "@/domain/language";
import { isEqualContent, isNewerRevision } from "@/domain/revision";

/**
 * Fills the unset fields of a profile that is about to be shared for the first time, so that it
 * cannot erase what the farm has already entered. The first device to do so sets the book language.
 */
export function completeProfile(
  profile: FarmProfile,
  remoteProfiles: readonly FarmProfile[],
  appLanguage: Language,
): FarmProfile {
  const farmProfile = remoteProfiles.reduce(
    (newest, candidate) => (isNewerRevision(candidate, newest) ? candidate : newest),
    DEFAULT_FARM_PROFILE,
  );
  const completedProfile: FarmProfile = {
    revision: profile.revision,
    name: profile.name || farmProfile.name,
    farmNo: profile.farmNo || farmProfile.farmNo,
    address: profile.address || farmProfile.address,
    hasExtraWaitingDay: profile.hasExtraWaitingDay || farmProfile.hasExtraWaitingDay,
    bookLanguage: profile.bookLanguage ?? farmProfile.bookLanguage ?? appLanguage,
  };
  // The smallest increment loses against any edit by a grower, whose revision is a timestamp.
  return isEqualContent(completedProfile, profile)
    ? profile
    : { ...completedProfile, revision: profile.revision + 1 };
}
