import { calculateNitrogenKgPerHa } from "@/domain/amounts";
import { sumBy } from "@/domain/collections";
import type { Localization } from "@/i18n/localization";

import type { LinePreview } from "../application/application-preview";

/** Returns "31 kg N/ha", or undefined if no line has both a dose and a nitrogen content. */
export function formatNitrogen(
  lines: readonly Pick<LinePreview, "product" | "dosePerHa">[],
  { formatNumber }: Localization,
): string | undefined {
  const nitrogenKgPerHa = sumBy(lines, ({ product, dosePerHa = 0 }) =>
    calculateNitrogenKgPerHa(dosePerHa, product),
  );
  return nitrogenKgPerHa > 0 ? `${formatNumber(nitrogenKgPerHa)} kg N/ha` : undefined;
}
