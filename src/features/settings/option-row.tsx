import { useState, type ReactElement } from "react";

import { ListRow } from "@/ui/list-row";
import { OptionSheet, type SheetOption } from "@/ui/option-sheet";

type OptionRowProps<Value> = {
  readonly title: string;
  readonly options: readonly SheetOption<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
};

/** A row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value extends string>(props: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow
        title={props.title}
        subtitle={selectedOption?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
