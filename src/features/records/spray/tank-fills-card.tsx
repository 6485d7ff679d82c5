import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Field } from "@/ui/field";
import { Text } from "@/ui/text";

import type { ApplicationPreview } from "../application/application-preview";
import { buildTankFillsView } from "./tank-fills-view";

type TankFillsCardProps = { readonly preview: ApplicationPreview; readonly tankVolumeL: number };

export function TankFillsCard({ preview, tankVolumeL }: TankFillsCardProps): ReactElement | null {
  const localization = useLocalization();
  const view = buildTankFillsView(preview, tankVolumeL, localization);
  if (view === undefined) {
    return null;
  }
  return (
    <Field label={localization.t("spray.tank.title")} labelDetail={view.summary}>
      <Card variant="filled" style={styles.card}>
        {view.tanks.map((tank) => (
          <View key={tank.title} accessible style={styles.tank}>
            <View style={styles.row}>
              <Text variant="bodyLarge" weight="medium" style={styles.name}>
                {tank.title}
              </Text>
              <Text variant="bodyLarge" weight="medium">
                {tank.volume}
              </Text>
            </View>
            {tank.products.map((product) => (
              <View key={product.id} style={styles.row}>
                <Text color="textSecondary" style={styles.name}>
                  {product.name}
                </Text>
                <Text weight="medium">{product.amount}</Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  tank: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.md },
  name: { flex: 1 },
});
