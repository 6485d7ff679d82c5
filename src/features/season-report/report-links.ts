import type { Href } from "expo-router";

import type { MasterDataCollection } from "@/domain/master-data";
import type { AuditFindingKind, RequiredField } from "@/domain/season-report/audit-finding";
import type { StockProduct } from "@/domain/season-report/stock";

type LinkedField = RequiredField | "openingStock";

const FIELD_COLLECTIONS: Record<LinkedField, MasterDataCollection> = {
  waitingDays: "products",
  registrationNo: "products",
  openingStock: "products",
  eppoCode: "plots",
  parcelNo: "plots",
  certificateNo: "operators",
};

export function createFieldHref(id: string, field: LinkedField): Href {
  return {
    pathname: "/master-data/item",
    params: { collection: FIELD_COLLECTIONS[field], id, field },
  };
}

export function createRecordHref(recordId: string): Href {
  return { pathname: "/records/[recordId]", params: { recordId } };
}

export function createPurchaseHref(productId?: string): Href {
  return { pathname: "/records/new", params: { type: "purchase", productId } };
}

export function createPlotHref(id: string): Href {
  return { pathname: "/book/plot", params: { id } };
}

export function createFindingsHref(kind: AuditFindingKind): Href {
  return { pathname: "/book/findings", params: { kind } };
}

export function createProductStockHref({ id, unit }: StockProduct): Href {
  return { pathname: "/stock/product", params: { id, unit } };
}
