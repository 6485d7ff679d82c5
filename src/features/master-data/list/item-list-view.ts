import type { MasterDataItem, Product } from "@/domain/master-data";
import { compareByName, createSearchMatcher } from "@/domain/text";
import { joinDetails, type Localization } from "@/i18n/localization";

export type ItemRowView = Pick<MasterDataItem, "id" | "name" | "active" | "source"> & {
  readonly type: "item";
  readonly details: string;
  /** Text that a search finds although the row does not show it. */
  readonly keywords: string;
  readonly isWaitingPeriodUnknown: boolean;
};

export type ItemListEntry =
  | ItemRowView
  | { readonly type: "inactiveHeader"; readonly count: number };

/** Returns the rows in name order. It is separate from the search, which runs on each keystroke. */
export function createItemRows(
  items: readonly MasterDataItem[],
  localization: Localization,
): ItemRowView[] {
  return [...items].sort(compareByName).map((item) => ({
    type: "item",
    id: item.id,
    name: item.name,
    active: item.active,
    source: item.source,
    details: formatItemDetails(item, localization),
    keywords: formatKeywords(item),
    isWaitingPeriodUnknown: item.active && "kind" in item && isWaitingPeriodUnknown(item),
  }));
}

/** Returns the rows that match `query`, with the inactive ones last, under their own header. */
export function searchItemRows(rows: readonly ItemRowView[], query: string): ItemListEntry[] {
  const matchesQuery = createSearchMatcher(query);
  const matchingRows = rows.filter((row) => matchesQuery([row.name, row.details, row.keywords]));
  const activeRows = matchingRows.filter((row) => row.active);
  const inactiveRows = matchingRows.filter((row) => !row.active);
  return inactiveRows.length === 0
    ? activeRows
    : [...activeRows, { type: "inactiveHeader", count: inactiveRows.length }, ...inactiveRows];
}

function formatItemDetails(item: MasterDataItem, localization: Localization): string {
  const { t, formatCrop, formatArea } = localization;
  if ("crop" in item) {
    return joinDetails(
      formatCrop(item),
      item.variety,
      `${formatArea(item.areaHa)} ha`,
      String(item.plantingYear),
    );
  }
  if ("kind" in item) {
    return formatProductDetails(item, localization);
  }
  return item.certificateNo === undefined
    ? t("masterData.noCertificate")
    : t("masterData.certificate", { certificateNo: item.certificateNo });
}

function formatProductDetails(product: Product, { t, formatNumber }: Localization): string {
  const { kind, waitingDays, wineWaitingDays, nPercent } = product;
  return joinDetails(
    t(`terms.productKind.${kind}`),
    waitingDays !== undefined && t("masterData.waitingDays", { count: waitingDays }),
    wineWaitingDays !== undefined && t("masterData.wineWaitingDays", { count: wineWaitingDays }),
    nPercent !== undefined && `${formatNumber(nPercent)}% N`,
  );
}

function formatKeywords(item: MasterDataItem): string {
  return joinDetails(
    item.source === "file" && item.id,
    "crop" in item && item.parcelNo,
    "kind" in item && joinDetails(item.registrationNo, item.activeIngredient),
  );
}

function isWaitingPeriodUnknown({ kind, waitingDays, wineWaitingDays }: Product): boolean {
  return kind === "pesticide" && waitingDays === undefined && wineWaitingDays === undefined;
}
