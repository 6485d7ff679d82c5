import { AMOUNT_DECIMAL_COUNT } from "@/domain/amounts";
import { roundDecimal, type DecimalSeparator } from "@/domain/decimal";

const MAX_INPUT_DECIMAL_COUNT = 9;

export type NumberFormatters = {
  /** Groups digits and shows up to `maxDecimalCount` (default 3) decimals: "3,120", "1.8". */
  readonly formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** Groups digits and shows exactly `decimalCount` decimals: "60.0". */
  readonly formatFixed: (value: number, decimalCount: number) => string;
  /** A product total without its unit: "3.600". */
  readonly formatAmount: (value: number) => string;
  /** Hectares without the unit: "1.20", "0.4215". */
  readonly formatArea: (areaHa: number) => string;
  /** The text of an input field, without digit grouping. It is empty for undefined. */
  readonly formatNumberInput: (value: number | undefined) => string;
};

export function createNumberFormatters(
  languageTag: string,
  decimalSeparator: DecimalSeparator,
): NumberFormatters {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const cachedFormats = new Map<string, Intl.NumberFormat>();

  function formatDecimal(value: number, minDecimalCount: number, maxDecimalCount: number): string {
    const cacheKey = `${minDecimalCount}:${maxDecimalCount}`;
    const numberFormat =
      cachedFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: minDecimalCount,
        maximumFractionDigits: maxDecimalCount,
      });
    cachedFormats.set(cacheKey, numberFormat);
    return numberFormat.format(roundDecimal(value, maxDecimalCount));
  }

  return {
    formatNumber: (value, maxDecimalCount = AMOUNT_DECIMAL_COUNT) =>
      formatDecimal(value, 0, maxDecimalCount),
    formatFixed: (value, decimalCount) => formatDecimal(value, decimalCount, decimalCount),
    formatAmount: (value) => formatDecimal(value, AMOUNT_DECIMAL_COUNT, AMOUNT_DECIMAL_COUNT),
    formatArea: (areaHa) => formatDecimal(areaHa, 2, 4),
    formatNumberInput: (value) =>
      value === undefined
        ? ""
        : String(roundDecimal(value, MAX_INPUT_DECIMAL_COUNT)).replace(".", decimalSeparator),
  };
}
