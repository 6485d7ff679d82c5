import { fontFamilies, radii, sizes, spacing, typography } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

/** The one field style, shared by text, select and search inputs. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  focusedBox: {
    borderColor: colors.textPrimary,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.textPrimary,
  },
  invalidBox: { borderColor: colors.error, outlineColor: colors.error },
  // A line height would misplace the text of a single-line input on iOS.
  text: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multilineText: {
    minHeight: sizes.control + spacing.xxl,
    paddingTop: spacing.lg,
    textAlignVertical: "top",
  },
}));
