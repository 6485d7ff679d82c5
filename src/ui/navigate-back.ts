import { router } from "expo-router";

/** A screen that was opened by a link has no history, and returns to the record lists. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
