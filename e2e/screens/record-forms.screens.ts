import { expect } from "@playwright/test";

import { createDeviceSeed, createSampleFarm } from "@dev/sample-farm";
import {
  CAPTAN,
  CHURCH_SLOPE,
  createDelivery,
  createFertilization,
  createPurchase,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";

import { test } from "../support/app-fixture";

test("new spray from suggestions", async ({ app, page }) => {
  await app.startDevice(createDeviceSeed(createSampleFarm("2026-08-10")));
  await app.pressButton(app.t("recordForm.newTitle.spray"));
  await app.captureState("spray-new");
  await app.pressButton(app.t("application.plots"));
  await page.getByRole("checkbox", { name: "Lower Meadow" }).click();
  await page.getByRole("checkbox", { name: "Mill Field" }).click();
  await app.captureState("picker-plots");
  await app.pressButton(app.t("pickers.plots.use", { count: 2, area: app.formatArea(2) }));
  for (const productName of ["Captan", "Calcium"]) {
    await app.pressButton(app.t("application.addProduct"));
    await app.captureState("picker-products");
    await page.getByRole("searchbox").fill(productName);
    await app.pressButton(new RegExp(`^${productName}`));
  }
  await page.getByLabel(app.t("spray.target"), { exact: true }).fill("Scab");
  await page.getByRole("heading").click();
  await app.captureState("spray-filled");
  await app.pressButton(app.t("common.close"));
  await app.captureState("form-discard");
  await app.pressButton(app.t("common.discard.cancel"));
  await app.pressButton(app.t("recordForm.save.spray"));
  await app.captureState("spray-saved");
});

test("spray with every option", async ({ app, page }) => {
  const product = { ...CAPTAN, waitingDays: 56, wineWaitingDays: 21, maxDosePerHa: 0.7 };
  const enteredDose = { value: 50, unit: "g", basis: "hl", concentrationFactor: 3 } as const;
  const spray = createSpray({
    plots: [LOWER_MEADOW, CHURCH_SLOPE],
    lines: [
      { product, dosePerHa: 0.75, enteredDose },
      { product: { ...SULPHUR, waitingDays: 7 }, dosePerHa: 3 },
    ],
    waterLPerHa: 500,
    bbchStage: "75",
  });
  await app.startDevice({
    masterData: { ...MASTER_DATA, products: [product, SULPHUR] },
    settings: { tankVolumeL: 800 },
    sentRecords: [spray, createDelivery()],
  });
  await app.openRoute(`/records/${spray.id}`);
  await app.captureState("spray-edit");
  await app.pressButton(app.t("application.doseUnitOf", { name: product.name, unit: "g/hl" }));
  await app.captureState("spray-dose-unit");
  await page.getByRole("radio", { name: /^g\/hl/ }).click();
  await page.getByText(app.t("spray.treatedShareHint")).scrollIntoViewIfNeeded();
  await app.captureState("spray-tank-and-details");
  await app.pressButton(app.t("recordForm.save.spray"));
  await app.captureState("spray-warning");
});

test("the form scrolls to its first error", async ({ app, page }) => {
  await app.startDevice({ masterData: {} });
  await app.pressButton(app.t("recordForm.newTitle.spray"));
  await app.pressButton(app.t("common.moreDetails"));
  await page.getByLabel(app.t("spray.treatedShare")).fill("120");
  await app.pressButton(app.t("recordForm.save.spray"));
  await expect(page.getByText(app.t("application.errors.noPlots"))).toBeInViewport();
  await app.captureState("spray-errors");
  await app.pressButton(app.t("application.operator"));
  await app.captureState("picker-empty");
});

test("repeat of 40 plots, one of them inactive", async ({ app }) => {
  const plots = Array.from({ length: 40 }, (_, index) => ({
    ...MILL_FIELD,
    id: `row-${index}`,
    name: `Terrace ${index + 1}`,
    areaHa: 0.25,
    active: index > 0,
  }));
  await app.startDevice({
    masterData: { ...MASTER_DATA, plots },
    sentRecords: [createSpray({ plots })],
  });
  await app.pressButton(app.t("application.repeat"));
  await app.captureState("spray-repeat-many-plots");
});

test("delivery inside a waiting period", async ({ app, page }) => {
  await app.startDevice({
    sentRecords: [
      createSpray(),
      createDelivery({ date: "2026-07-30" }),
      createDelivery({ date: "2026-07-29", receiver: "Winery B" }),
    ],
  });
  await app.openRoute("/records/new?type=harvestDelivery");
  await page.getByLabel(app.t("harvestDelivery.quantity")).fill("3120");
  await app.captureState("delivery-new");
  await app.pressButton(app.t("recordForm.save.harvestDelivery"));
  await app.captureState("delivery-warning");
});

test("fertilization and purchase", async ({ app }) => {
  const records = [createFertilization(), createPurchase({ quantity: 500, unit: "g" })];
  await app.startDevice({ sentRecords: records });
  for (const record of records) {
    await app.openRoute(`/records/${record.id}`);
    await app.captureState(`${record.type}-edit`);
  }
});
