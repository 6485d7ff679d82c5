import { darkColors, lightColors, tones, type ColorName } from "@/theme/tokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Each text colour with the fills that it appears on. */
const TEXT_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background] as const),
  ...listPairs(
    ["textPrimary", "textSecondary", "success", "info", "error"],
    ["background", "overlayBackground", "secondaryBackground", "pressedBackground"],
  ),
  ...listPairs(
    ["textPrimary", "textSecondary"],
    ["successBackground", "infoBackground", "errorBackground"],
  ),
  ...listPairs(["textInverse"], ["textPrimary", "error"]),
];

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

/** Parses "#rrggbb" or "rgba(r, g, b, a)". */
function parseColor(color: string) {
  const [red, green, blue, alpha = 1] = color.startsWith("#")
    ? color.match(/\w\w/g).map((digits) => Number.parseInt(digits, 16))
    : color.match(/[\d.]+/g).map(Number);
  return { channels: [red, green, blue], alpha };
}

/** The WCAG relative luminance of `color` drawn over the opaque `surfaceColor`. */
function calculateLuminance(color: string, surfaceColor: string) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = parseColor(surfaceColor)
    .channels.map((surface, index) => (channels[index] * alpha + surface * (1 - alpha)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s scheme", (_scheme, colors) => {
  // A translucent fill has its lowest contrast on a sheet.
  function calculateContrast(...names: [ColorName, ColorName]) {
    const luminances = names.map((name) =>
      calculateLuminance(colors[name], colors.overlayBackground),
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  test("every text colour has a contrast of 4.5:1 on its fills", () => {
    expect(TEXT_PAIRS.filter((pair) => !(calculateContrast(...pair) >= MIN_TEXT_CONTRAST))).toEqual(
      [],
    );
  });

  test("the border of an input has a contrast of 3:1", () => {
    expect(calculateContrast("inputBorder", "overlayBackground")).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
