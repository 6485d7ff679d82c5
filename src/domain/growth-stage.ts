import { groupBy } from "./collections";
import type { PlotSnapshot } from "./snapshot";
import { getPlotSpecies, type EppoCode } from "./species";

export type GrowthScale = "pomeFruit" | "stoneFruit" | "grapevine";

/** The BBCH stages that are offered by name. A record accepts any other two-digit code too. */
const NAMED_STAGES = {
  pomeFruit: {
    "00": "dormant",
    "53": "budBurst",
    "54": "mouseEar",
    "56": "greenBud",
    "57": "pinkBud",
    "59": "balloon",
    "60": "firstFlowers",
    "65": "fullBloom",
    "69": "petalFall",
    "72": "fruitTo20Mm",
    "74": "tStage",
    "75": "halfSize",
    "81": "ripeningBegins",
    "87": "ripeForPicking",
    "93": "leafFallBegins",
  },
  stoneFruit: {
    "00": "dormant",
    "51": "budSwell",
    "53": "budBurst",
    "59": "balloon",
    "60": "firstFlowers",
    "65": "fullBloom",
    "69": "petalFall",
    "72": "shuckFall",
    "75": "halfSize",
    "81": "colouringBegins",
    "87": "ripeForPicking",
    "93": "leafFallBegins",
  },
  grapevine: {
    "00": "dormant",
    "05": "wool",
    "09": "budBurst",
    "13": "threeLeaves",
    "53": "clustersVisible",
    "57": "clustersDeveloped",
    "61": "floweringBegins",
    "65": "fullBloom",
    "71": "fruitSet",
    "75": "peaSize",
    "79": "bunchClosure",
    "81": "ripeningBegins",
    "85": "softening",
    "89": "ripe",
  },
} as const satisfies Record<GrowthScale, Record<string, string>>;

const SCALE_BY_SPECIES: Partial<Record<EppoCode, GrowthScale>> = {
  MABSD: "pomeFruit",
  PYUCO: "pomeFruit",
  CYDOB: "pomeFruit",
  PRNAV: "stoneFruit",
  PRNCE: "stoneFruit",
  PRNAR: "stoneFruit",
  PRNPS: "stoneFruit",
  PRNPN: "stoneFruit",
  PRNDO: "stoneFruit",
  VITVI: "grapevine",
};

type ValueOf<Table> = Table extends unknown ? Table[keyof Table] : never;
type StageName = ValueOf<ValueOf<typeof NAMED_STAGES>>;

/** One code can have several names if the plots follow different scales. */
export type NamedStage = { readonly code: string; readonly names: readonly StageName[] };

/** Returns the named stages of the species on `plots`, in code order. */
export function listNamedStages(plots: readonly PlotSnapshot[]): NamedStage[] {
  const scales = new Set(plots.flatMap((plot) => getGrowthScale(plot) ?? []));
  const stages = [...scales].flatMap((scale) => Object.entries<StageName>(NAMED_STAGES[scale]));
  return [...groupBy(stages, ([code]) => code)]
    .map(([code, entries]) => ({ code, names: [...new Set(entries.map(([, name]) => name))] }))
    .sort((first, second) => Number(first.code) - Number(second.code));
}

function getGrowthScale(plot: PlotSnapshot): GrowthScale | undefined {
  const species = getPlotSpecies(plot);
  return species && SCALE_BY_SPECIES[species];
}
