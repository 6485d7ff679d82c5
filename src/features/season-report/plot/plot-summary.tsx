import type { ReactElement } from "react";

import type { PlotTotals, ProductUse } from "@/domain/season-report/plot-totals";
import { createProductUnitKey } from "@/domain/season-report/product-unit-key";
import { listWaitingIntervals } from "@/domain/season-report/waiting-intervals";
import { useLocalization } from "@/i18n/use-localization";
import { ListRow } from "@/ui/list-row";
import { PageSection } from "@/ui/page-section";
import { SectionHeader } from "@/ui/section-header";
import { StatisticsCard } from "@/ui/statistics-card";

import { RowQuantity } from "../row-quantity";
import { formatProductQuantity } from "../stock/stock-view";
import { useReportScope } from "../use-season-report";
import { CopperCard } from "./copper-card";
import { TimelineCard } from "./timeline-card";

const KEY_FIGURES = [
  { name: "sprayCount", decimalCount: 0 },
  { name: "nitrogenKgPerHa", decimalCount: 1 },
  { name: "copperKgPerHa", decimalCount: 2 },
  { name: "yieldTonnesPerHa", decimalCount: 1 },
] as const;

export function PlotSummary({ totals }: { readonly totals: PlotTotals }): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { book, season, today } = useReportScope();
  const { plot, records, copperPeriod, productUses } = totals;
  const statistics = KEY_FIGURES.map(({ name, decimalCount }) => ({
    label: t(`seasonReport.plot.figures.${name}`),
    value: formatNumber(totals[name], decimalCount),
    isZero: totals[name] === 0,
  }));
  return (
    <>
      <PageSection>
        <StatisticsCard statistics={statistics} />
        {records.length > 0 && (
          <TimelineCard
            season={season}
            today={today}
            records={records}
            waitingIntervals={listWaitingIntervals(book, plot, season)}
          />
        )}
        {copperPeriod.totalKgPerHa > 0 && <CopperCard period={copperPeriod} />}
      </PageSection>
      {productUses.length > 0 && (
        <SectionHeader
          title={t("seasonReport.plot.productsUsed")}
          detail={t("seasonReport.plot.perHectare")}
        />
      )}
      {productUses.map((productUse) => (
        <ProductUseRow key={createProductUnitKey(productUse.product)} {...productUse} />
      ))}
    </>
  );
}

function ProductUseRow({
  product,
  applicationCount,
  amountPerHa,
  lastDate,
}: ProductUse): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  return (
    <ListRow
      title={product.name}
      subtitle={t("seasonReport.plot.productUse", {
        count: applicationCount,
        date: formatDate(lastDate, "dayMonth"),
      })}
      trailing={<RowQuantity value={formatProductQuantity(amountPerHa, product, localization)} />}
    />
  );
}
