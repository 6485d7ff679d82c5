// Compares the files that a send rewrites with the files whose content really changed.

import { operatorSchema, plotSchema, productSchema } from "@/domain/master-data";
import { buildSeasonFiles } from "@/exchange/season-files";
import { masterDataMerged } from "@/store/master-data/master-data-slice";
import { commitAction } from "@/store/persistence/transaction";
import { updateProfile } from "@/store/settings/settings-thunks";
import { createSeasonExport } from "@/store/sync/create-season-export";
import {
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
  SULPHUR,
} from "@test/support/fixtures";
import { openWorkbook } from "@test/support/season-output";
import { createFarmWithSentSpray, measureSend } from "@test/support/sync-farm";

const SEASONS = [2025, 2026];

const USED_PLOT = { ...LOWER_MEADOW, variety: "", eppoCode: undefined, parcelNo: undefined };
const EARLY_PRODUCT = { ...CAPTAN, registrationNo: undefined };
const LATE_PRODUCT = { ...SULPHUR, registrationNo: undefined };
const UNUSED_PRODUCT = { ...CAPTAN, id: "199", name: "New Fungicide" };
const [OPERATOR] = MASTER_DATA.operators;

const NEW_VALUES = {
  id: "new-id",
  name: "New name",
  active: false,
  source: "manual",
  revision: 3,
  crop: "wine",
  variety: "Fuji",
  areaHa: 2,
  plantingYear: 2026,
  eppoCode: "PYUCO",
  parcelNo: "7",
  kind: "fertilizer",
  unit: "l",
  registrationNo: "12345",
  waitingDays: 90,
  wineWaitingDays: 90,
  activeIngredient: "Copper",
  nPercent: 10,
  copperPercent: 20,
  densityKgPerL: 1.5,
  maxDosePerHa: 1,
  maxApplicationCount: 1,
  openingStock: 50,
  certificateNo: "999",
};

const ITEM_CHANGES = (
  [
    ["plots", plotSchema, [USED_PLOT, CHURCH_SLOPE]],
    ["products", productSchema, [EARLY_PRODUCT, LATE_PRODUCT, UNUSED_PRODUCT]],
    ["operators", operatorSchema, [OPERATOR]],
  ] as const
).flatMap(([collection, schema, items]) =>
  items.flatMap((item) =>
    Object.keys(schema.shape).map((field) => {
      const changedItem = { ...item, revision: 2, [field]: NEW_VALUES[field] };
      const thunk = commitAction(masterDataMerged({ [collection]: [changedItem] }));
      return [`${field} of ${item.name}`, thunk];
    }),
  ),
);

const PROFILE_CHANGES = Object.entries({
  name: "Linden Farm",
  farmNo: "42",
  address: "Main Street 1",
  bookLanguage: "de",
  hasExtraWaitingDay: true,
}).map(([field, value]) => [`${field} of the profile`, updateProfile({ [field]: value })]);

/** The spray in December can restrict the delivery in January. */
function createFarm(format) {
  const plots = [USED_PLOT];
  return createFarmWithSentSpray({
    settings: { format },
    masterData: {
      ...MASTER_DATA,
      plots: [USED_PLOT, CHURCH_SLOPE],
      products: [EARLY_PRODUCT, LATE_PRODUCT, UNUSED_PRODUCT],
    },
    pendingRecords: [
      createSpray({ date: "2025-12-01", plots, lines: [{ product: EARLY_PRODUCT, dosePerHa: 2 }] }),
      createDelivery({ date: "2026-01-10", plot: USED_PLOT }),
      createSpray({ date: "2026-06-01", plots, lines: [{ product: LATE_PRODUCT, dosePerHa: 3 }] }),
    ],
  });
}

/** Builds every season file from scratch, and returns its printed text by file name. */
async function buildTextByFileName({ getState, services }) {
  const textByFileName = {};
  for (const season of SEASONS) {
    const seasonExport = createSeasonExport(getState(), services, season);
    for (const file of await buildSeasonFiles(getState().settings.format, seasonExport)) {
      textByFileName[file.fileName] = readText(file);
    }
  }
  return textByFileName;
}

function readText({ fileName, bytes }) {
  if (fileName.endsWith(".csv")) {
    return new TextDecoder().decode(bytes);
  }
  const { sheetNames, readRows } = openWorkbook(bytes);
  return JSON.stringify(sheetNames.map(readRows));
}

describe.each(["spreadsheet", "farmProgram"])("format %s", (format) => {
  test.each([...ITEM_CHANGES, ...PROFILE_CHANGES])(
    "a changed %s rewrites exactly the files whose text changed",
    async (_name, thunk) => {
      const { orchard } = await createFarm(format);
      const previousTexts = await buildTextByFileName(orchard);
      await orchard.dispatch(thunk);
      const texts = await buildTextByFileName(orchard);
      const changedNames = Object.keys(texts).filter((name) => texts[name] !== previousTexts[name]);

      const { writtenNames } = await measureSend(orchard);

      expect(new Set(writtenNames)).toEqual(new Set(["records-Orchard.json", ...changedNames]));
    },
  );
});
