import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { StockBalance } from "@/domain/season-report/stock";
import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { SectionHeader } from "@/ui/section-header";
import { Text } from "@/ui/text";

import { createFieldHref } from "../report-links";
import { SummaryLine } from "../summary-card";
import { useReportScope } from "../use-season-report";
import { formatProductQuantity } from "./stock-view";

const TERM_NAMES = ["openingQuantity", "purchasedQuantity", "usedQuantity"] as const;

export function ProductStockSummary({ balance }: { readonly balance: StockBalance }): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <PageSection>
        <BalanceCard balance={balance} />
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
          onPress={() => router.navigate(createFieldHref(balance.product.id, "openingStock"))}
        />
      </PageSection>
      <SectionHeader title={t("seasonReport.stock.movements")} />
    </>
  );
}

function BalanceCard({ balance }: { readonly balance: StockBalance }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { season, isPastSeason } = useReportScope();
  const { product, closingQuantity } = balance;
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="headline" weight="medium">
          {formatProductQuantity(closingQuantity, product, localization)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isPastSeason
            ? t("seasonReport.stock.atSeasonEnd", { season })
            : t("seasonReport.stock.title")}
        </Text>
      </View>
      <Divider />
      {TERM_NAMES.map((name) => (
        <SummaryLine key={name} label={t(`seasonReport.stock.figures.${name}`, { season })}>
          <Text color="textSecondary">
            {formatProductQuantity(balance[name], product, localization)}
          </Text>
        </SummaryLine>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
