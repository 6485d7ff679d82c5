import { test } from "../support/app-fixture";

test("settings", async ({ app, page }) => {
  await app.startDevice({ isLinked: true, profile: { name: "Linden Farm", farmNo: "021-4471" } });
  await app.openRoute("/settings");
  await app.captureState("settings");
  await page.getByText(app.t("settings.version", { appVersion: "" })).scrollIntoViewIfNeeded();
  await app.captureState("settings-end");
  await app.pressButton(new RegExp(`^${app.t("settings.format")}`));
  await app.captureState("settings-format");
  await app.openRoute("/settings/farm");
  await app.captureState("settings-farm-details");
  await app.openRoute("/settings/tank");
  await app.captureState("settings-tank-volume");
});
