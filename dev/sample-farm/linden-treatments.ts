// Partial options of `buildSpray` and `buildFertilization`: who treats which plots, and with what.

import { OPERATORS, PLOTS, PRODUCTS } from "./linden-master-data";
import { OWN_DEVICE_LABEL } from "./sample-farm";

export const TRACTOR_DEVICE_LABEL = "Tractor";

const OWN_DEVICE = { operator: OPERATORS.one, deviceLabel: OWN_DEVICE_LABEL };
const TRACTOR_DEVICE = { operator: OPERATORS.two, deviceLabel: TRACTOR_DEVICE_LABEL };

export const APPLES = { ...OWN_DEVICE, plots: [PLOTS.lowerMeadow, PLOTS.millField] };
export const PEARS = { ...OWN_DEVICE, plots: [PLOTS.brookSide] };
export const VINES = { ...TRACTOR_DEVICE, plots: [PLOTS.churchSlope, PLOTS.stoneTerrace] };

const MORNING = { time: "06:30", waterLPerHa: 500, weather: "Dry, no wind" };
const EVENING = { time: "18:15", waterLPerHa: 400, weather: "Overcast, light breeze" };

export const SPRAYS = {
  canker: {
    ...MORNING,
    time: "10:30",
    target: "Canker",
    lines: [{ product: PRODUCTS.copper, dosePerHa: 2.5 }],
  },
  scale: {
    ...MORNING,
    time: "11:00",
    target: "Scale insects",
    lines: [{ product: PRODUCTS.paraffinOil, dosePerHa: 20 }],
  },
  springScab: {
    ...MORNING,
    target: "Scab",
    lines: [
      {
        product: PRODUCTS.dithianon,
        dosePerHa: 0.75,
        enteredDose: { value: 50, unit: "g", basis: "hl", concentrationFactor: 3 },
      },
    ],
  },
  summerScab: {
    ...MORNING,
    target: "Scab",
    lines: [
      { product: PRODUCTS.captan, dosePerHa: 1.8 },
      { product: PRODUCTS.calciumFoliar, dosePerHa: 4 },
    ],
  },
  powderyMildew: {
    ...EVENING,
    target: "Powdery mildew",
    lines: [{ product: PRODUCTS.sulphur, dosePerHa: 3.5 }],
  },
  downyMildew: {
    ...EVENING,
    target: "Downy mildew",
    lines: [
      { product: PRODUCTS.copper, dosePerHa: 2 },
      { product: PRODUCTS.sulphur, dosePerHa: 4 },
    ],
  },
  codlingMoth: {
    ...EVENING,
    target: "Codling moth",
    lines: [
      {
        product: PRODUCTS.granulosisVirus,
        dosePerHa: 0.1,
        enteredDose: { value: 100, unit: "ml", basis: "ha" },
      },
    ],
  },
  psylla: {
    ...MORNING,
    target: "Pear psylla",
    lines: [{ product: PRODUCTS.bicarbonate, dosePerHa: 5 }],
  },
  weedStrip: {
    ...MORNING,
    target: "Weeds",
    waterLPerHa: 200,
    treatedAreaPercent: 30,
    lines: [{ product: PRODUCTS.herbicide, dosePerHa: 16 }],
  },
} as const;

export const FERTILIZATIONS = {
  compost: { method: "soil", lines: [{ product: PRODUCTS.compost, dosePerHa: 600 }] },
  nitrate: { method: "fertigation", lines: [{ product: PRODUCTS.calciumNitrate, dosePerHa: 100 }] },
  urea: { method: "foliar", lines: [{ product: PRODUCTS.foliarUrea, dosePerHa: 5 }] },
} as const;
