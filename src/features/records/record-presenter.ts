import type { FarmBook } from "@/domain/farm-book";
import type { LocalDate } from "@/domain/local-date";
import type { FarmRecord } from "@/domain/record";
import type { Localization } from "@/i18n/localization";

export type PresentationContext = {
  readonly book: FarmBook;
  readonly localization: Localization;
  readonly today: LocalDate;
};

export type RecordSummary = {
  readonly title: string;
  readonly subtitle: string;
  /** Texts about waiting periods, shown as yellow marks. */
  readonly warnings?: readonly string[];
};

/** A field without a value is not shown. */
export type RecordDetail = readonly [label: string, value: string | undefined];

/** What a record type contributes to the shared list and the read-only view. */
export type RecordPresenter<Saved extends FarmRecord> = {
  readonly formatSummary: (record: Saved, context: PresentationContext) => RecordSummary;
  readonly listDetails: (record: Saved, context: PresentationContext) => RecordDetail[];
  /** The searchable texts besides the names in the snapshot. */
  readonly listSearchTexts: (record: Saved) => (string | undefined)[];
  /** The default is the number of records. */
  readonly formatMonthTotal?: (records: readonly Saved[], localization: Localization) => string;
};

export function formatQuantity(
  value: number | undefined,
  unit: string,
  { formatNumber }: Localization,
): string {
  return value === undefined ? "" : `${formatNumber(value)} ${unit}`.trim();
}
