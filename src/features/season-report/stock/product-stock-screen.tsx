import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { createStockBalance, isPurchasable } from "@/domain/season-report/stock";
import { formatPlotSummary } from "@/features/records";
import { NotFoundScreen, SeasonSelector } from "@/features/shell";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { ScreenFooter } from "@/ui/screen-footer";
import { ScreenHeader } from "@/ui/screen-header";

import { createPurchaseHref, createRecordHref } from "../report-links";
import { ReportList } from "../report-list";
import { ReportNote } from "../report-note";
import { RowQuantity } from "../row-quantity";
import { useReportScope, useStock } from "../use-season-report";
import { ProductStockSummary } from "./product-stock-summary";
import { formatProductQuantity, listMovementEntries, type MovementEntry } from "./stock-view";

export function ProductStockScreen(): ReactElement {
  const { t } = useLocalization();
  const { id, unit } = useLocalSearchParams<{ id: string; unit: string }>();
  const { book, season } = useReportScope();
  const currentProduct = book.masterData.products.get(id);
  const balance =
    useStock().find(({ product }) => product.id === id && product.unit === unit) ??
    (currentProduct && createStockBalance(currentProduct, 0, []));
  if (balance === undefined) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <ScreenHeader title={balance.product.name} actions={<SeasonSelector />} />
      <ReportList
        data={listMovementEntries(balance)}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <MovementRow entry={item} />}
        ListHeaderComponent={<ProductStockSummary balance={balance} />}
        ListEmptyComponent={<ReportNote text={t("seasonReport.stock.noMovements", { season })} />}
      />
      {isPurchasable(balance.product) && (
        <ScreenFooter>
          <Button
            icon={Add01Icon}
            label={t("seasonReport.stock.addPurchase")}
            onPress={() => router.navigate(createPurchaseHref(id))}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function MovementRow({ entry }: { readonly entry: MovementEntry }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { record, product, quantity, remainingQuantity } = entry;
  const isPurchase = record.type === "purchase";
  return (
    <ListRow
      title={t(`terms.recordType.${record.type}`)}
      subtitle={joinDetails(
        formatDate(record.date, "dayMonth"),
        isPurchase ? record.supplier : formatPlotSummary(record.snapshot.plots, localization),
      )}
      trailing={
        <RowQuantity
          value={`${isPurchase ? "+" : ""}${formatProductQuantity(quantity, product, localization)}`}
          color={isPurchase ? "success" : "textPrimary"}
          caption={t("seasonReport.stock.remaining", {
            quantity: formatProductQuantity(remainingQuantity, product, localization),
          })}
        />
      }
      onPress={() => router.navigate(createRecordHref(record.id))}
    />
  );
}
