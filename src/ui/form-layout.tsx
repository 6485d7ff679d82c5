import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useWindowDimensions, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { ScreenFooter } from "./screen-footer";

/** A taller footer, as with large text, would leave no room for a field above the keyboard. */
const MAX_STICKY_FOOTER_FRACTION = 0.2;

/** Each `Field` that shows an error adds its view to this set. */
export const InvalidFieldsContext = createContext<Set<View> | undefined>(undefined);

type FormLayoutProps = {
  readonly children: ReactNode;
  readonly footer: ReactNode;
  /** Each increment scrolls to the first field that shows an error. */
  readonly submitCount: number;
};

/** Scrolling fields above a footer. A short footer and the focused field stay above the keyboard. */
export function FormLayout({ children, footer, submitCount }: FormLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [footerHeight, setFooterHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const isFooterSticky = footerHeight <= windowHeight * MAX_STICKY_FOOTER_FRACTION;

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount > 0 && content !== null && invalidFields.size > 0) {
      const offsets = [...invalidFields].map((field) => measureTopOffset(field, content));
      void Promise.all(offsets).then((topOffsets) =>
        scrollViewRef.current?.scrollTo({ y: Math.min(...topOffsets) - spacing.sm }),
      );
    }
  }, [submitCount, invalidFields]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: insets.bottom }}>
        <ScreenFooter
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          style={styles.footer}
        >
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { backgroundColor: colors.background },
}));
