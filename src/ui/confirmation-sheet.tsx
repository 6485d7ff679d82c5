import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/theme/tokens";

import { Button } from "./button";
import type { IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Sheet } from "./sheet";
import { SheetTitle } from "./sheet-title";
import { Text } from "./text";

type ConfirmationSheetProps = {
  readonly icon: IconSource;
  /** "warning" makes cancelling the filled button. "error" makes confirming a red button. */
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly isBusy?: boolean;
  /** Rendered between the message and the buttons. */
  readonly children?: ReactNode;
};

export function ConfirmationSheet({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isBusy,
  children,
}: ConfirmationSheetProps): ReactElement {
  const confirmProps = { label: confirmLabel, onPress: onConfirm, isBusy };
  const cancelProps = { label: cancelLabel, onPress: onCancel };
  const [mainProps, alternativeProps] =
    tone === "warning" ? [cancelProps, confirmProps] : [confirmProps, cancelProps];
  return (
    <Sheet onClose={onCancel}>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.group}>
          <SheetTitle variant="headline">{title}</SheetTitle>
          <Text variant="bodyLarge" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
        <View style={[styles.group, styles.buttons]}>
          <Button variant={tone === "error" ? "destructive" : "primary"} {...mainProps} />
          <Button variant="text" {...alternativeProps} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  group: { gap: spacing.sm },
  buttons: { paddingTop: spacing.sm },
});
