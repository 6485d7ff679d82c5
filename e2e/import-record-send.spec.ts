import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, test, type Page } from "@playwright/test";
import { read as readWorkbook, utils as sheetUtils } from "xlsx";

import { buildMasterDataWorkbook } from "@/exchange/master-data-workbook/build-master-data-workbook";
import { MASTER_DATA } from "@test/support/fixtures";

import { PREVIEW_DIRECTORY } from "../scripts/preview-server";
import { startApacheServer } from "./support/apache-server";

let server: Awaited<ReturnType<typeof startApacheServer>>;
let exchangeDirectory: string;

test.beforeAll(async () => {
  server = await startApacheServer({ appDirectory: PREVIEW_DIRECTORY });
  exchangeDirectory = path.join(server.rootDirectory, "FarmRecords");
  const { fileName, bytes } = await buildMasterDataWorkbook(MASTER_DATA, "en");
  await mkdir(exchangeDirectory);
  await writeFile(path.join(exchangeDirectory, fileName), bytes);
});

test.afterAll(() => server.stop());

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** A phone has the app installed. An offline browser gets its files from disk instead. */
async function reloadWhileOffline(page: Page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith("/dav"),
    (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: path.join(PREVIEW_DIRECTORY, pathname === "/" ? "index.html" : pathname),
      });
    },
  );
  await page.reload();
}

test("a spray that is saved offline reaches the record book on a WebDAV server", async ({
  page,
  context,
}) => {
  await test.step("link", async () => {
    await page.goto(server.origin);
    await pressButton(page, "Connect file-sync account");
    await pressButton(page, /^WebDAV/);
    await page.getByLabel("Server address").fill(server.webdavUrl);
    await page.getByLabel("User name").fill(server.username);
    await page.getByLabel("App password").fill(server.password);
    await pressButton(page, "Sign in");
    await expect(page.getByText("Holds masterdata.xlsx")).toBeVisible();
    await pressButton(page, "Use this folder");
    await pressButton(page, "Continue");
  });

  await test.step("import", async () => {
    await expect(page.getByText("Import complete")).toBeVisible();
    await pressButton(page, "Done");
  });

  await test.step("save a spray offline", async () => {
    await context.setOffline(true);
    await pressButton(page, "New spray");
    await pressButton(page, "Plots");
    await page.getByRole("checkbox", { name: "Lower Meadow" }).click();
    await page.getByRole("checkbox", { name: "Mill Field" }).click();
    await pressButton(page, "Use 2 plots · 2.00 ha");
    await pressButton(page, "Add product");
    await page.getByRole("searchbox").fill("09001");
    await pressButton(page, /^Captan 80 WG/);
    await page.getByLabel("Dose of").fill("0.5");
    await page.getByLabel("Pest or disease").fill("Scab");
    await pressButton(page, "Save spray");
    await expect(page.getByRole("button", { name: /Scab.*Pending/ })).toBeVisible();
  });

  await test.step("restart", async () => {
    await reloadWhileOffline(page);
    await expect(page.getByRole("button", { name: /Scab.*Pending/ })).toBeVisible();
    await page.getByRole("tab", { name: "Sync" }).click();
    await expect(page.getByText("No connection — 1 entry waiting.")).toBeVisible();
  });

  await test.step("reconnect and send", async () => {
    await context.setOffline(false);
    await pressButton(page, "Send now");
    await expect(page.getByRole("button", { name: "Send now" })).toBeEnabled();
    await page.getByRole("tab", { name: "Sprays" }).click();
    await expect(page.getByRole("button", { name: /Scab.*Sent/ })).toBeVisible();
  });

  await test.step("read the server's directory", async () => {
    const fileNames = (await readdir(exchangeDirectory)).sort();
    expect(fileNames).toEqual([
      "masterdata.xlsx",
      expect.stringMatching(/^record-book-\d{4}\.xlsx$/),
      expect.stringMatching(/^records-.+\.json$/),
    ]);
    const [, bookBytes, deviceFileBytes] = await Promise.all(
      fileNames.map((fileName) => readFile(path.join(exchangeDirectory, fileName))),
    );

    expect(Object.values(JSON.parse(String(deviceFileBytes)).records)).toMatchObject([
      { type: "spray", target: "Scab", lines: [{ dosePerHa: 0.5, totalAmount: 1 }] },
    ]);
    const rows = sheetUtils.sheet_to_json<unknown[]>(readWorkbook(bookBytes).Sheets.Sprays, {
      header: 1,
    });
    expect(rows.filter((row) => row.includes("Captan 80 WG"))).toEqual([
      expect.arrayContaining(["Lower Meadow\nGala", "09001", "Scab", 0.6]),
      expect.arrayContaining(["Mill Field\nGolden Delicious", "09001", "Scab", 0.4]),
    ]);
  });
});
