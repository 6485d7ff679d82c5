import { weakMapMemoize } from "@reduxjs/toolkit";

import { groupBy } from "./collections";
import type { MasterDataIndex } from "./master-data";
import type { PlotSnapshot } from "./snapshot";
import { normalizeText } from "./text";

type PlotIdentity = Pick<PlotSnapshot, "id" | "name" | "variety">;

/** Returns a key that is equal for plots with the same name and variety. */
export const getPlotMatchKey = weakMapMemoize(
  (plot: Omit<PlotIdentity, "id">): string =>
    `${normalizeText(plot.name)}\n${normalizeText(plot.variety)}`,
);

const indexByMatchKey = weakMapMemoize((plots: MasterDataIndex["plots"]) =>
  groupBy(plots.values(), getPlotMatchKey),
);

/**
 * Returns all ids that denote the same land as `plot`, including its own. Devices that add a plot
 * by hand each assign an id, so a manual plot also matches a plot with the same name and variety.
 */
export function findMatchingPlotIds(
  plot: PlotIdentity,
  masterData: MasterDataIndex,
): ReadonlySet<string> {
  const current = masterData.plots.get(plot.id);
  const candidates = indexByMatchKey(masterData.plots).get(getPlotMatchKey(current ?? plot)) ?? [];
  const matches =
    current?.source === "file"
      ? candidates.filter((candidate) => candidate.source === "manual")
      : candidates;
  return new Set([plot.id, ...matches.map((match) => match.id)]);
}

export type PlotMatcher = {
  /** Every matching snapshot has one of these as its id or as its match key. */
  readonly lookupKeys: readonly string[];
  readonly isMatch: (snapshot: PlotIdentity) => boolean;
};

/**
 * Recognizes `plot` in the snapshots of records. After a plot was renumbered, renamed or
 * deactivated, its id no longer identifies the land, and the recorded name and variety decide too.
 */
export function createPlotMatcher(plot: PlotIdentity, masterData: MasterDataIndex): PlotMatcher {
  const ids = findMatchingPlotIds(plot, masterData);
  const matchKeys = new Set(
    [plot, masterData.plots.get(plot.id) ?? plot].map((item) => getPlotMatchKey(item)),
  );
  return {
    lookupKeys: [...ids, ...matchKeys],
    isMatch: (snapshot) =>
      ids.has(snapshot.id) ||
      (matchKeys.has(getPlotMatchKey(snapshot)) &&
        !(hasReliableId(snapshot, masterData) && hasReliableId(plot, masterData))),
  };
}

/** Two such plots are different land even if their names and varieties are equal. */
function hasReliableId(plot: PlotIdentity, masterData: MasterDataIndex): boolean {
  const current = masterData.plots.get(plot.id);
  return (
    current?.source === "file" &&
    current.active &&
    getPlotMatchKey(current) === getPlotMatchKey(plot)
  );
}
