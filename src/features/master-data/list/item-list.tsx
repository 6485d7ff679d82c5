import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MasterDataCollection, MasterDataItem } from "@/domain/master-data";
import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { FloatingActionButton, useFloatingButtonPadding } from "@/ui/floating-action-button";
import { List } from "@/ui/list";
import { NoMatches } from "@/ui/no-matches";
import { ScrollContent } from "@/ui/scroll-content";
import { SearchField } from "@/ui/search-field";
import { SectionHeader } from "@/ui/section-header";

import { COLLECTION_ICONS, openNewItemForm } from "../collections";
import {
  createItemRows,
  searchItemRows,
  type ItemListEntry,
  type ItemRowView,
} from "./item-list-view";
import { ItemRow } from "./item-row";
import { LastImportRow } from "./last-import-row";

type ItemListProps = {
  readonly collection: MasterDataCollection;
  readonly items: readonly MasterDataItem[];
};

export function ItemList({ collection, items }: ItemListProps): ReactElement {
  const { t, formatNumber } = useLocalization();
  const bottomPadding = useFloatingButtonPadding();
  const [query, setQuery] = useState("");
  const listRef = useRef<FlashListRef<ItemListEntry>>(null);
  const rows = useItemRows(items);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  if (items.length === 0) {
    return <EmptyItemList collection={collection} />;
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t(`masterData.${collection}.search`)}
          query={query}
          onChangeQuery={changeQuery}
        />
      </View>
      <List
        ref={listRef}
        data={searchItemRows(rows, query)}
        keyExtractor={(entry) => (entry.type === "item" ? `item:${entry.id}` : entry.type)}
        getItemType={(entry) => entry.type}
        renderItem={({ item: entry }) =>
          entry.type === "item" ? (
            <ItemRow collection={collection} row={entry} />
          ) : (
            <SectionHeader title={t("terms.inactive")} detail={formatNumber(entry.count)} />
          )
        }
        ListHeaderComponent={query === "" ? <LastImportRow /> : null}
        ListEmptyComponent={<NoMatches query={query} />}
        bottomPadding={bottomPadding}
      />
      <FloatingActionButton
        label={t(`masterData.${collection}.singular`)}
        accessibilityLabel={t(`masterData.${collection}.add`)}
        onPress={() => openNewItemForm(collection)}
      />
    </>
  );
}

/** A hook of its own, so that React Compiler caches the rows independently of the search query. */
function useItemRows(items: readonly MasterDataItem[]): ItemRowView[] {
  const localization = useLocalization();
  return createItemRows(items, localization);
}

function EmptyItemList({ collection }: Pick<ItemListProps, "collection">): ReactElement {
  const { t } = useLocalization();
  return (
    <ScrollContent>
      <LastImportRow />
      <EmptyState
        icon={COLLECTION_ICONS[collection]}
        title={t(`masterData.${collection}.emptyTitle`)}
        message={t(`masterData.${collection}.emptyMessage`)}
      >
        <Button
          icon={Add01Icon}
          label={t(`masterData.${collection}.add`)}
          onPress={() => openNewItemForm(collection)}
        />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
