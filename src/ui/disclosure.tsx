import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import ArrowUp01Icon from "@hugeicons/core-free-icons/ArrowUp01Icon";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type DisclosureProps = {
  readonly label: string;
  readonly isInitiallyExpanded?: boolean;
  /** Keeps the content expanded, for an error or a value that must not be hidden. */
  readonly mustExpand?: boolean;
  readonly children: ReactNode;
};

export function Disclosure({
  label,
  isInitiallyExpanded = false,
  mustExpand = false,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (mustExpand && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text weight="medium">{label}</Text>
        <Icon source={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size="medium" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
