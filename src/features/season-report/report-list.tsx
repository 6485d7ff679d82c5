import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createSearchMatcher } from "@/domain/text";
import { spacing } from "@/theme/tokens";
import { List, type ListProps } from "@/ui/list";
import { NoMatches } from "@/ui/no-matches";
import { SearchField } from "@/ui/search-field";

const MIN_SEARCHABLE_ITEM_COUNT = 12;

type SearchableReportListProps<Item> = ListProps<Item> & {
  readonly data: readonly Item[];
  readonly searchPlaceholder: string;
  readonly listSearchFields: (item: Item) => readonly (string | undefined)[];
};

/** The scrolling body of a report screen. */
export function ReportList<Item>(props: ListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return <List bottomPadding={insets.bottom + spacing.lg} {...props} />;
}

/** A long list gets a search field. A search hides the header, so results clear the keyboard. */
export function SearchableReportList<Item>({
  data,
  searchPlaceholder,
  listSearchFields,
  ListHeaderComponent,
  ...props
}: SearchableReportListProps<Item>): ReactElement {
  const [query, setQuery] = useState("");
  const isSearching = query !== "";
  const matchesQuery = createSearchMatcher(query);
  return (
    <>
      {(isSearching || data.length >= MIN_SEARCHABLE_ITEM_COUNT) && (
        <View style={styles.search}>
          <SearchField placeholder={searchPlaceholder} query={query} onChangeQuery={setQuery} />
        </View>
      )}
      <ReportList
        // Starting or clearing a search resets the scroll position.
        key={String(isSearching)}
        {...props}
        data={data.filter((item) => matchesQuery(listSearchFields(item)))}
        ListHeaderComponent={isSearching ? null : ListHeaderComponent}
        ListEmptyComponent={isSearching ? <NoMatches query={query} /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
