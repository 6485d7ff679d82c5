import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useFocusEffect } from "expo-router";
import {
  use,
  useCallback,
  useEffect,
  useId,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocalization } from "@/i18n/use-localization";
import { durationsMs, opacities, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { SetOpenSheetCountContext } from "./screen";
import { SheetTitleRefContext } from "./sheet-title";
import { Touchable } from "./touchable";

const TALL_SNAP_POINTS = ["90%"];
const ANIMATION_CONFIG = { duration: durationsMs.standard };
// On Android an exit animation can crash the renderer (software-mansion/react-native-reanimated#8422).
const EXIT_ANIMATION = Platform.OS === "ios" ? FadeOut.duration(durationsMs.short) : undefined;

type SheetProps = {
  /** Called after a drag down, a press on the backdrop or the system's back action. */
  readonly onClose: () => void;
  /** A tall sheet has a fixed height and brings its own list. Otherwise it fits its content. */
  readonly isTall?: boolean;
  /** False for content with a vertical gesture of its own, such as a picker wheel. */
  readonly isContentDraggable?: boolean;
  /**
   * Rendered through a portal, one commit later and outside the caller's context providers. The
   * state of a text input must therefore live in a component inside `children`.
   */
  readonly children: ReactNode;
};

/** A bottom sheet that is open while it is mounted. It needs a `Screen` ancestor. */
export function Sheet({
  onClose,
  isTall = false,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Until the sheet has measured itself, its list has no height limit and would render every row.
  const { height: maxHeight } = useWindowDimensions();
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  const titleRef = useRef(null);
  const sheetId = useId();

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current !== null) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
    }
  }

  return (
    <Portal>
      <Animated.View
        // The portal host sets no keys, so a sheet would inherit the state of the one it replaces.
        key={sheetId}
        exiting={EXIT_ANIMATION}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // By default the library exposes the whole sheet as one slider, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          // Leaves a strip of backdrop to press.
          maxDynamicContentSize={maxHeight - insets.top - sizes.touchTarget}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          topInset={insets.top}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={focusTitle}
          onClose={onClose}
        >
          <SheetTitleRefContext value={titleRef}>
            {isTall ? (
              <View style={[styles.tallContent, { maxHeight }]}>{children}</View>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
              >
                {children}
              </BottomSheetScrollView>
            )}
          </SheetTitleRefContext>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/** VoiceOver activates the library's own backdrop by a tap at its centre, which the sheet covers. */
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useLocalization();
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touchable
        aria-label={t("common.close")}
        onPress={() => sheet.close()}
        onAccessibilityTap={() => sheet.close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.overlayBackground,
  },
  handle: {
    alignSelf: "center",
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  tallContent: { flex: 1 },
}));
