import { groupBy } from "@/domain/collections";
import type { FarmRecord } from "@/domain/record";
import { createSearchMatcher } from "@/domain/text";
import type { Localization } from "@/i18n/localization";

import { getPresenter } from "../record-presenters";

export type RecordListRow =
  | { readonly kind: "month"; readonly key: string; readonly title: string; readonly total: string }
  | { readonly kind: "record"; readonly key: string; readonly record: FarmRecord };

/** Returns the `records` that match `query`, in their order, with a header before each month. */
export function buildListRows(
  records: readonly FarmRecord[],
  query: string,
  localization: Localization,
): RecordListRow[] {
  const matchesQuery = createSearchMatcher(query);
  const matches =
    query === "" ? records : records.filter((record) => matchesQuery(listSearchTexts(record)));
  const months = groupBy(matches, (record) => record.date.slice(0, "yyyy-MM".length));

  return [...months].flatMap(([month, monthRecords]): RecordListRow[] => {
    const [{ type, date }] = monthRecords;
    const total =
      getPresenter(type).formatMonthTotal?.(monthRecords, localization) ??
      localization.t(`terms.count.${type}`, { count: monthRecords.length });
    return [
      { kind: "month", key: month, title: localization.formatDate(date, "month"), total },
      ...monthRecords.map((record) => ({ kind: "record" as const, key: record.id, record })),
    ];
  });
}

function listSearchTexts(record: FarmRecord): (string | undefined)[] {
  const { plots, products, operators } = record.snapshot;
  return [
    ...plots.flatMap((plot) => [plot.name, plot.variety]),
    ...products.flatMap((product) => [product.name, product.registrationNo]),
    ...operators.map((operator) => operator.name),
    ...getPresenter(record.type).listSearchTexts(record),
  ];
}
