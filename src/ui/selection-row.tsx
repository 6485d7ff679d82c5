import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { iconSizes, radii } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

type SelectionRowProps = Pick<ListRowProps, "title" | "subtitle" | "trailing"> & {
  readonly role: "checkbox" | "radio";
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

export function SelectionRow({ isSelected, ...rowProps }: SelectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      aria-checked={isSelected}
      leading={
        <View style={[styles.indicator, styles[rowProps.role], isSelected && styles.selected]}>
          {isSelected && <Icon source={Tick02Icon} size="medium" color="textInverse" />}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: iconSizes.large,
    height: iconSizes.large,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  checkbox: { borderRadius: radii.chip },
  radio: { borderRadius: radii.full },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
