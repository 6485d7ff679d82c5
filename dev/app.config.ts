import path from "node:path";

import { getConfig, type ExpoConfig } from "expo/config";

const { exp: appConfig } = getConfig(path.resolve(__dirname, ".."), {
  isPublicConfig: true,
  skipPlugins: true,
});

const devConfig: ExpoConfig = {
  ...appConfig,
  name: "Espalier Dev",
  platforms: ["android", "ios", "web"],
  web: {
    bundler: "metro",
    output: "single",
    favicon: path.resolve(__dirname, "../assets/icon.png"),
  },
  experiments: { reactCompiler: true },
  // These hold paths relative to the repository root, and only native builds use them.
  icon: undefined,
  android: undefined,
  plugins: [],
};

export default devConfig;
