import { AccessibilityInfo } from "react-native";

/** Defines the React Native functions that the app calls and react-native-web lacks. */
export function installReactNativePolyfills(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    AccessibilityInfo.announceForAccessibility(message);
}
