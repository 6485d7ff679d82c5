import type { ReactElement } from "react";

import { createProductUnitKey } from "@/domain/season-report/product-unit-key";
import { useLocalization } from "@/i18n/use-localization";
import { Badge } from "@/ui/badge";
import { Text } from "@/ui/text";

import { SummaryCard, SummaryLine } from "../summary-card";
import { useReportScope, useStock } from "../use-season-report";
import { formatProductQuantity, pickPreviewBalances } from "./stock-view";

export function StockCard(): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const { season, isPastSeason } = useReportScope();
  const balances = useStock();
  if (balances.length === 0) {
    return null;
  }
  const count = balances.filter((balance) => balance.closingQuantity > 0).length;
  return (
    <SummaryCard
      title={t("seasonReport.stock.summary", { count })}
      href="/stock"
      caption={isPastSeason ? t("seasonReport.stock.atSeasonEnd", { season }) : undefined}
    >
      {pickPreviewBalances(balances).map(({ product, closingQuantity, hasShortfall }) => (
        <SummaryLine key={createProductUnitKey(product)} label={product.name}>
          {hasShortfall ? (
            <Badge
              tone="warning"
              label={t("seasonReport.stock.shortfall", {
                quantity: formatProductQuantity(-closingQuantity, product, localization),
              })}
            />
          ) : (
            <Text color="textSecondary">
              {formatProductQuantity(closingQuantity, product, localization)}
            </Text>
          )}
        </SummaryLine>
      ))}
    </SummaryCard>
  );
}
