import type { ReactElement } from "react";
import { View } from "react-native";

import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

export function Divider({ isInset = false }: { readonly isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginLeft: spacing.lg },
}));
