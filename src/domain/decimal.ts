export type DecimalSeparator = "." | ",";

export type DecimalParseResult =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly errorCode: "notANumber" | "ambiguousNumber" };

/** Digits beyond this precision hold only the binary error of a few multiplications. */
const RELIABLE_DIGIT_COUNT = 14;

const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Rounds half away from zero as decimal arithmetic does: 0.35 × 0.35 gives 0.123, not 0.122. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const scaledMagnitude = Math.round(
    Number((Math.abs(value) * scale).toPrecision(RELIABLE_DIGIT_COUNT)),
  );
  return scaledMagnitude === 0 ? 0 : (Math.sign(value) * scaledMagnitude) / scale;
}

/**
 * Parses a number with a decimal comma or point and optional digit grouping.
 *
 * A single separator before three digits is a decimal separator only if it is `localeSeparator`.
 * Otherwise ("3.120" in German), or if the locale is unknown, the input is ambiguous.
 */
export function parseDecimal(
  input: string,
  localeSeparator: DecimalSeparator | undefined,
): DecimalParseResult {
  const text = input.trim();
  const groupedMatch = GROUPED_PATTERN.exec(text);

  if (UNGROUPED_PATTERN.test(text)) {
    const isAmbiguous = groupedMatch !== null && groupedMatch[2] !== localeSeparator;
    return isAmbiguous
      ? { isValid: false, errorCode: "ambiguousNumber" }
      : parseFiniteNumber(text.replace(",", "."));
  }
  if (groupedMatch !== null) {
    const [, integerPart = "", groupSeparator = "", fractionPart = "0"] = groupedMatch;
    return parseFiniteNumber(`${integerPart.replaceAll(groupSeparator, "")}.${fractionPart}`);
  }
  return { isValid: false, errorCode: "notANumber" };
}

function parseFiniteNumber(text: string): DecimalParseResult {
  const value = Number(text);
  return Number.isFinite(value)
    ? { isValid: true, value }
    : { isValid: false, errorCode: "notANumber" };
}
