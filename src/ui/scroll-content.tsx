import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

/** The scrolling body of a screen. It has no side margin, because rows span the full width. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
