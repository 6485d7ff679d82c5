import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import DeliveryTruck01Icon from "@hugeicons/core-free-icons/DeliveryTruck01Icon";
import DropletIcon from "@hugeicons/core-free-icons/DropletIcon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import Plant02Icon from "@hugeicons/core-free-icons/Plant02Icon";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { RecordType } from "@/domain/record";
import { SetupChecklist } from "@/features/master-data";
import { useSendNow } from "@/features/sync";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectFarmBook } from "@/store/records/record-selectors";
import { selectSeason } from "@/store/session-slice";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { FloatingActionButton, useFloatingButtonPadding } from "@/ui/floating-action-button";
import { List } from "@/ui/list";
import { NoMatches } from "@/ui/no-matches";
import { PageSection } from "@/ui/page-section";
import { SearchField } from "@/ui/search-field";
import { SectionHeader } from "@/ui/section-header";

import { DeleteRecordSheet } from "../delete-record-sheet";
import { openNewRecord } from "../record-navigation";
import { DraftNotice } from "./draft-notice";
import { buildListRows } from "./list-rows";
import { RecordRow } from "./record-row";

const EMPTY_STATE_ICONS = {
  spray: DropletIcon,
  fertilization: Plant02Icon,
  harvestDelivery: DeliveryTruck01Icon,
  purchase: PackageIcon,
};

type RecordListScreenProps = {
  readonly type: RecordType;
  /** Scrolls with the list, above the search field. */
  readonly header?: ReactNode;
};

export function RecordListScreen({ type, header }: RecordListScreenProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const bottomPadding = useFloatingButtonPadding();
  const records = useAppSelector((state) =>
    selectFarmBook(state).listRecords(type, selectSeason(state)),
  );
  const { isSending, sendNow } = useSendNow();
  const [query, setQuery] = useState("");
  const [recordIdToDelete, setRecordIdToDelete] = useState<string>();

  // An active search could hide a record that was just saved, which invites a second entry.
  const [previousCount, setPreviousCount] = useState(records.length);
  if (records.length !== previousCount) {
    setPreviousCount(records.length);
    setQuery(records.length > previousCount ? "" : query);
  }

  return (
    <View style={styles.container}>
      <List
        data={buildListRows(records, query, localization)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === "month" ? (
            <SectionHeader title={row.title} detail={row.total} />
          ) : (
            <RecordRow
              record={row.record}
              dateCaption="weekday"
              onRequestDeletion={setRecordIdToDelete}
            />
          )
        }
        refreshing={isSending}
        onRefresh={sendNow}
        bottomPadding={bottomPadding}
        ListHeaderComponent={
          <>
            {/* A search hides the cards, so its field and results clear the keyboard. */}
            {query === "" && (
              <>
                <DraftNotice type={type} />
                <SetupChecklist />
                {header}
              </>
            )}
            {records.length > 0 && (
              <PageSection>
                <SearchField
                  placeholder={t(`recordList.search.${type}`)}
                  query={query}
                  onChangeQuery={setQuery}
                />
              </PageSection>
            )}
          </>
        }
        ListEmptyComponent={
          records.length > 0 ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState
              icon={EMPTY_STATE_ICONS[type]}
              title={t("recordList.emptyTitle")}
              message={t(`recordList.emptyMessage.${type}`)}
            >
              <Button
                variant="secondary"
                icon={Add01Icon}
                label={t(`recordList.add.${type}`)}
                onPress={() => openNewRecord(type)}
              />
            </EmptyState>
          )
        }
      />
      <FloatingActionButton
        label={t(`terms.recordType.${type}`)}
        accessibilityLabel={t(`recordForm.newTitle.${type}`)}
        onPress={() => openNewRecord(type)}
      />
      {recordIdToDelete !== undefined && (
        <DeleteRecordSheet
          recordId={recordIdToDelete}
          onClose={() => setRecordIdToDelete(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
