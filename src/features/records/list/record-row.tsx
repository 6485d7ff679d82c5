import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { FarmRecord } from "@/domain/record";
import { useAppSelector } from "@/store/hooks";
import { selectSyncState } from "@/store/records/record-selectors";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Badge } from "@/ui/badge";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";
import { useIsNarrowLayout } from "@/ui/use-is-narrow-layout";

import { openRecord } from "../record-navigation";
import { getPresenter } from "../record-presenters";
import { usePresentationContext } from "../use-presentation-context";
import { SwipeToDelete } from "./swipe-to-delete";
import { SyncBadge } from "./sync-badge";

type RecordRowProps = {
  readonly record: FarmRecord;
  /** A list with month headers shows the weekday below the day. */
  readonly dateCaption?: "weekday" | "shortMonth";
  /** Enables deletion by swipe and by accessibility action, for this device's records. */
  readonly onRequestDeletion?: (recordId: string) => void;
};

export function RecordRow({
  record,
  dateCaption = "shortMonth",
  onRequestDeletion,
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const context = usePresentationContext();
  const { t, formatDate } = context.localization;
  const isNarrow = useIsNarrowLayout();
  const syncState = useAppSelector((state) => selectSyncState(state, record.id));
  const {
    title,
    subtitle,
    warnings = [],
  } = getPresenter(record.type).formatSummary(record, context);
  const isDeletable = onRequestDeletion !== undefined && syncState !== undefined;
  const badge = syncState ? (
    <SyncBadge syncState={syncState} />
  ) : (
    <Badge icon={SmartPhone01Icon} label={record.deviceLabel} />
  );

  const renderRow = (isDisabled: boolean): ReactElement => (
    <ListRow
      isDisabled={isDisabled}
      title={title}
      subtitle={subtitle}
      leading={
        <View style={styles.dateTile}>
          <Text variant="title" weight="medium">
            {formatDate(record.date, "day")}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(record.date, dateCaption)}
          </Text>
        </View>
      }
      trailing={!isNarrow && badge}
      accessibilityActions={
        isDeletable ? [{ name: "delete", label: t("common.delete") }] : undefined
      }
      onAccessibilityAction={() => onRequestDeletion?.(record.id)}
      onPress={() => openRecord(record.id)}
    >
      {(isNarrow || warnings.length > 0) && (
        <>
          {warnings.map((warning) => (
            <Badge key={warning} tone="warning" label={warning} />
          ))}
          {isNarrow && badge}
        </>
      )}
    </ListRow>
  );
  return onRequestDeletion ? (
    <SwipeToDelete
      isEnabled={isDeletable}
      onSwiped={() => onRequestDeletion(record.id)}
      renderRow={renderRow}
    />
  ) : (
    renderRow(false)
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateTile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.secondaryBackground,
  },
}));
