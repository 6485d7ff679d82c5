import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { installReactNativePolyfills } from "./browser/react-native-polyfills";
import { DevApp } from "./dev-app";

if (Platform.OS === "web") {
  installReactNativePolyfills();
}

registerRootComponent(DevApp);
