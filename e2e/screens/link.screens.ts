import type { Page } from "@playwright/test";

import { createOtherDeviceFile, createSpray } from "@test/support/fixtures";

import { test, type AppDriver } from "../support/app-fixture";
import { writeRemoteFile } from "../support/exchange-controls";

async function openSignIn(app: AppDriver, page: Page, providerName: string) {
  await app.openRoute("/link");
  await page.getByRole("button", { name: providerName }).click();
}

test("provider", async ({ app }) => {
  await app.startDevice();
  await app.openRoute("/link");
  await app.captureState("link-provider");
  await app.setFault("offline");
  await app.captureState("link-offline");
});

test("sign-in with a server address", async ({ app, page }) => {
  await app.startDevice();
  await openSignIn(app, page, "Nextcloud");
  await app.captureState("link-sign-in-server");
});

test("sign-in with an app password", async ({ app, page }) => {
  await app.startDevice();
  await openSignIn(app, page, "WebDAV");
  await app.captureState("link-sign-in-password");
  await page
    .getByLabel(app.t("onboarding.signIn.serverUrl"))
    .fill(new URL("/missing", page.url()).href);
  await page.getByLabel(app.t("onboarding.signIn.username")).fill("grower");
  await page.getByLabel(app.t("onboarding.signIn.password")).fill("password");
  await page.route("**/missing/**", (route) => route.fulfill({ body: "<html>Wi-Fi login</html>" }));
  await app.pressButton(app.t("onboarding.signIn.submit"));
  await page.getByRole("alert").waitFor();
  await app.captureState("link-sign-in-error");
});

test("directory, format and device", async ({ app, page }) => {
  await app.startDevice();
  await writeRemoteFile(
    page,
    "/FarmRecords/records-Tractor.json",
    createOtherDeviceFile([createSpray()]),
  );
  await writeRemoteFile(page, "/Invoices/2026.txt", "");
  await openSignIn(app, page, "Demo account");
  await app.captureState("link-sign-in-browser");
  await app.pressButton(app.t("onboarding.signIn.openBrowser"));
  await app.captureState("link-directory");
  await app.pressButton(app.t("onboarding.directory.parent"));
  await app.captureState("link-directory-root");
  await app.pressButton("FarmRecords");
  await app.pressButton(app.t("onboarding.newDirectory.title"));
  await app.captureState("link-directory-new");
  await app.pressButton(app.t("common.back"));
  await app.pressButton(app.t("onboarding.directory.submit"));
  await app.captureState("link-format");
  await app.pressButton(app.t("common.continue"));
  await app.captureState("link-device");
});
