import { sumBy } from "@/domain/collections";
import type { CollectionSummary, ImportSummary } from "@/domain/master-data-import";
import type { SkippedContent } from "@/exchange/master-data-workbook/find-table";
import type { Localization } from "@/i18n/localization";
import type { Statistic } from "@/ui/statistics-card";

const CHANGE_TYPES = ["added", "changed", "deactivated"] as const;

const MAX_LISTED_COUNT = 4;

export function listChangeStatistics(
  summary: ImportSummary,
  { t, formatNumber }: Localization,
): Statistic[] {
  return CHANGE_TYPES.map((changeType) => {
    const count = sumBy(Object.values(summary), (changes) => changes[`${changeType}Names`].length);
    return {
      label: t(`masterDataImport.changes.${changeType}`),
      value: formatNumber(count),
      isZero: count === 0,
    };
  });
}

/** Returns one line for each type of change: "Added: Mill Field, Church Slope". */
export function formatChanges(changes: CollectionSummary, localization: Localization): string {
  const { t } = localization;
  const lines = CHANGE_TYPES.flatMap((changeType) => {
    const names = changes[`${changeType}Names`];
    const label = t(`masterDataImport.changes.${changeType}`);
    return names.length === 0 ? [] : `${label}: ${formatShortList(names, localization)}`;
  });
  return lines.join("\n") || t("masterDataImport.changes.none");
}

/** Returns an empty string if the importer read everything. */
export function formatSkippedContent(
  skippedContent: readonly SkippedContent[],
  localization: Localization,
): string {
  return skippedContent
    .flatMap((sheet) =>
      (["headers", "rowNumbers"] as const)
        .filter((part) => sheet[part].length > 0)
        .map((part) =>
          localization.t(`masterDataImport.skipped.${part}`, {
            sheetName: sheet.sheetName,
            count: sheet[part].length,
            list: formatShortList(sheet[part], localization),
          }),
        ),
    )
    .join("\n");
}

/** "A, B, C, D and 12 more". */
export function formatShortList(values: readonly (string | number)[], { t }: Localization): string {
  const list = values.slice(0, MAX_LISTED_COUNT).join(", ");
  const remainingCount = values.length - MAX_LISTED_COUNT;
  return remainingCount > 0
    ? t("masterDataImport.truncatedList", { list, count: remainingCount })
    : list;
}
