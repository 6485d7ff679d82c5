import { findDuplicateDelivery } from "./delivery-note";
import { getEnteredDose } from "./dosing";
import type { FarmBook } from "./farm-book";
import { getSeason, type LocalDate } from "./local-date";
import type { MasterDataCollection, Plot, Product } from "./master-data";
import type { ApplicationRecord, EnteredDose, RecordOfType, RecordType } from "./record";
import { resolvePlots } from "./record-references";
import { getSnapshotItem, type PlotSnapshot } from "./snapshot";
import { getPlotSpecies } from "./species";
import { normalizeText } from "./text";

const RECENT_SEASON_COUNT = 3;
const MAX_SUGGESTION_COUNT = 6;

export type DoseSuggestion = {
  readonly dose: EnteredDose;
  readonly dosePerHa: number;
  readonly record: ApplicationRecord;
};

/** Yields the records of the latest seasons, newest first. A season is sorted only if it is reached. */
function* iterateRecentRecords<Type extends RecordType>(
  book: FarmBook,
  type: Type,
): Generator<RecordOfType<Type>> {
  for (const season of book.listSeasons().slice(0, RECENT_SEASON_COUNT)) {
    yield* book.listRecords(type, season);
  }
}

/** Returns the first result of `getValue` that is defined, searching from the newest record. */
export function findLastValue<Type extends RecordType, Value>(
  book: FarmBook,
  type: Type,
  getValue: (record: RecordOfType<Type>) => Value | undefined,
): Value | undefined {
  for (const record of iterateRecentRecords(book, type)) {
    const value = getValue(record);
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}

/** Returns the most recently used values with distinct keys, newest first. */
function listRecentValues<Type extends RecordType, Value>(
  book: FarmBook,
  type: Type,
  listValues: (record: RecordOfType<Type>) => readonly Value[],
  getKey: (value: Value) => string,
): Value[] {
  const valuesByKey = new Map<string, Value>();
  for (const record of iterateRecentRecords(book, type)) {
    for (const value of listValues(record)) {
      if (!valuesByKey.has(getKey(value))) {
        valuesByKey.set(getKey(value), value);
      }
    }
    if (valuesByKey.size >= MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...valuesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}

export function listRecentTexts<Type extends RecordType>(
  book: FarmBook,
  type: Type,
  getText: (record: RecordOfType<Type>) => string,
): string[] {
  return listRecentValues(book, type, (record) => [getText(record)].filter(Boolean), normalizeText);
}

/** Returns the ids of recently used items that are still active. */
export function listRecentItemIds(
  book: FarmBook,
  type: RecordType,
  collection: MasterDataCollection,
): string[] {
  const currentItems = book.masterData[collection];
  return listRecentValues(
    book,
    type,
    (record) =>
      record.snapshot[collection].map(({ id }) => id).filter((id) => currentItems.get(id)?.active),
    (id) => id,
  );
}

/** Returns the sets of plots that were recently treated together, without inactive plots. */
export function listRecentPlotSelections(
  book: FarmBook,
  type: ApplicationRecord["type"],
): Plot[][] {
  return listRecentValues(
    book,
    type,
    (record) => {
      const plots = record.plotIds
        .flatMap((id) => book.masterData.plots.get(id) ?? [])
        .filter((plot) => plot.active);
      return plots.length > 0 ? [plots] : [];
    },
    (plots) => JSON.stringify(plots.map(({ id }) => id).sort()),
  );
}

/** Returns the last dose of `product` in a record that covered every crop of `plots`. */
export function findLastDose(
  book: FarmBook,
  type: ApplicationRecord["type"],
  product: Pick<Product, "id" | "unit">,
  plots: readonly PlotSnapshot[],
): DoseSuggestion | undefined {
  if (plots.length === 0) {
    return undefined;
  }
  return findLastValue(book, type, (record) => {
    const line = record.lines.find(({ productId }) => productId === product.id);
    if (line === undefined) {
      return undefined;
    }
    const hasEqualUnit =
      getSnapshotItem(record.snapshot.products, product.id).unit === product.unit;
    return hasEqualUnit && coversCrops(book, record, plots)
      ? { dose: getEnteredDose(line, product.unit), dosePerHa: line.dosePerHa, record }
      : undefined;
  });
}

/** Returns the last water volume of a spray that covered every crop of `plots`. */
export function findLastWaterVolume(
  book: FarmBook,
  plots: readonly PlotSnapshot[],
): number | undefined {
  return findLastValue(book, "spray", (spray) =>
    coversCrops(book, spray, plots) ? spray.waterLPerHa : undefined,
  );
}

/** Returns the first free number after this season's last note to `receiver`, or "". */
export function suggestNextNoteNo(book: FarmBook, receiver: string, date: LocalDate): string {
  const lastDelivery = book
    .listRecords("harvestDelivery", getSeason(date))
    .find((delivery) => normalizeText(delivery.receiver) === normalizeText(receiver));
  let noteNo = lastDelivery?.noteNo ?? "";
  while (noteNo !== "" && findDuplicateDelivery(book, { id: "", date, receiver, noteNo })) {
    noteNo = incrementNoteNo(noteNo, getSeason(date));
  }
  return noteNo;
}

/** Increments the last number that is not a year suffix: "0459/26" becomes "0460/26" in 2026. */
function incrementNoteNo(noteNo: string, season: number): string {
  const suffixPattern = new RegExp(`[/-](${season}|${String(season).slice(2)})$`);
  const yearSuffix = noteNo.startsWith(String(season))
    ? ""
    : (suffixPattern.exec(noteNo)?.[0] ?? "");
  const counterPart = noteNo.slice(0, noteNo.length - yearSuffix.length);
  const incrementedPart = counterPart.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, "0"),
  );
  return incrementedPart === counterPart ? "" : incrementedPart + yearSuffix;
}

function coversCrops(
  book: FarmBook,
  record: ApplicationRecord,
  plots: readonly PlotSnapshot[],
): boolean {
  const recordCrops = new Set(resolvePlots(record, book.masterData).map(getCropKey));
  return plots.every((plot) => recordCrops.has(getCropKey(plot)));
}

function getCropKey(plot: PlotSnapshot): string {
  return getPlotSpecies(plot) ?? plot.crop;
}
