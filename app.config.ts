import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.espalier.mobile.dev" : "app.espalier.mobile";

/** AsyncStorage's default of 6 MB on Android holds about 5,000 records. */
const ANDROID_STORAGE_LIMIT_MB = 512;

function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

export default withAndroidStorageLimit({
  name: isDevelopment ? "Espalier Dev" : "Espalier",
  slug: "espalier",
  description: "Orchard and vineyard logbook",
  version: "1.0.0",
  scheme: applicationId,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  android: {
    package: applicationId,
    adaptiveIcon: {
      backgroundColor: "#E6F3EC",
      foregroundImage: "./assets/android-icon-foreground.png",
      monochromeImage: "./assets/android-icon-monochrome.png",
    },
    // The template and expo-file-system declare these. The app uses the system's file picker instead.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "de", "it"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        backgroundColor: "#FFFFFF",
        image: "./assets/splash-icon.png",
        imageWidth: 192,
        dark: { backgroundColor: "#141414", image: "./assets/splash-icon-dark.png" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
});
