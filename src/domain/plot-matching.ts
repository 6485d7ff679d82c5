import { groupBy } from "./collections";
import type { MasterDataIndex, Plot } from "./master-data";
import type { PlotSnapshot } from "./snapshot";
import { normalizeText } from "./text";

type PlotIdentity = Pick<PlotSnapshot, "id" | "name" | "variety">;
type PlotsById = MasterDataIndex["plots"];
type PlotsByMatchKey = ReadonlyMap<string, readonly Plot[]>;

const matchKeyIndexCache = new WeakMap<PlotsById, PlotsByMatchKey>();

/** Returns all ids that denote the same land as `plot`, including its own. */
export function findMatchingPlotIds(
  plot: PlotIdentity,
  masterData: MasterDataIndex,
): ReadonlySet<string> {
  const current = masterData.plots.get(plot.id);
  const candidates = indexByMatchKey(masterData.plots).get(createMatchKey(current ?? plot)) ?? [];
  const matches = candidates.filter(
    (candidate) => current === undefined || isSameLand(current, candidate),
  );
  return new Set([plot.id, ...matches.map((match) => match.id)]);
}

/**
 * Compares two plots with the same name and variety. Devices that add a plot by hand each assign
 * an id. An imported plot whose id changes in the workbook leaves an inactive copy behind.
 */
function isSameLand(first: Plot, second: Plot): boolean {
  const isRenumbered = first.active !== second.active && first.areaHa === second.areaHa;
  return first.source === "manual" || second.source === "manual" || isRenumbered;
}

function indexByMatchKey(plots: PlotsById): PlotsByMatchKey {
  const index = matchKeyIndexCache.get(plots) ?? groupBy(plots.values(), createMatchKey);
  matchKeyIndexCache.set(plots, index);
  return index;
}

function createMatchKey(plot: PlotIdentity): string {
  return `${normalizeText(plot.name)}\n${normalizeText(plot.variety)}`;
}
