import { TextInput } from "react-native";

/** The bottom sheet calls `currentlyFocusedInput` on blur. react-native-web does not define it. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
