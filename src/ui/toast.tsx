import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { FLOATING_SHADOW, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/use-theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

const ICONS = {
  success: CheckmarkCircle02Icon,
  info: InformationCircleIcon,
  error: AlertCircleIcon,
};

type ToastContent = {
  readonly kind: keyof typeof ICONS;
  readonly title: string;
  readonly message?: string;
};

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
  // The library renders this type off screen until the first toast is shown.
  success: () => null,
};

export function showToast(content: ToastContent): void {
  const visibilityTime = content.message === undefined ? SHORT_DURATION_MS : LONG_DURATION_MS;
  Toast.show({ type: "card", props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join(". "),
  );
}

/** Toasts appear at the top, where they cover neither the keyboard nor a main button. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

function ToastCard({
  kind,
  title,
  message,
  isVisible,
}: ToastContent & { readonly isVisible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={() => Toast.hide()}
      style={[styles.card, kind === "error" && styles.errorCard]}
    >
      <Icon source={ICONS[kind]} size="medium" color="textInverse" />
      <View style={styles.texts}>
        <Text weight="medium" color="textInverse">
          {title}
        </Text>
        {message ? <Text color="textInverse">{message}</Text> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: "stretch",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
  errorCard: { backgroundColor: colors.error },
  texts: { flex: 1 },
}));
