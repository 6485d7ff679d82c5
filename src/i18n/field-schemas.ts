import { z } from "zod";

import { parseDecimal, roundDecimal } from "@/domain/decimal";
import { MAX_TEXT_LENGTH } from "@/domain/limits";

import type { Localization } from "./localization";

/** A smaller number counts as 0, because derived doses and totals would round to 0. */
const SIGNIFICANT_DECIMAL_COUNT = 5;

export type NumberRules = {
  /** Inclusive. Without it the number must be greater than 0. */
  readonly minimum?: number;
  /** Inclusive. */
  readonly maximum: number;
  readonly isInteger?: boolean;
};

/** Schemas that turn the text of an input into its value, with messages in the user's language. */
type FieldSchemas = {
  /** Trimmed. It may be empty. */
  readonly text: z.ZodType<string, string>;
  readonly requiredText: z.ZodType<string, string>;
  readonly optionalText: z.ZodType<string | undefined, string>;
  readonly createNumber: (rules: NumberRules) => z.ZodType<number, string>;
  readonly createOptionalNumber: (rules: NumberRules) => z.ZodType<number | undefined, string>;
};

export function createFieldSchemas(localization: Localization): FieldSchemas {
  const { t } = localization;
  const text = z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, t("validation.textTooLong", { maximum: MAX_TEXT_LENGTH }));
  const requiredText = text.min(1, t("validation.required"));

  function convertToNumber(input: string, rules: NumberRules, context: z.RefinementCtx): number {
    const result = parseDecimal(input, localization.decimalSeparator);
    const message = result.isValid
      ? findRuleViolation(result.value, rules, localization)
      : formatParseError(input, result.errorCode, localization);
    if (message !== undefined) {
      context.addIssue({ code: "custom", message });
    }
    return result.isValid ? result.value : z.NEVER;
  }

  return {
    text,
    requiredText,
    optionalText: text.transform((input) => input || undefined),
    createNumber: (rules) =>
      requiredText.transform((input, context) => convertToNumber(input, rules, context)),
    createOptionalNumber: (rules) =>
      text.transform((input, context) =>
        input === "" ? undefined : convertToNumber(input, rules, context),
      ),
  };
}

/** For live previews: returns undefined unless `input` is an unambiguous number above 0. */
export function parseNumberInput(input: string, localization: Localization): number | undefined {
  const result = parseDecimal(input, localization.decimalSeparator);
  return result.isValid && result.value > 0 ? result.value : undefined;
}

function formatParseError(
  input: string,
  errorCode: "notANumber" | "ambiguousNumber",
  { t, formatNumberInput }: Localization,
): string {
  if (errorCode === "notANumber") {
    return t("validation.notANumber", { example: formatNumberInput(1.5) });
  }
  // A numeric keypad offers only one separator, so the decimal reading adds a zero instead.
  return t("validation.ambiguousNumber", {
    input,
    wholeReading: input.replace(/[.,]/, ""),
    decimalReading: `${input}0`,
  });
}

function findRuleViolation(
  value: number,
  { minimum, maximum, isInteger = false }: NumberRules,
  { t, formatNumberInput }: Localization,
): string | undefined {
  if (isInteger && !Number.isInteger(value)) {
    return t("validation.notAnInteger");
  }
  if (minimum === undefined && roundDecimal(value, SIGNIFICANT_DECIMAL_COUNT) <= 0) {
    return t("validation.greaterThan", { limit: 0 });
  }
  if (minimum !== undefined && value < minimum) {
    return t("validation.atLeast", { limit: formatNumberInput(minimum) });
  }
  if (value > maximum) {
    return t("validation.atMost", { limit: formatNumberInput(maximum) });
  }
  return undefined;
}
