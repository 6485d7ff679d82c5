import { AMOUNT_DECIMAL_COUNT, getTreatedAreaPercent } from "../amounts";
import { sumBy } from "../collections";
import { roundDecimal } from "../decimal";
import type { MasterDataIndex } from "../master-data";
import { getPrimaryPlotId } from "../primary-plot";
import type { ApplicationRecord, ProductLine } from "../record";
import { resolveProduct, type ResolvedProduct } from "../record-references";

type ContentCalculator = (dosePerHa: number, product: ResolvedProduct) => number;

/** Returns the dose per hectare of the whole plot, which a strip treatment reduces. */
export function calculatePlotDosePerHa(record: ApplicationRecord, line: ProductLine): number {
  return (line.dosePerHa * getTreatedAreaPercent(record)) / 100;
}

/** Sums a content, such as nitrogen, in kg/ha for each primary plot id of `applications`. */
export function sumContentByPlot(
  applications: readonly ApplicationRecord[],
  masterData: MasterDataIndex,
  calculateContent: ContentCalculator,
): Map<string, number> {
  const sums = new Map<string, number>();
  for (const record of applications) {
    const kgPerHa = sumBy(record.lines, (line) =>
      calculateContent(
        calculatePlotDosePerHa(record, line),
        resolveProduct(record, line.productId, masterData),
      ),
    );
    for (const plotId of new Set(record.plotIds.map((id) => getPrimaryPlotId(id, masterData)))) {
      sums.set(plotId, (sums.get(plotId) ?? 0) + kgPerHa);
    }
  }
  return new Map([...sums].map(([id, sum]) => [id, roundDecimal(sum, AMOUNT_DECIMAL_COUNT)]));
}
