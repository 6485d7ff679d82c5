import { groupBy, sumBy } from "@/domain/collections";
import { isFarmRecord, type RecordVersion } from "@/domain/record";
import { mergeByRevision } from "@/domain/revision";
import { hashText } from "@/domain/text-hash";
import { listSeasonFileNames } from "@/exchange/season-files";

import { selectMasterData } from "../master-data/master-data-slice";
import type { RootState } from "../root-reducer";
import { selectProfile } from "../settings/profile-slice";
import { hashObject, hashSharedData, hashVersion } from "./content-hash";
import type { FileEntry } from "./linked-directory";
import { selectLocalVersions } from "./local-entries";
import { selectOtherDevices } from "./other-devices-slice";
import { selectFileProblems, selectSeasonHashes } from "./sync-slice";

export type OutdatedSeason = { readonly season: number; readonly hash: number };

/**
 * Returns the seasons whose files are missing or were built from other inputs, newest first. The
 * devices' send times are not inputs, or every send would rebuild every season.
 */
export function listOutdatedSeasons(
  state: RootState,
  entries: readonly FileEntry[],
): OutdatedSeason[] {
  const { format } = state.settings;
  const storedHashes = selectSeasonHashes(state);
  const listedNames = new Set(entries.map((entry) => entry.name));
  const versions = mergeByRevision([
    selectLocalVersions(state),
    ...selectOtherDevices(state).map((device) => device.versions),
  ]);
  const versionsBySeason = groupBy(versions.values(), (version) => version.season);
  const seasons = new Set([...versionsBySeason.keys(), ...Object.keys(storedHashes).map(Number)]);

  const outdatedSeasons: OutdatedSeason[] = [];
  const masterData = selectMasterData(state);
  const usedProductIds = new Set<string>();
  let accumulatedHash =
    hashText(format) +
    hashSharedData(selectProfile(state), { ...masterData, products: [] }) +
    sumBy(selectFileProblems(state), (problem) => hashText(problem.fileName));
  for (const season of [...seasons].sort((first, second) => first - second)) {
    const seasonVersions: RecordVersion[] = versionsBySeason.get(season) ?? [];
    const records = seasonVersions.filter(isFarmRecord);
    // The inputs accumulate: waiting periods, stock and copper totals depend on earlier seasons.
    accumulatedHash += sumBy(seasonVersions, hashVersion);
    for (const { snapshot } of records) {
      snapshot.products.forEach(({ id }) => usedProductIds.add(id));
    }
    const printedProducts = masterData.products.filter(
      ({ id, openingStock = 0 }) => usedProductIds.has(id) || openingStock > 0,
    );
    const hash = accumulatedHash + sumBy(printedProducts, hashObject);
    const hasChanged = hash !== storedHashes[season];
    const fileNames = listSeasonFileNames(format, season);
    // A season without records gets no new files, but its existing files are emptied.
    const isOutdated =
      records.length > 0
        ? hasChanged || fileNames.some((name) => !listedNames.has(name))
        : hasChanged && fileNames.some((name) => listedNames.has(name));
    if (isOutdated) {
      outdatedSeasons.unshift({ season, hash });
    }
  }
  return outdatedSeasons;
}
