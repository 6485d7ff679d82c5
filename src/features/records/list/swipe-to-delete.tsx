import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLocalization } from "@/i18n/use-localization";
import { durationsMs, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

const ACTIVATION_DISTANCE = 16;
const DELETION_DISTANCE = 72;

type SwipeToDeleteProps = {
  readonly isEnabled: boolean;
  readonly onSwiped: () => void;
  readonly renderRow: (isSwiping: boolean) => ReactNode;
};

/** Calls `onSwiped` after a swipe to the left. The row always returns, so a recycled row has no state. */
export function SwipeToDelete({
  isEnabled,
  onSwiped,
  renderRow,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(
        withTiming(0, { duration: durationsMs.standard }, () => scheduleOnRN(setIsSwiping, false)),
      );
      if (isCompleted && translationX <= -DELETION_DISTANCE) {
        scheduleOnRN(onSwiped);
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.underlay]}>
            <View style={styles.action}>
              <Icon source={Delete02Icon} size="medium" color="textInverse" />
              <Text variant="caption" weight="medium" color="textInverse">
                {t("common.delete")}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[styles.content, offsetStyle]}>{renderRow(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: {
    alignItems: "flex-end",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
  action: { alignItems: "center" },
  content: { backgroundColor: colors.background },
}));
