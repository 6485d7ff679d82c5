import type { ReactElement } from "react";

import { useLocalization } from "@/i18n/use-localization";
import { useAppSelector } from "@/store/hooks";
import { selectMasterData } from "@/store/master-data/master-data-slice";
import { Sheet } from "@/ui/sheet";
import { SheetHeader } from "@/ui/sheet-header";

import { PickerList, type PickerProps } from "./picker-list";
import { listOfferedItems } from "./picker-rows";

type OperatorPickerProps = PickerProps & { readonly onSelect: (operatorId: string) => void };

export function OperatorPicker({
  recordType,
  selectedIds,
  onSelect,
  onClose,
}: OperatorPickerProps): ReactElement {
  const { t } = useLocalization();
  const { operators } = useAppSelector(selectMasterData);
  return (
    <Sheet isTall onClose={onClose}>
      <PickerList
        collection="operators"
        recordType={recordType}
        items={listOfferedItems(operators, selectedIds)}
        selectedIds={selectedIds}
        selectionRole="radio"
        listSearchTexts={(operator) => [operator.name, operator.certificateNo]}
        formatSubtitle={({ certificateNo }) =>
          certificateNo && t("pickers.operators.certificateNo", { certificateNo })
        }
        renderHeader={() => <SheetHeader title={t("pickers.operators.title")} />}
        onPressItem={onSelect}
      />
    </Sheet>
  );
}
