import type { MasterDataIndex, Plot } from "./master-data";
import { findMatchingPlotIds } from "./plot-matching";

const primaryIdCache = new WeakMap<MasterDataIndex, ReadonlyMap<string, string>>();

/** Returns the one id under which reports list all plots that denote the same land as `plotId`. */
export function getPrimaryPlotId(plotId: string, masterData: MasterDataIndex): string {
  const primaryIds = primaryIdCache.get(masterData) ?? indexPrimaryIds(masterData);
  primaryIdCache.set(masterData, primaryIds);
  return primaryIds.get(plotId) ?? plotId;
}

/** Returns the active plots, with each piece of land once. */
export function listActivePrimaryPlots(masterData: MasterDataIndex): Plot[] {
  return [...masterData.plots.values()].filter(
    (plot) => plot.active && getPrimaryPlotId(plot.id, masterData) === plot.id,
  );
}

function indexPrimaryIds(masterData: MasterDataIndex): Map<string, string> {
  const primaryIds = new Map<string, string>();
  for (const plot of masterData.plots.values()) {
    if (plot.source === "manual" && !primaryIds.has(plot.id)) {
      const duplicates = listDuplicates(plot, masterData);
      const [primaryPlot = plot] = duplicates.sort(compareByPrecedence);
      duplicates.forEach(({ id }) => primaryIds.set(id, primaryPlot.id));
    }
  }
  return primaryIds;
}

/** A manual plot that matches several imported plots is not attributed to any of them. */
function listDuplicates(manualPlot: Plot, masterData: MasterDataIndex): Plot[] {
  const matches = [...findMatchingPlotIds(manualPlot, masterData)].flatMap(
    (id) => masterData.plots.get(id) ?? [],
  );
  const manualMatches = matches.filter((plot) => plot.source === "manual");
  return matches.length - manualMatches.length > 1 ? manualMatches : matches;
}

/** Active before inactive, imported before manual, then by id, so that all devices agree. */
function compareByPrecedence(first: Plot, second: Plot): number {
  return (
    Number(second.active) - Number(first.active) ||
    Number(second.source === "file") - Number(first.source === "file") ||
    (first.id < second.id ? -1 : 1)
  );
}
