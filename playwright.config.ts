import { defineConfig } from "@playwright/test";

import type { AppOptions } from "./e2e/support/app-fixture";
import { CHROMIUM_LAUNCH_OPTIONS } from "./scripts/chromium";

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig<AppOptions>({
  testDir: "e2e",
  tsconfig: "tsconfig.json",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: REGULAR_PHONE,
    deviceScaleFactor: 2,
    locale: "en-GB",
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "e2e", testMatch: ["*.spec.ts", "*.screens.ts"] },
    { name: "screenshots-light", testMatch: "*.screens.ts" },
    { name: "screenshots-dark", testMatch: "*.screens.ts", use: { colorScheme: "dark" } },
    {
      name: "screenshots-small-german",
      testMatch: "*.screens.ts",
      use: { viewport: SMALL_PHONE, locale: "de-DE" },
    },
    {
      name: "screenshots-large-text",
      testMatch: "*.screens.ts",
      use: { isMobile: true, fontScale: 2 },
    },
  ],
});
