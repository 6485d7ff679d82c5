// Renders the app icon and the splash images in assets/ from the espalier tree.
import { chromium } from "@playwright/test";

import { createTreeSvg, ICON_TREE } from "@/theme/espalier-tree";
import { darkColors, lightColors } from "@/theme/tokens";

import { CHROMIUM_LAUNCH_OPTIONS } from "./chromium";

const IMAGE_SIZE = 1024;

/** Android masks adaptive icons and splash images to a circle of about two thirds of their width. */
const MASKED_PADDING = "17%";

const MONOCHROME_COLORS = { textPrimary: "#000", success: "#000", warningBackground: "none" };

const IMAGES = [
  {
    fileName: "icon.png",
    colors: lightColors,
    padding: "2%",
    background: lightColors.successBackground,
  },
  { fileName: "android-icon-foreground.png", colors: lightColors },
  { fileName: "android-icon-monochrome.png", colors: MONOCHROME_COLORS },
  { fileName: "splash-icon.png", colors: lightColors },
  { fileName: "splash-icon-dark.png", colors: darkColors },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, colors, padding = MASKED_PADDING, background = "none" } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; padding: ${padding}; background: ${background}">${createTreeSvg(ICON_TREE, colors)}</body>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
