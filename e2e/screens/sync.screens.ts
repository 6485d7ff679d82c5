import { expect, type Page } from "@playwright/test";

import type { DeviceSeed } from "@dev/seed-device";
import { createDelivery, createOtherDeviceFile, createSpray } from "@test/support/fixtures";

import { test, type AppDriver } from "../support/app-fixture";
import { interruptBookWrites, writeRemoteFile } from "../support/exchange-controls";

const TRACTOR_FILE = createOtherDeviceFile([createSpray(), createSpray()]);

async function openSyncTab(app: AppDriver, seed: DeviceSeed = {}) {
  await app.startDevice({
    isLinked: true,
    settings: { isAutoSendEnabled: false },
    pendingRecords: [createSpray(), createSpray(), createDelivery()],
    ...seed,
  });
  await app.openRoute("/sync");
}

async function sendAndCloseToast(app: AppDriver, page: Page, toastTitle: string) {
  await app.pressButton(app.t("sync.sendNow"));
  await page.getByRole("button", { name: toastTitle }).click();
}

test("not linked", async ({ app }) => {
  await openSyncTab(app, { isLinked: false });
  await app.captureState("sync-not-linked");
});

test("waiting, offline and sent", async ({ app, page }) => {
  await openSyncTab(app);
  await writeRemoteFile(page, "/FarmRecords/records-Tractor.json", TRACTOR_FILE);
  await app.setFault("offline");
  await app.captureState("sync-offline");
  await app.setFault("offline", false);
  await app.captureState("sync-waiting");
  await sendAndCloseToast(app, page, app.t("sync.run.sent", { count: 3 }));
  await app.captureState("sync-sent");
});

test("sending", async ({ app, page }) => {
  await openSyncTab(app);
  await interruptBookWrites(page);
  await app.pressButton(app.t("sync.sendNow"));
  await expect(page.getByText(app.t("sync.steps.building"))).toBeVisible();
  await app.captureState("sync-sending");
});

test("partial send, expired sign-in and history", async ({ app, page }) => {
  await openSyncTab(app);
  await sendAndCloseToast(app, page, app.t("sync.run.sent", { count: 3 }));
  await writeRemoteFile(page, "/FarmRecords/records-Tractor.json", TRACTOR_FILE);
  await interruptBookWrites(page, "locked");
  await sendAndCloseToast(app, page, app.t("sync.run.partial"));
  await app.captureState("sync-partial");
  await app.setFault("expiredSignIn");
  await sendAndCloseToast(app, page, app.t("sync.run.failed"));
  await app.captureState("sync-reconnect");
  await app.openRoute("/sync-history");
  await app.captureState("sync-history");
});

test("empty history", async ({ app }) => {
  await openSyncTab(app);
  await app.openRoute("/sync-history");
  await app.captureState("sync-history-empty");
});

test("failed send", async ({ app, page }) => {
  await openSyncTab(app);
  await writeRemoteFile(page, "/FarmRecords/records-Orchard.json", { schemaVersion: 2 });
  await sendAndCloseToast(app, page, app.t("sync.run.failed"));
  await app.captureState("sync-failed");
});

test("file problems and devices", async ({ app, page }) => {
  await openSyncTab(app);
  await writeRemoteFile(page, "/FarmRecords/records-Tractor.json", TRACTOR_FILE);
  await sendAndCloseToast(app, page, app.t("sync.run.sent", { count: 3 }));
  await page.evaluate(() =>
    devControls.fileSystem.files.delete("/FarmRecords/records-Tractor.json"),
  );
  await writeRemoteFile(page, "/FarmRecords/records-Cellar.json", "{");
  await sendAndCloseToast(app, page, app.t("sync.run.upToDate"));
  await app.captureState("sync-file-problems");
  await app.openRoute("/devices");
  await app.captureState("sync-devices");
  await app.pressButton(/^Tractor/);
  await app.captureState("sync-restore-device");
});

test("label conflict", async ({ app, page }) => {
  await openSyncTab(app);
  await writeRemoteFile(page, "/FarmRecords/records-Orchard.json", {
    ...TRACTOR_FILE,
    deviceLabel: "Orchard",
  });
  await sendAndCloseToast(app, page, app.t("sync.run.failed"));
  await app.captureState("sync-conflict");
  await app.pressButton(app.t("sync.conflict.resolve"));
  await app.captureState("sync-conflict-choice");
  await page.getByRole("button", { name: app.t("sync.conflict.rename") }).click();
  await app.captureState("sync-label-form");
  await page.getByLabel(app.t("sync.label.field")).fill("North/South");
  await app.pressButton(app.t("sync.label.save"));
  await app.captureState("sync-label-form-error");
});

test("changed masterdata.xlsx", async ({ app, page }) => {
  await page.evaluate(() => devControls.loadFarm("sample"));
  await page.getByRole("tab", { name: app.t("shell.tabs.sync") }).click();
  await app.pressButton(app.t("sync.importMasterData"));
  await app.pressButton(app.t("common.done"));
  await writeRemoteFile(page, "/FarmRecords/masterdata.xlsx", "changed");
  await sendAndCloseToast(app, page, app.t("sync.run.upToDate"));
  await app.captureState("sync-master-data-changed");
});

test("unlink", async ({ app, page }) => {
  await openSyncTab(app);
  await app.openRoute("/settings");
  await page.getByRole("button", { name: app.t("sync.unlink.action") }).click();
  await app.captureState("sync-unlink");
});

test("backup restore", async ({ app, page }) => {
  await app.startDevice();
  await app.openRoute("/settings");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: app.t("backup.restore") }).click();
  const buffer = Buffer.from(JSON.stringify(TRACTOR_FILE));
  await (await fileChooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
  await page.getByText(app.t("backup.confirmTitle")).waitFor();
  await app.captureState("sync-backup-restore");
});
