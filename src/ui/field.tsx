import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import { use, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { InvalidFieldsContext } from "./form-layout";
import { Icon } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export type FieldProps = {
  readonly label?: string;
  /** Shown opposite the label, such as the selected area or "Optional". */
  readonly labelDetail?: string;
  readonly hint?: string;
  readonly errorMessage?: string;
};

/** The label, hint and error around any input. */
export function Field({
  label,
  labelDetail,
  hint,
  errorMessage,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const invalidFields = use(InvalidFieldsContext);
  const isInvalid = errorMessage !== undefined;

  useAnnouncement(isInvalid ? [label, errorMessage].filter(Boolean).join(": ") : undefined);
  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || view === null) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [isInvalid, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? (
        <View style={styles.labelRow}>
          <Text weight="medium" style={styles.shrinkingText}>
            {label}
          </Text>
          {labelDetail ? <Text color="textSecondary">{labelDetail}</Text> : null}
        </View>
      ) : null}
      {children}
      {isInvalid && (
        <View accessible role="alert" style={styles.errorRow}>
          <Icon source={AlertCircleIcon} size="small" color="error" />
          <Text color="error" style={styles.shrinkingText}>
            {errorMessage}
          </Text>
        </View>
      )}
      {hint && !isInvalid ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  errorRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinkingText: { flexShrink: 1 },
});
