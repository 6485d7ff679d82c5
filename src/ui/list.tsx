import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

export type ListProps<Item> = Omit<FlashListProps<Item>, "contentContainerStyle"> & {
  readonly ref?: Ref<FlashListRef<Item>>;
  readonly bottomPadding?: number;
};

/** A list of any length. Its last row scrolls clear of the keyboard. */
export function List<Item>({ bottomPadding = 0, ...props }: ListProps<Item>): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // Otherwise a cleared search keeps its first match at the top, with earlier rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: Math.max(bottomPadding, keyboardHeight),
      }}
      {...props}
    />
  );
}

/**
 * FlashList throws "not enough layouts" for a layout event that arrives after the data has shrunk
 * (Shopify/flash-list#2291). This cell passes events only to the handler of its current index.
 */
function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
