import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { PRODUCT_KINDS } from "@/domain/master-data";
import { NotFoundScreen } from "@/features/shell";
import { useServices } from "@/services/services-context";

import { parseCollection } from "../collections";
import { OperatorForm } from "./operator-form";
import { PlotForm } from "./plot-form";
import { ProductForm } from "./product-form";

/** A picker passes `id`, so that it can select the item as soon as the store holds it. */
type NewItemParams = { collection?: string; id?: string; name?: string; kind?: string };

export function NewItemScreen(): ReactElement {
  const params = useLocalSearchParams<NewItemParams>();
  const { createUuid } = useServices();
  // The id is created once, so a repeated save cannot add a second item.
  const [id] = useState(() => params.id || createUuid());
  const item = { id, name: params.name };

  switch (parseCollection(params.collection)) {
    case "plots":
      return <PlotForm item={item} />;
    case "products":
      return (
        <ProductForm item={{ ...item, kind: PRODUCT_KINDS.find((kind) => kind === params.kind) }} />
      );
    case "operators":
      return <OperatorForm item={item} />;
    case undefined:
      return <NotFoundScreen />;
  }
}
