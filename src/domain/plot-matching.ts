import { groupBy } from "./collections";
import type { MasterDataIndex, Plot } from "./master-data";
import type { PlotSnapshot } from "./snapshot";
import { normalizeText } from "./text";

type PlotIdentity = Pick<PlotSnapshot, "id" | "name" | "variety">;
type PlotsById = MasterDataIndex["plots"];
type PlotsByMatchKey = ReadonlyMap<string, readonly Plot[]>;

const matchKeyIndexCache = new WeakMap<PlotsById, PlotsByMatchKey>();

/**
 * Returns all ids that denote the same land as `plot`, including its own. Devices that add a plot
 * by hand each assign an id, so a manual plot also matches a plot with the same name and variety.
 */
export function findMatchingPlotIds(
  plot: PlotIdentity,
  masterData: MasterDataIndex,
): ReadonlySet<string> {
  const current = masterData.plots.get(plot.id);
  const candidates = indexByMatchKey(masterData.plots).get(createMatchKey(current ?? plot)) ?? [];
  const matches =
    current?.source === "file"
      ? candidates.filter((candidate) => candidate.source === "manual")
      : candidates;
  return new Set([plot.id, ...matches.map((match) => match.id)]);
}

function indexByMatchKey(plots: PlotsById): PlotsByMatchKey {
  const index = matchKeyIndexCache.get(plots) ?? groupBy(plots.values(), createMatchKey);
  matchKeyIndexCache.set(plots, index);
  return index;
}

function createMatchKey(plot: PlotIdentity): string {
  return `${normalizeText(plot.name)}\n${normalizeText(plot.variety)}`;
}
