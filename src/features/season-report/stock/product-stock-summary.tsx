import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { StockBalance } from "@/domain/season-report/stock";
import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { SectionHeader } from "@/ui/section-header";
import { StatisticsCard } from "@/ui/statistics-card";

import { createFieldHref } from "../report-links";

const FIGURE_NAMES = ["opening", "purchased", "used", "closing"] as const;

export function ProductStockSummary({ balance }: { readonly balance: StockBalance }): ReactElement {
  const { t, formatNumber } = useLocalization();
  const { id, unit } = balance.product;
  const statistics = FIGURE_NAMES.map((name) => {
    const quantity = balance[`${name}Quantity`];
    return {
      label: t(`seasonReport.stock.figures.${name}`, { unit }),
      value: formatNumber(quantity),
      isZero: quantity === 0,
    };
  });
  return (
    <>
      <PageSection>
        <StatisticsCard statistics={statistics} />
        {balance.hasShortfall && (
          <Notice
            tone="warning"
            icon={Alert02Icon}
            title={t("seasonReport.findings.stockShortfall.title")}
            message={t("seasonReport.findings.stockShortfall.advice")}
          />
        )}
        <Button
          variant="secondary"
          label={t("seasonReport.stock.setOpeningStock")}
          onPress={() => router.navigate(createFieldHref(id, "openingStock"))}
        />
      </PageSection>
      <SectionHeader title={t("seasonReport.stock.movements")} />
    </>
  );
}
