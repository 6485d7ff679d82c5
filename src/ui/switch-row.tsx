import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useColors } from "@/theme/use-theme";

import { ListRow } from "./list-row";

type SwitchRowProps = {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
};

/** A press anywhere on the row toggles. A screen reader operates the switch itself. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          // `Switch` ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.success, false: colors.inputBorder }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
