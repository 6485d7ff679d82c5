import { router } from "expo-router";
import { Keyboard } from "react-native";

/** A screen that was opened by a link has no history, and returns to the record lists. */
export function navigateBack(): void {
  Keyboard.dismiss();
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
