import type { FarmBook } from "@/domain/farm-book";
import type { Purchase } from "@/domain/record";
import { resolveProduct, type ResolvedProduct } from "@/domain/record-references";

import { listRecordsOldestFirst } from "./record-order";

export type PurchaseRow = { readonly record: Purchase; readonly product: ResolvedProduct };

export function listPurchaseRows(book: FarmBook, season: number): PurchaseRow[] {
  return listRecordsOldestFirst(book, "purchase", season).map((record) => ({
    record,
    product: resolveProduct(record, record.productId, book.masterData),
  }));
}
