import { createContext, use, type ReactElement, type RefObject } from "react";
import type { Text as NativeText } from "react-native";

import { Text, type TextProps } from "./text";

export const SheetTitleRefContext = createContext<RefObject<NativeText | null> | null>(null);

/** The heading that receives the screen reader's focus when its sheet has opened. */
export function SheetTitle(props: TextProps): ReactElement {
  return <Text ref={use(SheetTitleRefContext)} role="heading" weight="medium" {...props} />;
}
