import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { polyfillTextInputState } from "./browser/text-input-state";
import { DevApp } from "./dev-app";

if (Platform.OS === "web") {
  polyfillTextInputState();
}

registerRootComponent(DevApp);
