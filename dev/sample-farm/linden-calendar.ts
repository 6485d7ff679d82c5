import { addCalendarDays } from "@/domain/local-date";
import type { FertilizationRecord, HarvestDelivery, SprayRecord } from "@/domain/record";
import type { PlotRecord } from "@/domain/season-report/plot-records";

import { buildFertilization, buildHarvestDelivery, buildSpray } from "../record-builders";
import { PLOTS } from "./linden-master-data";
import { APPLES, FERTILIZATIONS, PEARS, SPRAYS, VINES } from "./linden-treatments";

const KG_PER_CONTAINER = 310;
const DAYS_BETWEEN_DELIVERIES = 2;

/** Month and day, plots, spray, BBCH stage. */
const SPRAY_CALENDAR = [
  ["03-12", APPLES, SPRAYS.canker, "53"],
  ["03-14", PEARS, SPRAYS.canker, "53"],
  ["03-22", APPLES, SPRAYS.scale, "54"],
  ["03-24", PEARS, SPRAYS.scale, "54"],
  ["04-02", APPLES, SPRAYS.springScab, "57"],
  ["04-11", APPLES, SPRAYS.springScab, "60"],
  ["04-19", APPLES, SPRAYS.powderyMildew, "65"],
  ["04-27", APPLES, SPRAYS.springScab, "69"],
  ["04-29", PEARS, SPRAYS.summerScab, "69"],
  ["05-02", VINES, SPRAYS.powderyMildew, "13"],
  ["05-06", APPLES, SPRAYS.weedStrip, undefined],
  ["05-14", VINES, SPRAYS.downyMildew, "53"],
  ["05-16", APPLES, SPRAYS.summerScab, "72"],
  ["05-20", PEARS, SPRAYS.psylla, "72"],
  ["05-26", VINES, SPRAYS.downyMildew, "57"],
  ["05-29", APPLES, SPRAYS.codlingMoth, "72"],
  ["06-07", VINES, SPRAYS.downyMildew, "65"],
  ["06-12", APPLES, SPRAYS.summerScab, "74"],
  ["06-15", PEARS, SPRAYS.summerScab, "74"],
  ["06-20", VINES, SPRAYS.downyMildew, "71"],
  ["06-28", APPLES, SPRAYS.powderyMildew, "75"],
  ["07-04", VINES, SPRAYS.downyMildew, "75"],
  ["07-08", PEARS, SPRAYS.codlingMoth, "75"],
  ["07-13", APPLES, SPRAYS.summerScab, "75"],
  ["07-20", VINES, SPRAYS.downyMildew, "79"],
  ["07-24", APPLES, SPRAYS.codlingMoth, "75"],
  ["11-08", APPLES, SPRAYS.canker, "93"],
] as const;

/** Month and day, plots, fertilization. */
const FERTILIZATION_CALENDAR = [
  ["03-28", APPLES, FERTILIZATIONS.nitrate],
  ["04-05", PEARS, FERTILIZATIONS.nitrate],
  ["04-15", VINES, FERTILIZATIONS.compost],
  ["05-04", APPLES, FERTILIZATIONS.nitrate],
  ["06-05", APPLES, FERTILIZATIONS.nitrate],
  ["10-16", APPLES, FERTILIZATIONS.urea],
] as const;

export const FRUIT_DELIVERY = { receiver: "Coop A", quality: "Class I" };
const GRAPE_DELIVERY = { receiver: "Valley Winery", deviceLabel: VINES.deviceLabel };

/** Month and day of the first delivery, delivery fields, kg of each delivery. */
const HARVEST_CALENDAR = [
  ["08-12", { ...FRUIT_DELIVERY, plot: PLOTS.brookSide }, [5580, 6240, 4930]],
  ["08-22", { ...FRUIT_DELIVERY, plot: PLOTS.lowerMeadow }, [14260, 17980, 16740, 15190]],
  ["09-10", { ...GRAPE_DELIVERY, plot: PLOTS.stoneTerrace, brix: 21.4 }, [2350, 1840]],
  ["09-18", { ...FRUIT_DELIVERY, plot: PLOTS.millField }, [17360, 18910, 15500]],
  ["10-03", { ...GRAPE_DELIVERY, plot: PLOTS.churchSlope, brix: 22.1 }, [3720, 3410]],
] as const;

/** Returns the sprays, fertilizations and deliveries of a complete season. */
export function buildCalendarRecords(season: number): PlotRecord[] {
  return [...buildSprays(season), ...buildFertilizations(season), ...buildDeliveries(season)];
}

function buildSprays(season: number): SprayRecord[] {
  // Each season omits other sprays, so that the seasons' totals differ.
  return SPRAY_CALENDAR.filter((_, index) => (index + season) % 9 !== 0).map(
    ([monthDay, plots, spray, bbchStage]) =>
      buildSpray({ ...plots, ...spray, bbchStage, date: `${season}-${monthDay}` }),
  );
}

function buildFertilizations(season: number): FertilizationRecord[] {
  return FERTILIZATION_CALENDAR.map(([monthDay, plots, fertilization]) =>
    buildFertilization({ ...plots, ...fertilization, date: `${season}-${monthDay}` }),
  );
}

function buildDeliveries(season: number): HarvestDelivery[] {
  const yieldFactor = 0.9 + (season % 4) * 0.05;
  return HARVEST_CALENDAR.flatMap(([monthDay, fields, quantitiesKg]) =>
    quantitiesKg.map((quantityKg, index) => ({
      ...fields,
      date: addCalendarDays(`${season}-${monthDay}`, index * DAYS_BETWEEN_DELIVERIES),
      quantityKg: Math.round(quantityKg * yieldFactor),
    })),
  ).map((fields, index) =>
    buildHarvestDelivery({
      ...fields,
      noteNo: `0${401 + index}`,
      containers: Math.ceil(fields.quantityKg / KG_PER_CONTAINER),
    }),
  );
}
