import { AppState } from "react-native";

import type { AppStateMonitor } from "@/services/app-services";

export const appStateMonitor: AppStateMonitor = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        listener("foreground");
      } else if (state === "background") {
        listener("background");
      }
    });
    return () => subscription.remove();
  },
};
