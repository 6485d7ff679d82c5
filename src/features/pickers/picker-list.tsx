import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MasterDataCollection, MasterDataItem, ProductKind } from "@/domain/master-data";
import type { RecordType } from "@/domain/record";
import { listRecentItemIds } from "@/domain/suggestions";
import { createSearchMatcher } from "@/domain/text";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectFarmBook } from "@/store/records/record-selectors";
import { spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { List } from "@/ui/list";
import { ListRow } from "@/ui/list-row";
import { SearchField } from "@/ui/search-field";
import { SectionHeader } from "@/ui/section-header";
import { SelectionRow } from "@/ui/selection-row";
import { Text } from "@/ui/text";

import { buildPickerRows, type PickerRow } from "./picker-rows";
import { useItemCreation } from "./use-item-creation";

export type PickerProps = {
  /** The type of the edited record. Its history determines the recent items. */
  readonly recordType: RecordType;
  readonly selectedIds: readonly string[];
  readonly onClose: () => void;
};

type PickerListProps<Item> = Omit<PickerProps, "onClose"> & {
  readonly collection: MasterDataCollection;
  readonly items: readonly Item[];
  /** Without a role the rows are buttons. */
  readonly selectionRole?: "checkbox" | "radio";
  readonly newProductKind?: ProductKind;
  readonly listSearchTexts: (item: Item) => readonly (string | undefined)[];
  readonly formatSubtitle: (item: Item) => string | undefined;
  readonly renderTrailing?: (item: Item) => ReactNode;
  readonly renderHeader: (matchingItems: readonly Item[]) => ReactNode;
  readonly filter?: { readonly control: ReactNode; readonly isIncluded: (item: Item) => boolean };
  /** Also called for an item that the user has just created. */
  readonly onPressItem: (id: string) => void;
};

/** The content of a picker sheet: search, recent items first, and a row that creates an item. */
export function PickerList<Item extends MasterDataItem>(
  props: PickerListProps<Item>,
): ReactElement {
  const { collection, items, selectionRole, filter, listSearchTexts, onPressItem } = props;
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const book = useAppSelector(selectFarmBook);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const openItemForm = useItemCreation(items, onPressItem);
  const [query, setQuery] = useState("");
  const searchText = query.trim();

  const matchesQuery = createSearchMatcher(searchText);
  const matchingItems = items.filter(
    (item) => (filter?.isIncluded(item) ?? true) && matchesQuery(listSearchTexts(item)),
  );
  const rows = buildPickerRows(
    matchingItems,
    listRecentItemIds(book, props.recordType, collection),
  );

  function renderRow({ item: row }: { readonly item: PickerRow<Item> }): ReactElement {
    if (row.kind === "header") {
      return <SectionHeader title={t(`pickers.${row.key}`)} />;
    }
    const { item } = row;
    const rowProps = {
      title: item.name,
      subtitle: joinDetails(!item.active && t("terms.inactive"), props.formatSubtitle(item)),
      trailing: props.renderTrailing?.(item),
      onPress: () => onPressItem(item.id),
    };
    return selectionRole ? (
      <SelectionRow
        role={selectionRole}
        isSelected={props.selectedIds.includes(item.id)}
        {...rowProps}
      />
    ) : (
      <ListRow {...rowProps} />
    );
  }

  return (
    <>
      {props.renderHeader(matchingItems)}
      <View style={styles.controls}>
        <SearchField
          placeholder={t(`pickers.${collection}.search`)}
          query={query}
          onChangeQuery={setQuery}
        />
        {filter?.control}
      </View>
      <List
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderScrollComponent={renderScrollComponent}
        bottomPadding={insets.bottom}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.emptyText}>
            {searchText === ""
              ? t(`pickers.${collection}.empty`)
              : t("common.noMatches.message", { query: searchText })}
          </Text>
        }
        ListFooterComponent={
          <ListRow
            leading={<Icon source={Add01Icon} />}
            title={t(`pickers.${collection}.create`)}
            subtitle={searchText}
            onPress={() =>
              openItemForm({ collection, name: searchText, kind: props.newProductKind })
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  emptyText: { padding: spacing.lg },
});
