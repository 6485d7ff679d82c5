import type { Plot, Product } from "@/domain/master-data";
import type { DeviceSeed } from "@dev/seed-device";

import {
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createOtherDeviceFile,
  createSpray,
  LOWER_MEADOW,
  MILL_FIELD,
  OPERATOR_ONE,
  SULPHUR,
} from "./fixtures";

const operator = { ...OPERATOR_ONE, certificateNo: undefined };
const millField: Plot = { ...MILL_FIELD, eppoCode: undefined, parcelNo: undefined };
const churchSlope: Plot = { ...CHURCH_SLOPE, parcelNo: undefined };
const captan: Product = { ...CAPTAN, maxApplicationCount: 1 };
const sulphur: Product = { ...SULPHUR, registrationNo: undefined, waitingDays: undefined };
const copper: Product = {
  ...CAPTAN,
  id: "106",
  name: "Copper Oxychloride 50",
  copperPercent: 50,
  maxDosePerHa: 6,
};

const captanSpray = { operator, lines: [{ product: captan, dosePerHa: 1.8 }] };

/** A device whose season 2026 has every kind of audit finding. */
export const AUDIT_FINDINGS_SEED: DeviceSeed = {
  masterData: {
    plots: [LOWER_MEADOW, millField, churchSlope],
    products: [captan, sulphur, copper],
    operators: [operator],
  },
  sentRecords: [
    createSpray({ ...captanSpray, plots: [LOWER_MEADOW, millField] }),
    createSpray({
      operator,
      date: "2026-07-20",
      plots: [millField],
      lines: [{ product: sulphur, dosePerHa: 3 }],
    }),
    createSpray({
      operator,
      date: "2026-05-14",
      plots: [churchSlope],
      lines: [{ product: copper, dosePerHa: 57 }],
    }),
    createDelivery(),
  ],
  otherDeviceFiles: [
    createOtherDeviceFile([
      createSpray({ ...captanSpray, deviceLabel: "Tractor" }),
      createDelivery({ deviceLabel: "Tractor" }),
    ]),
  ],
};
