import { cpSync } from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} from "expo/config-plugins";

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

/** Replaces the rules of expo-secure-store, which leave the records database out of backups. */
function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithRuleFiles = withDangerousMod(config, [
    "android",
    (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      cpSync(
        path.join(projectRoot, "assets/android-backup"),
        path.join(platformProjectRoot, "app/src/main/res/xml"),
        { recursive: true },
      );
      return androidConfig;
    },
  ]);
  return withAndroidManifest(configWithRuleFiles, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return manifestConfig;
  });
}

const appConfig: ExpoConfig = {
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
    // The template, expo-file-system and expo-network declare these for features that the app omits.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      NSLocalNetworkUsageDescription:
        "Espalier sends your records to the server on your own network.",
    },
  },
  locales: {
    de: {
      ios: {
        NSLocalNetworkUsageDescription:
          "Espalier sendet Ihre Einträge an den Server in Ihrem eigenen Netzwerk.",
      },
    },
    it: {
      ios: {
        NSLocalNetworkUsageDescription:
          "Espalier invia le tue registrazioni al server della tua rete locale.",
      },
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "de", "it"], supportsRTL: false }],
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
};

export default withAndroidBackupRules(withAndroidStorageLimit(appConfig));
