import type { Crop } from "./master-data";

/** The EPPO codes of the supported species, in the order in which forms offer them. */
export const EPPO_CODES = [
  "MABSD",
  "VITVI",
  "PYUCO",
  "CYDOB",
  "PRNAV",
  "PRNCE",
  "PRNAR",
  "PRNPS",
  "PRNPN",
  "PRNDO",
  "ATIDE",
  "FRAAN",
  "RUBID",
  "VACCO",
  "RIBNI",
  "RIBRU",
  "CSNSA",
  "IUGRE",
  "CYLAV",
  "OLVEU",
] as const;

export type EppoCode = (typeof EPPO_CODES)[number];

const GRAPEVINE: EppoCode = "VITVI";

export function getSpeciesCrop(eppoCode: EppoCode): Crop {
  return eppoCode === GRAPEVINE ? "wine" : "fruit";
}

/** A wine plot is always grapevine. The species of a fruit plot can be unknown. */
export function getPlotSpecies(plot: {
  readonly crop: Crop;
  readonly eppoCode?: EppoCode;
}): EppoCode | undefined {
  return plot.crop === "wine" ? GRAPEVINE : plot.eppoCode;
}
