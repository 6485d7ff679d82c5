import { sumBy } from "@/domain/collections";
import { calculateTankAmount, calculateTankFills } from "@/domain/dosing";
import { convertFromProductUnit, getQuantityUnit } from "@/domain/units";
import { joinDetails, type Localization } from "@/i18n/localization";

import type { ApplicationPreview } from "../application/application-preview";

export type TankView = {
  readonly title: string;
  readonly volume: string;
  readonly products: readonly {
    readonly id: string;
    readonly name: string;
    readonly amount: string;
  }[];
};

export type TankFillsView = { readonly summary: string; readonly tanks: readonly TankView[] };

/** Returns undefined until the form has plots, a water volume and one dose. */
export function buildTankFillsView(
  { conditions: { waterLPerHa }, treatedAreaHa, lines }: ApplicationPreview,
  tankVolumeL: number,
  { t, formatNumber }: Localization,
): TankFillsView | undefined {
  if (waterLPerHa === undefined || lines.every((line) => line.totalAmount === undefined)) {
    return undefined;
  }
  const { fullTankCount, remainderL, totalWaterL } = calculateTankFills(
    waterLPerHa,
    treatedAreaHa,
    tankVolumeL,
  );
  const fills = [
    {
      title: t("spray.tank.full", { count: fullTankCount }),
      count: fullTankCount,
      volumeL: tankVolumeL,
    },
    {
      title: t(fullTankCount > 0 ? "spray.tank.last" : "spray.tank.only"),
      count: remainderL > 0 ? 1 : 0,
      volumeL: remainderL,
    },
  ].filter(({ count }) => count > 0);

  return {
    summary: joinDetails(
      t("spray.tank.fillCount", { count: sumBy(fills, ({ count }) => count) }),
      `${formatNumber(totalWaterL, 1)} l`,
    ),
    tanks: fills.map(({ title, volumeL }) => ({
      title,
      volume: `${formatNumber(volumeL, 1)} l`,
      products: lines.flatMap(({ product: { id, name, unit: productUnit }, values, dosePerHa }) => {
        if (dosePerHa === undefined) {
          return [];
        }
        const unit = getQuantityUnit(productUnit, values.isSubunit);
        const amount = convertFromProductUnit(
          calculateTankAmount(dosePerHa, waterLPerHa, volumeL),
          unit,
        );
        return { id, name, amount: `${formatNumber(amount, values.isSubunit ? 1 : 3)} ${unit}` };
      }),
    })),
  };
}
