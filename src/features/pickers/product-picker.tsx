import type { ReactElement } from "react";

import type { Product } from "@/domain/master-data";
import { ALLOWED_PRODUCT_KINDS } from "@/domain/record";
import { joinDetails } from "@/i18n/localization";
import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { Sheet } from "@/ui/sheet";
import { SheetHeader } from "@/ui/sheet-header";

import { PickerList, type PickerProps } from "./picker-list";
import { listOfferedItems } from "./picker-rows";

type ProductPickerProps = PickerProps & {
  readonly recordType: keyof typeof ALLOWED_PRODUCT_KINDS;
  /** "add" hides the selected products. "replace" marks the selected one. */
  readonly mode: "add" | "replace";
  readonly onSelect: (productId: string) => void;
};

export function ProductPicker({
  recordType,
  mode,
  selectedIds,
  onSelect,
  onClose,
}: ProductPickerProps): ReactElement {
  const { t } = useLocalization();
  const allowedKinds = ALLOWED_PRODUCT_KINDS[recordType];
  const products = useAppSelector(selectMasterData).products.filter(({ id, kind }) =>
    selectedIds.includes(id) ? mode === "replace" : allowedKinds.includes(kind),
  );

  function formatSubtitle({ kind, activeIngredient, registrationNo }: Product): string {
    return joinDetails(
      activeIngredient ?? t(`terms.productKind.${kind}`),
      registrationNo && t("pickers.products.registrationNo", { registrationNo }),
    );
  }

  return (
    <Sheet isTall onClose={onClose}>
      <PickerList
        collection="products"
        recordType={recordType}
        items={listOfferedItems(products, selectedIds)}
        selectedIds={selectedIds}
        selectionRole={mode === "replace" ? "radio" : undefined}
        newProductKind={allowedKinds[0]}
        listSearchTexts={(product) => [
          product.name,
          product.activeIngredient,
          product.registrationNo,
        ]}
        formatSubtitle={formatSubtitle}
        renderHeader={() => <SheetHeader title={t("pickers.products.title")} />}
        onPressItem={onSelect}
      />
    </Sheet>
  );
}
