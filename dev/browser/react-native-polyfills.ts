import { AccessibilityInfo, TextInput } from "react-native";

/** Defines the React Native functions that the app or the sheet calls and react-native-web lacks. */
export function installReactNativePolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    AccessibilityInfo.announceForAccessibility(message);
}
