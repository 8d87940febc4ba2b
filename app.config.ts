import type { ExpoConfig } from "expo/config";
import englishLocale from "./assets/locales/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.busbar.mobile";
/** Both stores require a higher value for every upload. */
const BUILD_NUMBER = 1;

const LIGHT_BACKGROUND = "#F3F2EE";
const DARK_BACKGROUND = "#0F1114";

/** iOS finds a font by its PostScript name, so Android registers each file under that name too. */
const FONTS = [
  { fontFamily: "Archivo-Medium", weight: 500, file: "archivo/500Medium/Archivo_500Medium.ttf" },
  { fontFamily: "Archivo-Bold", weight: 700, file: "archivo/700Bold/Archivo_700Bold.ttf" },
  {
    fontFamily: "Archivo-ExtraBold",
    weight: 800,
    file: "archivo/800ExtraBold/Archivo_800ExtraBold.ttf",
  },
  {
    fontFamily: "SpaceMono-Regular",
    weight: 400,
    file: "space-mono/400Regular/SpaceMono_400Regular.ttf",
  },
].map(({ file, ...font }) => ({ ...font, path: `./node_modules/@expo-google-fonts/${file}` }));

const config: ExpoConfig = {
  name: "Busbar",
  slug: "busbar",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", fr: "./assets/locales/fr.json" },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // The only encryption in use is the operating system's own.
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      // Declared by Expo's template and expo-file-system.
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      // Declared by androidx.biometric, a dependency of expo-secure-store.
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: englishLocale.ios.NSBluetoothAlwaysUsageDescription,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    [
      "expo-font",
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: {
          fonts: FONTS.map(({ fontFamily, path, weight }) => ({
            fontFamily,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    "@react-native-vector-icons/material-icons",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-icon.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    "./plugins/withAndroidPrivacy.ts",
  ],
};

export default config;
