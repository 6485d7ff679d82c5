import type { Page } from "@playwright/test";

import { createDeviceSeed, createSampleFarm, generateFarm } from "@dev/sample-farm";
import { AUDIT_FINDINGS_SEED } from "@test/support/audit-findings-seed";
import { createPurchase, createSpray } from "@test/support/fixtures";

import { test, type AppDriver } from "../support/app-fixture";

const TODAY = "2026-08-10";

/** An unlinked device does not send, so the states do not change while they are captured. */
async function startFarm(app: AppDriver, farm = createSampleFarm(TODAY)) {
  await app.startDevice({ ...createDeviceSeed(farm), isLinked: false });
}

async function captureRoute(app: AppDriver, href: string, stateName: string) {
  await app.openRoute(href);
  await app.captureState(stateName);
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test("record book and plot of the sample farm", async ({ app, page }) => {
  await startFarm(app);
  await captureRoute(app, "/book", "report-book");
  await app.pressButton(/^Lower Meadow/);
  await app.captureState("report-plot");
  await app.pressButton(app.t("shell.seasonValue", { season: 2026 }));
  await page.getByRole("radio", { name: "2025" }).click();
  await app.captureState("report-plot-past-season");
  await scrollDown(page, 260);
  await app.captureState("report-plot-charts");
  await scrollDown(page, 900);
  await app.captureState("report-plot-records");
});

test("clearance and stock of the sample farm", async ({ app }) => {
  await startFarm(app);
  await captureRoute(app, "/harvest", "report-clearance-card");
  await captureRoute(app, "/purchases", "report-stock-card");
  await captureRoute(app, "/clearance", "report-clearance");
  await captureRoute(app, "/stock", "report-stock");
  await app.pressButton(/^Sulphur/);
  await app.captureState("report-stock-product");
});

test("plot in January", async ({ app, page }) => {
  await page.evaluate(() => devControls.freezeClock(new Date("2027-01-09T10:00:00")));
  await startFarm(app, createSampleFarm("2027-01-09"));
  await app.openRoute("/book/plot?id=P01");
  await app.captureState("report-plot-january");
});

test("audit findings", async ({ app }) => {
  await app.startDevice(AUDIT_FINDINGS_SEED);
  await captureRoute(app, "/book", "report-book-findings");
  await captureRoute(app, "/book/findings?kind=earlyDelivery", "report-findings-list");
  await captureRoute(app, "/clearance", "report-clearance-unknown");
  await captureRoute(app, "/book/findings?kind=duplicateApplication", "report-findings-records");
  await app.openRoute("/book/plot?id=P03");
  await app.captureState("report-plot-copper-limit");
});

test("season without findings", async ({ app }) => {
  await app.startDevice({ sentRecords: [createPurchase(), createSpray()] });
  await app.openRoute("/book");
  await app.captureState("report-book-no-findings");
});

test("farm without records", async ({ app }) => {
  await app.startDevice();
  await captureRoute(app, "/stock/product?id=101&unit=kg", "report-stock-product-empty");
  await captureRoute(app, "/book", "report-book-no-records");
  await app.pressButton(/^Church Slope/);
  await app.captureState("report-plot-empty");
});

test("farm without master data", async ({ app }) => {
  await app.startDevice({ masterData: {} });
  for (const routeName of ["book", "clearance", "stock"]) {
    await app.openRoute(`/${routeName}`);
    await app.captureState(`report-${routeName}-empty`);
  }
});

test("farm with 200 plots", async ({ app, page }) => {
  await startFarm(app, generateFarm({ size: "large", seed: 1, today: TODAY, seasonCount: 1 }));
  await captureRoute(app, "/harvest", "report-large-clearance-card");
  await captureRoute(app, "/clearance", "report-large-clearance");
  await captureRoute(app, "/stock", "report-large-stock");
  await captureRoute(app, "/book", "report-large-book");
  await page.getByRole("searchbox").fill("mill 3");
  await app.captureState("report-large-book-search");
});
