import { z } from "zod";

import { toLocalDate } from "@/domain/local-date";
import type { Purchase } from "@/domain/record";
import { createSnapshot, EMPTY_SNAPSHOT, getSnapshotItem } from "@/domain/snapshot";
import { findLastValue } from "@/domain/suggestions";
import { getProductUnit, getQuantityUnit } from "@/domain/units";
import { createFieldSchemas } from "@/i18n/field-schemas";

import {
  createCommonShape,
  type CommonValues,
  type RecordFormDefinition,
} from "../form/record-form-definition";

const MAX_QUANTITY = 10_000_000;

export type PurchaseValues = CommonValues &
  Record<"productId" | "quantity" | "supplier" | "documentNo" | "batchNo", string> & {
    isSubunit: boolean;
  };

export const purchaseDefinition: RecordFormDefinition<PurchaseValues, Purchase> = {
  type: "purchase",

  createNewValues: ({ book }, now) => ({
    date: toLocalDate(now),
    retainedSnapshot: EMPTY_SNAPSHOT,
    productId: "",
    quantity: "",
    isSubunit: false,
    supplier: findLastValue(book, "purchase", (purchase) => purchase.supplier) ?? "",
    documentNo: "",
    batchNo: "",
  }),

  createEditValues: (record, { localization }) => ({
    date: record.date,
    retainedSnapshot: record.snapshot,
    productId: record.productId,
    quantity: localization.formatNumberInput(record.quantity),
    isSubunit: record.unit !== getProductUnit(record.unit),
    supplier: record.supplier,
    documentNo: record.documentNo,
    batchNo: record.batchNo ?? "",
  }),

  createSchema: (context) => {
    const { recordId, book, localization } = context;
    const { requiredText, optionalText, createNumber } = createFieldSchemas(localization);
    return z
      .object({
        ...createCommonShape(context),
        productId: z.string().min(1, localization.t("purchase.errors.noProduct")),
        quantity: createNumber({ maximum: MAX_QUANTITY }),
        isSubunit: z.boolean(),
        supplier: requiredText,
        documentNo: requiredText,
        batchNo: optionalText,
      })
      .transform(({ retainedSnapshot, isSubunit, ...fields }) => {
        const snapshot = createSnapshot(
          { productIds: [fields.productId] },
          book.masterData,
          retainedSnapshot,
        );
        const unit = getQuantityUnit(
          getSnapshotItem(snapshot.products, fields.productId).unit,
          isSubunit,
        );
        return { type: "purchase" as const, id: recordId, ...fields, unit, snapshot };
      });
  },
};
