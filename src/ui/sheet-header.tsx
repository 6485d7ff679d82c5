import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { SheetTitle } from "./sheet-title";
import { Text } from "./text";
import { Touchable } from "./touchable";

type SheetHeaderProps = {
  readonly title: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
};

export function SheetHeader({ title, action }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SheetTitle variant="title" style={styles.title}>
        {title}
      </SheetTitle>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text weight="medium">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingHorizontal: spacing.lg },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: "55%",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});
