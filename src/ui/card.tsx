import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

type CardProps = ViewProps & { readonly variant?: "outlined" | "filled" };

export function Card({ variant = "outlined", style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  filled: { backgroundColor: colors.secondaryBackground },
}));
