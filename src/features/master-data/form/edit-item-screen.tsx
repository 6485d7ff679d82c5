import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "@/features/shell";
import { useAppSelector } from "@/store/hooks";
import { selectMasterDataIndex } from "@/store/records/record-selectors";

import { OperatorForm } from "./operator-form";
import { PlotForm } from "./plot-form";
import { ProductForm } from "./product-form";

type EditItemParams = { collection?: string; id?: string; field?: string };

export function EditItemScreen(): ReactElement {
  const { collection, id = "", field } = useLocalSearchParams<EditItemParams>();
  const { plots, products, operators } = useAppSelector(selectMasterDataIndex);

  const plot = collection === "plots" && plots.get(id);
  if (plot) {
    return <PlotForm key={id} item={plot} focusedField={field} />;
  }
  const product = collection === "products" && products.get(id);
  if (product) {
    return <ProductForm key={id} item={product} focusedField={field} />;
  }
  const operator = collection === "operators" && operators.get(id);
  if (operator) {
    return <OperatorForm key={id} item={operator} focusedField={field} />;
  }
  return <NotFoundScreen />;
}
