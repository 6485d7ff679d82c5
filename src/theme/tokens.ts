export const lightColors = {
  background: "#FFFFFF",
  overlayBackground: "#FFFFFF",
  secondaryBackground: "#F5F5F5",
  pressedBackground: "rgba(0, 0, 0, 0.06)",
  textPrimary: "#1A1A1A",
  textSecondary: "#666666",
  textInverse: "#FFFFFF",
  divider: "#EBEBEB",
  inputBorder: "#8F8F8F",
  switchThumb: "#FFFFFF",
  warningBackground: "#FFE14D",
  warningText: "#1A1A1A",
  success: "#1E7B4F",
  successBackground: "#E6F3EC",
  info: "#1F5FBF",
  infoBackground: "#E9F0FB",
  error: "#C62828",
  errorBackground: "#FCEBEB",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#141414",
  overlayBackground: "#1C1C1C",
  secondaryBackground: "rgba(255, 255, 255, 0.06)",
  pressedBackground: "rgba(255, 255, 255, 0.1)",
  textPrimary: "#F5F5F5",
  textSecondary: "#A3A3A3",
  textInverse: "#141414",
  divider: "#2B2B2B",
  inputBorder: "#707070",
  switchThumb: "#F5F5F5",
  warningBackground: "#FFE14D",
  warningText: "#1A1A1A",
  success: "#5FD39A",
  successBackground: "#14291F",
  info: "#8AB8FF",
  infoBackground: "#17233A",
  error: "#FF8A80",
  errorBackground: "#331B1A",
};

/** The colour pairs of badges, notices and icon tiles. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "secondaryBackground" },
  success: { foreground: "success", background: "successBackground" },
  info: { foreground: "info", background: "infoBackground" },
  warning: { foreground: "warningText", background: "warningBackground" },
  error: { foreground: "error", background: "errorBackground" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = { regular: "Inter_400Regular", medium: "Inter_500Medium" } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontSize: 16, lineHeight: 24 },
  title: { fontSize: 18, lineHeight: 24 },
  headline: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { mark: 4, chip: 8, input: 12, card: 16, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 48, control: 56, row: 72 } as const;

export const iconSizes = { small: 14, medium: 20, large: 24, display: 36 } as const;

export const durationsMs = { short: 160, standard: 240 } as const;

export const opacities = { pressed: 0.6, backdrop: 0.4 } as const;

export const FLOATING_SHADOW = "0 2px 8px rgba(0, 0, 0, 0.24)";

/** Layouts hold up to this multiple of the default font size. */
export const MAX_FONT_SCALE = 2;
