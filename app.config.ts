import type { ExpoConfig } from "expo/config";

import manifest from "./package.json";

const APP_ID = "app.fixstamp";
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: "Fixstamp",
  slug: "fixstamp",
  scheme: "fixstamp",
  version: manifest.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#EC2F48",
    },
    // WRITE_EXTERNAL_STORAGE stays: Android 10 and older cannot save to Photos without it.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash.png", backgroundColor: "#14161A" },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Fixstamp uses the camera to take the photos that it stamps.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Fixstamp uses your location to stamp each photo with where it was taken, and to show you on the map.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store rejects a build without this text, because the library links Core Motion.
        motionUsagePermission:
          "Fixstamp does not use motion data. Its location library includes the ability to.",
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: false,
        savePhotosPermission:
          "Fixstamp adds a stamped photo to your library when you ask it to. It cannot see your other photos.",
        granularPermissions: [],
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    "./plugins/with-no-ios-backup.ts",
  ],
};

export default config;
