import { expect } from "@playwright/test";

import { createDeviceSeed, createSampleFarm } from "@dev/sample-farm";
import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";

import { test } from "../support/app-fixture";

const SAMPLE_SEED = createDeviceSeed(createSampleFarm("2026-08-10"));

test("first run without linking", async ({ app, page }) => {
  await page.getByText(app.t("shell.welcome.tagline")).waitFor();
  await app.captureState("welcome");
  await app.pressButton(app.t("shell.welcome.skip"));
  await app.captureState("list-first-run");
});

test("lists of the sample farm", async ({ app, page }) => {
  await app.startDevice(SAMPLE_SEED);
  for (const type of ["purchase", "harvestDelivery", "fertilization", "spray"] as const) {
    await page.getByRole("tab", { name: app.t(`shell.tabs.${type}`) }).click();
    await app.captureState(`list-${type}`);
  }
  await page.getByRole("searchbox").fill("walnut");
  await app.captureState("list-no-matches");
});

test("empty list", async ({ app, page }) => {
  await app.startDevice();
  await page.getByRole("tab", { name: app.t("shell.tabs.fertilization") }).click();
  await app.captureState("list-empty");
});

test.describe("with animations", () => {
  // Unlike a finger, a mouse ends a drag with a click. The row ignores it while it slides back.
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test("a swipe deletes a row after confirmation", async ({ app, page }) => {
    await app.startDevice({ sentRecords: [createSpray()] });
    const row = page.getByRole("button", { name: /Scab/ });
    await row.hover({ position: { x: 200, y: 16 } });
    const { y } = (await row.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(80, y + 16, { steps: 12 });
    await app.captureState("list-swipe");
    await page.mouse.up();
    await app.captureState("list-delete-confirmation");
    await app.pressButton(app.t("recordList.deletion.confirm.spray"));
    await expect(page.getByText(app.t("recordList.emptyTitle"))).toBeVisible();
  });
});

test("record of another phone", async ({ app, page }) => {
  const spray = createSpray({ deviceLabel: "Tractor", waterLPerHa: 500, weather: "18 °C, calm" });
  await app.startDevice({ otherDeviceFiles: [createOtherDeviceFile([spray])] });
  await page.getByRole("button", { name: /Scab/ }).click();
  await app.captureState("record-read-only");
  await app.openRoute("/records/deleted");
  await app.captureState("record-not-found");
});
