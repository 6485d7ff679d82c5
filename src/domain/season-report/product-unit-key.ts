import type { ProductSnapshot } from "../snapshot";

/** A product's unit can change between records. Separate keys keep kg and l from being summed. */
export function createProductUnitKey(product: Pick<ProductSnapshot, "id" | "unit">): string {
  return `${product.unit}:${product.id}`;
}
