import type { Page } from "@playwright/test";

import { MASTER_DATA_COLLECTIONS } from "@/domain/master-data";
import { CAPTAN, LOWER_MEADOW, MASTER_DATA, OPERATOR_ONE } from "@test/support/fixtures";
import {
  buildWorkbook,
  LOWER_MEADOW_ROW,
  MILL_FIELD_ROW,
  PLOT_HEADERS,
} from "@test/support/workbook-builder";

import { test, type AppDriver } from "../support/app-fixture";

const MIXED_MASTER_DATA = {
  plots: [
    ...MASTER_DATA.plots,
    { ...LOWER_MEADOW, id: "P04", name: "Terraces above the old railway bridge", source: "manual" },
    { ...LOWER_MEADOW, id: "P05", name: "Old Orchard", active: false },
  ],
  products: [
    ...MASTER_DATA.products,
    { ...CAPTAN, id: "106", name: "Paraffin Oil", waitingDays: undefined, source: "manual" },
    { ...CAPTAN, id: "107", name: "Dithianon 70 WG", waitingDays: 56, wineWaitingDays: 42 },
  ],
  operators: [
    OPERATOR_ONE,
    { ...OPERATOR_ONE, id: "O2", name: "Operator Two", certificateNo: undefined, source: "manual" },
  ],
};

async function importFromDirectory(app: AppDriver, page: Page, bytes: Uint8Array) {
  await app.startDevice({ isLinked: true });
  await page.evaluate(
    (values) =>
      devControls.fileSystem.writeFile("/FarmRecords/masterdata.xlsx", new Uint8Array(values)),
    [...bytes],
  );
  await app.openRoute("/master-data/import?source=folder");
}

test("setup checklist", async ({ app }) => {
  await app.startDevice({ masterData: { plots: [LOWER_MEADOW] } });
  await app.captureState("master-data-checklist");
});

for (const collection of MASTER_DATA_COLLECTIONS) {
  test(`list of ${collection}`, async ({ app }) => {
    await app.startDevice({ masterData: MIXED_MASTER_DATA, isLinked: true });
    await app.openRoute(`/master-data?collection=${collection}`);
    await app.captureState(`master-data-${collection}`);
  });

  test(`first item of ${collection}`, async ({ app }) => {
    await app.startDevice({ masterData: {} });
    await app.openRoute(`/master-data?collection=${collection}`);
    await app.captureState(`master-data-${collection}-empty`);
    await app.pressButton(app.t(`masterData.${collection}.add`));
    await app.captureState(`master-data-${collection}-new`);
  });
}

test("search without matches", async ({ app, page }) => {
  await app.startDevice();
  await app.openRoute("/master-data");
  await page.getByRole("searchbox").fill("Pinot");
  await app.captureState("master-data-no-matches");
});

test("plot form errors and crop sheet", async ({ app }) => {
  await app.startDevice();
  await app.openRoute("/master-data/new?collection=plots");
  await app.pressButton(app.t("masterData.plots.save"));
  await app.captureState("master-data-plots-errors");
  await app.pressButton(app.t("masterData.fields.crop"));
  await app.captureState("master-data-plots-crop-sheet");
});

for (const [stateName, query] of [
  ["plots-inactive", "collection=plots&id=P05"],
  ["products-edit", "collection=products&id=101"],
  ["products-details", "collection=products&id=107&field=openingStock"],
]) {
  test(`item form ${stateName}`, async ({ app }) => {
    await app.startDevice({ masterData: MIXED_MASTER_DATA });
    await app.openRoute(`/master-data/item?${query}`);
    await app.captureState(`master-data-${stateName}`);
  });
}

test("import sources", async ({ app }) => {
  await app.startDevice({ isLinked: true });
  await app.openRoute("/master-data/import");
  await app.captureState("import-sources");
});

const CHANGED_PLOT_ROWS = [
  [...PLOT_HEADERS, "Rootstock"],
  LOWER_MEADOW_ROW.with(4, 0.9),
  MILL_FIELD_ROW,
  ["P04", "Brook Side", "Pear", "Williams", 0.55, 2012],
  ["Total", "", "", "", 2.25],
];
const INVALID_PLOT_ROWS = [
  PLOT_HEADERS,
  LOWER_MEADOW_ROW.with(4, "1.234"),
  MILL_FIELD_ROW.with(4, "large"),
  MILL_FIELD_ROW,
];

for (const [stateName, bytes] of [
  ["summary", buildWorkbook({ Plots: CHANGED_PLOT_ROWS })],
  ["confirmation", buildWorkbook({ Plots: [PLOT_HEADERS] })],
  ["errors", buildWorkbook({ Plots: INVALID_PLOT_ROWS, Operators: undefined })],
  ["damaged-file", buildWorkbook().slice(0, 2000)],
  ["not-a-workbook", new TextEncoder().encode("ID,Name")],
] as const) {
  test(`import ${stateName}`, async ({ app, page }) => {
    await importFromDirectory(app, page, bytes);
    await app.captureState(`import-${stateName}`);
  });
}

for (const [stateName, faultName] of [
  ["running", "timeout"],
  ["offline", "offline"],
  ["expired-sign-in", "expiredSignIn"],
]) {
  test(`import ${stateName}`, async ({ app }) => {
    await app.startDevice({ isLinked: true });
    await app.setFault(faultName);
    await app.openRoute("/master-data/import?source=folder");
    await app.captureState(`import-${stateName}`);
  });
}

test("missing file and starter", async ({ app, page }) => {
  await app.startDevice({ isLinked: true });
  await app.setFault("missingMasterData");
  await app.openRoute("/master-data/import?source=folder");
  await app.captureState("import-file-not-found");
  await app.pressButton(app.t("masterDataImport.createStarter"));
  await page.getByText(app.t("masterDataImport.starterCreated.title")).waitFor();
  await app.captureState("import-starter-created");
});
