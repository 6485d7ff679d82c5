import { test } from "../support/app-fixture";

test("season selector", async ({ app }) => {
  await app.startDevice();
  await app.pressButton(app.t("shell.seasonValue", { season: 2026 }));
  await app.captureState("shell-season-selector");
});

test("unknown route", async ({ app }) => {
  await app.startDevice();
  await app.openRoute("/unknown");
  await app.captureState("shell-not-found");
});

test("load failure", async ({ app, page }) => {
  await app.startDevice();
  await app.setFault("unreadableStorage");
  await page.evaluate(() => devControls.restartApp());
  await page.getByText(app.t("shell.loadFailure.title")).waitFor();
  await app.captureState("shell-load-failure");
});
