import AxeBuilder from "@axe-core/playwright";
import { expect, test as baseTest, type Page, type TestInfo } from "@playwright/test";

import { getLocalization } from "@/i18n/localization";
import { findSupportedLanguage } from "@/i18n/translator";
import type { FaultName } from "@dev/fakes/faults";
import type { DeviceSeed } from "@dev/seed-device";
import { MASTER_DATA } from "@test/support/fixtures";

import { startPreviewServer } from "../../scripts/preview-server";

const SCREENSHOT_PROJECT_PREFIX = "screenshots-";

/** The default time of `createFakeServices`, so that the fixtures' dates suit both test runners. */
const DEFAULT_TIME = "2026-08-10T06:42:00";

function createAppDriver(page: Page, testInfo: TestInfo, locale = "en") {
  return {
    ...getLocalization(findSupportedLanguage([locale])),

    /** Starts an onboarded device that holds `MASTER_DATA` unless `seed` replaces it. */
    async startDevice(seed: DeviceSeed = {}) {
      const fullSeed = { masterData: MASTER_DATA, profile: { name: "Linden Farm" }, ...seed };
      await page.evaluate((value) => devControls.resetDevice(value), fullSeed);
      await expect(page.getByRole("tablist")).toBeVisible();
    },

    openRoute: (href: string) => page.evaluate((value) => devControls.openRoute(value), href),

    setFault: (name: FaultName, isActive = true) =>
      page.evaluate((fault) => devControls.faults.setActive(fault.name, fault.isActive), {
        name,
        isActive,
      }),

    pressButton: (name: string | RegExp) => page.getByRole("button", { name, exact: true }).click(),

    /** Writes a screenshot in the screenshot projects, and runs axe in the e2e project. */
    async captureState(stateName: string) {
      await waitUntilStable(page);
      const projectName = testInfo.project.name;
      if (projectName.startsWith(SCREENSHOT_PROJECT_PREFIX)) {
        const variant = projectName.slice(SCREENSHOT_PROJECT_PREFIX.length);
        await page.screenshot({ path: `screenshots/${variant}/${stateName}.png` });
      } else {
        expect.soft(await findSeriousViolations(page), `axe on ${stateName}`).toEqual([]);
      }
    },
  };
}

/** Resolves when the DOM, including animated styles, is unchanged between two polls. */
async function waitUntilStable(page: Page) {
  let previousHtml = "";
  await expect
    .poll(
      async () => {
        const html = await page.locator("body").innerHTML();
        const isStable = html === previousHtml;
        previousHtml = html;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export type AppOptions = {
  /** The phone's font size setting. A value other than 1 requires `isMobile`. */
  fontScale: number;
};

/** `app` opens the browser preview, and fails the test on any console error or warning. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  fontScale: [1, { option: true }],
  app: async ({ page, locale, fontScale }, runTest, testInfo) => {
    const server = await startPreviewServer();
    const consoleErrors: string[] = [];
    page.on("pageerror", (error) => consoleErrors.push(String(error)));
    page.on("console", (message) => {
      if (message.type() === "error" || message.type() === "warning") {
        consoleErrors.push(message.text());
      }
    });
    await page.goto(server.url);
    await page.waitForFunction(() => "devControls" in globalThis);
    await page.evaluate(
      (scale) => document.body.style.setProperty("text-size-adjust", `${scale * 100}%`),
      fontScale,
    );
    await page.evaluate(() => devControls.hideMenu());
    await page.evaluate((time) => devControls.freezeClock(new Date(time)), DEFAULT_TIME);
    await runTest(createAppDriver(page, testInfo, locale));
    server.stop();
    expect(consoleErrors).toEqual([]);
  },
});
