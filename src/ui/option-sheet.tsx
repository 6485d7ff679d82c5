import type { ReactElement } from "react";
import { View } from "react-native";

import { SelectionRow } from "./selection-row";
import { Sheet } from "./sheet";
import { SheetHeader } from "./sheet-header";

export type SheetOption<Value> = {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
};

type OptionSheetProps<Value> = {
  readonly title: string;
  readonly options: readonly SheetOption<Value>[];
  readonly value: Value | undefined;
  readonly onSelect: (value: Value) => void;
  /** Also called after a selection. */
  readonly onClose: () => void;
};

/** A single choice from a short list. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <SheetHeader title={title} />
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <SelectionRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
