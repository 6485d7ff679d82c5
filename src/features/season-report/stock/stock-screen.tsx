import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { createProductUnitKey } from "@/domain/season-report/product-unit-key";
import type { StockBalance } from "@/domain/season-report/stock";
import { SeasonSelector } from "@/features/shell";
import { useLocalization } from "@/i18n/use-localization";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";

import { createProductStockHref, createPurchaseHref } from "../report-links";
import { SearchableReportList } from "../report-list";
import { ReportNote } from "../report-note";
import { RowQuantity } from "../row-quantity";
import { useStock } from "../use-season-report";
import { formatProductQuantity } from "./stock-view";

export function StockScreen(): ReactElement {
  const { t } = useLocalization();
  const balances = useStock();
  return (
    <Screen>
      <ScreenHeader title={t("seasonReport.stock.title")} actions={<SeasonSelector />} />
      {balances.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={PackageIcon}
            title={t("seasonReport.stock.emptyTitle")}
            message={t("seasonReport.stock.emptyMessage")}
          >
            <Button
              variant="secondary"
              icon={Add01Icon}
              label={t("seasonReport.stock.addPurchase")}
              onPress={() => router.navigate(createPurchaseHref())}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <SearchableReportList
          data={balances}
          searchPlaceholder={t("seasonReport.stock.search")}
          listSearchFields={({ product }) => [product.name]}
          keyExtractor={({ product }) => createProductUnitKey(product)}
          renderItem={({ item }) => <StockRow balance={item} />}
          ListFooterComponent={<ReportNote text={t("seasonReport.stock.formula")} />}
        />
      )}
    </Screen>
  );
}

function StockRow({ balance }: { readonly balance: StockBalance }): ReactElement {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const { product, purchasedQuantity, usedQuantity, closingQuantity } = balance;
  return (
    <ListRow
      title={product.name}
      subtitle={
        balance.movements.length === 0
          ? t("seasonReport.stock.carriedOver")
          : t("seasonReport.stock.turnover", {
              purchased: formatNumber(purchasedQuantity),
              used: formatNumber(usedQuantity),
            })
      }
      trailing={
        <RowQuantity value={formatProductQuantity(closingQuantity, product, localization)} />
      }
      hasChevron
      onPress={() => router.navigate(createProductStockHref(product))}
    >
      {balance.hasShortfall && (
        <Badge tone="warning" label={t("seasonReport.findings.stockShortfall.title")} />
      )}
    </ListRow>
  );
}
