import { getEnteredDose } from "@/domain/dosing";
import type { MasterDataIndex, Product } from "@/domain/master-data";
import { ALLOWED_PRODUCT_KINDS, type ApplicationRecord } from "@/domain/record";
import { getSnapshotItem } from "@/domain/snapshot";

import type { FormContext } from "../form/record-form-definition";
import { createLineValues, type ApplicationValues } from "./application-values";

/** Copies the plots and lines of `record` into `values`, without items that are now inactive. */
export function repeatApplication<Values extends ApplicationValues>(
  values: Values,
  record: ApplicationRecord,
  { book, localization }: FormContext,
): Values {
  const { plots, products, operators } = book.masterData;
  const previousOperatorId = operators.get(record.operatorId)?.active ? record.operatorId : "";
  return {
    ...values,
    plotIds: record.plotIds.filter((id) => plots.get(id)?.active),
    lines: record.lines.flatMap((line) => {
      const product = products.get(line.productId);
      if (product === undefined || !isUsableProduct(product, record)) {
        return [];
      }
      // A dose in kg does not carry over to a product that is now measured in litres.
      const hasEqualUnit =
        getSnapshotItem(record.snapshot.products, product.id).unit === product.unit;
      return createLineValues(
        product.id,
        hasEqualUnit ? getEnteredDose(line, product.unit) : undefined,
        localization,
      );
    }),
    operatorId: values.operatorId || previousOperatorId,
  };
}

export function listOmittedItemNames(
  record: ApplicationRecord,
  masterData: MasterDataIndex,
): string[] {
  const { plots, products, operators } = record.snapshot;
  return [
    ...plots.filter(({ id }) => !masterData.plots.get(id)?.active),
    ...products.filter(({ id }) => !isUsableProduct(masterData.products.get(id), record)),
    ...operators.filter(({ id }) => !masterData.operators.get(id)?.active),
  ].map(({ name }) => name);
}

/** A product's kind can be corrected later. As a fertilization, a pesticide would cause no warning. */
function isUsableProduct(product: Product | undefined, { type }: ApplicationRecord): boolean {
  return product?.active === true && ALLOWED_PRODUCT_KINDS[type].includes(product.kind);
}
